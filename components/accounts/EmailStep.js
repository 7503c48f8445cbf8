import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { getFieldErrors, isTransientError } from "../../lib/api/errors";
import { emailFormSchema } from "../../lib/domain/signIn";
import ActionButton from "../ui/ActionButton";
import ControlledFormField from "../ui/ControlledFormField";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import StepTitle from "./StepTitle";

export default function EmailStep({ title, message, initialEmail, sendMutation, onSent }) {
  const form = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const requestError = getFieldErrors(sendMutation.error).email ? null : sendMutation.error;

  function showFieldError(error) {
    const { email: errorMessage } = getFieldErrors(error);
    if (errorMessage) form.setError("email", { message: errorMessage });
  }

  const submit = form.handleSubmit(({ email }) => {
    if (sendMutation.isPending) return;
    sendMutation.mutate(email, { onSuccess: () => onSent(email), onError: showFieldError });
  });

  return (
    <View className="gap-4">
      <StepTitle title={title} message={message} />
      <ControlledFormField
        autoFocus
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submit}
        className="mt-2"
      />
      <RequestFailedNotice
        error={requestError}
        onRetry={isTransientError(requestError) ? submit : undefined}
      />
      <ActionButton label="Email me a code" busy={sendMutation.isPending} onPress={submit} />
    </View>
  );
}
