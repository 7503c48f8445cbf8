import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";

import { getErrorMessage, getRefusalCode } from "../../lib/api/errors";
import { createPinFormSchema, normalizePin, PIN_LENGTH } from "../../lib/domain/doorPin";
import { useUpdateDoorPinMutation } from "../../lib/hooks/doorSettings";
import { useCurrentVenue } from "../../lib/hooks/venues";
import StepTitle from "../accounts/StepTitle";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import ControlledFormField from "../ui/ControlledFormField";
import FormScreen from "../ui/FormScreen";
import LinkButton from "../ui/LinkButton";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import ScreenHeader from "../ui/ScreenHeader";
import { showSnackbar } from "../ui/snackbar";

const PIN_INPUT_PROPS = {
  secureTextEntry: true,
  keyboardType: "number-pad",
  autoComplete: "off",
  inputStyle: { letterSpacing: 4 },
};
const FIELDS_BY_REFUSAL_CODE = {
  weak_pin: "pin",
  invalid_pin: "pin",
  wrong_pin: "currentPin",
  pin_locked: "currentPin",
};

function describeRefusal(error) {
  if (getRefusalCode(error) !== "pin_locked") return getErrorMessage(error);
  const minuteCount = Math.ceil(error.response.data.retryAfterSeconds / 60);
  return `The PIN was wrong 5 times. Try again in ${minuteCount} min.`;
}

/**
 * Sets the current venue's PIN. With onForgotPin it also asks for the current PIN.
 * onFactorExpired is called when the server needs a fresh second factor.
 */
export default function PinFormScreen({ headerTitle, onSaved, onForgotPin, onFactorExpired }) {
  const venue = useCurrentVenue();
  const mutation = useUpdateDoorPinMutation(venue.id);
  const needsCurrentPin = Boolean(onForgotPin);
  const { control, handleSubmit, setError, trigger } = useForm({
    resolver: standardSchemaResolver(createPinFormSchema({ needsCurrentPin })),
    defaultValues: { currentPin: "", pin: "", repeatedPin: "" },
  });

  // A weak PIN is refused on its sixth digit, before it is typed a second time.
  const typedPin = normalizePin(useWatch({ control, name: "pin" }));
  useEffect(() => {
    if (typedPin.length >= PIN_LENGTH) trigger("pin");
  }, [typedPin, trigger]);

  function handleRefusal(error) {
    const refusalCode = getRefusalCode(error);
    const field = FIELDS_BY_REFUSAL_CODE[refusalCode];
    if (field) setError(field, { message: describeRefusal(error) }, { shouldFocus: true });
    if (refusalCode === "fresh_mfa_required") onFactorExpired?.();
  }

  function handleSaved() {
    showSnackbar("Door PIN saved.");
    onSaved?.();
  }

  const savePin = handleSubmit(({ pin, currentPin }) =>
    mutation.mutateAsync({ pin, currentPin }).then(handleSaved, handleRefusal),
  );

  const isFieldError = getRefusalCode(mutation.error) in FIELDS_BY_REFUSAL_CODE;
  const footer = (
    <ActionFooter
      caption={venue.pinUpdatedAt && "Door devices will ask for the new PIN."}
      notice={!isFieldError && <RequestFailedNotice error={mutation.error} onRetry={savePin} />}
    >
      <ActionButton label="Save PIN" busy={mutation.isPending} onPress={savePin} />
    </ActionFooter>
  );

  return (
    <FormScreen
      header={<ScreenHeader title={headerTitle} fallbackHref="/venue/settings" />}
      footer={footer}
    >
      <StepTitle
        title={venue.pinUpdatedAt ? "Choose a new PIN" : "Choose a door PIN"}
        message={`Staff at ${venue.name} use it to open and leave door mode.`}
      />
      {needsCurrentPin && (
        <ControlledFormField
          autoFocus
          control={control}
          name="currentPin"
          label="Current PIN"
          {...PIN_INPUT_PROPS}
        />
      )}
      <ControlledFormField
        autoFocus={!needsCurrentPin}
        control={control}
        name="pin"
        label="New PIN"
        hint="6 digits, with no runs or repeats."
        {...PIN_INPUT_PROPS}
      />
      <ControlledFormField
        control={control}
        name="repeatedPin"
        label="Repeat PIN"
        onSubmitEditing={savePin}
        {...PIN_INPUT_PROPS}
      />
      {needsCurrentPin && (
        <LinkButton label="Forgot PIN" className="self-start" onPress={onForgotPin} />
      )}
    </FormScreen>
  );
}
