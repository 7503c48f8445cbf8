import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { getFieldErrors, isTransientError } from "../../lib/api/errors";
import { getNow } from "../../lib/api/serverClock";
import { splitDate } from "../../lib/domain/age";
import { createSignUpSchema } from "../../lib/domain/signIn";
import { useAgeStore } from "../../lib/session/age";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import FieldLabel from "../ui/FieldLabel";
import LinkButton from "../ui/LinkButton";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import BirthDateFields from "./BirthDateFields";
import DisplayNameField from "./DisplayNameField";
import StepTitle from "./StepTitle";

const SIGN_UP_SCHEMA = createSignUpSchema(getNow);

/** onSubmit(details, mutateOptions) starts signInMutation. initialDetails are from an earlier try. */
export default function SignUpStep({ initialDetails, signInMutation, onSubmit }) {
  const gateBirthDate = useAgeStore((state) => state.birthDate);
  const form = useForm({
    resolver: standardSchemaResolver(SIGN_UP_SCHEMA),
    defaultValues: {
      displayName: initialDetails?.displayName ?? "",
      birthDate: splitDate(initialDetails?.birthDate ?? gateBirthDate),
    },
    reValidateMode: "onSubmit",
  });
  const { error, isPending } = signInMutation;
  const hasFieldErrors = Object.keys(getFieldErrors(error)).length > 0;

  function showFieldErrors(requestError) {
    const { displayName, birthDate } = getFieldErrors(requestError);
    if (displayName) form.setError("displayName", { message: displayName });
    if (birthDate) form.setError("birthDate.year", { message: birthDate });
  }

  const submit = form.handleSubmit((details) => {
    if (!isPending) onSubmit(details, { onError: showFieldErrors });
  });

  return (
    <View className="gap-4">
      <StepTitle title="Nearly there" message="You’re new here. Tell us who to expect." />
      <DisplayNameField
        control={form.control}
        onChange={() => form.clearErrors("displayName")}
        className="mt-2"
      />
      <View className="gap-1">
        <FieldLabel label="Date of birth" />
        <BirthDateFields
          form={form}
          hint="Only you see this. You can’t change it later."
          onSubmit={submit}
        />
      </View>
      <RequestFailedNotice
        error={hasFieldErrors ? null : error}
        onRetry={isTransientError(error) ? submit : undefined}
      />
      <ActionButton label="Create my account" busy={isPending} onPress={submit} />
      <View>
        <AppText variant="detail" color="foregroundSubtle" className="text-center">
          By creating an account you accept our terms.
        </AppText>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <LinkButton label="Terms of use" onPress={() => router.push("/legal/terms")} />
          <LinkButton label="Privacy notice" onPress={() => router.push("/legal/privacy")} />
        </View>
      </View>
    </View>
  );
}
