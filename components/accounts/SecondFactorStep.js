import { useEffect } from "react";
import { View } from "react-native";

import { requestSecondFactor } from "../../lib/api/auth";
import { useSecondFactorMutation, useSendCodeMutation } from "../../lib/hooks/signIn";
import CodeForm from "./CodeForm";
import StepTitle from "./StepTitle";

const REASONS = {
  sign_in: "Venue managers sign in with a second code.",
  pin_reset: "Resetting the door PIN needs a fresh code.",
};

/**
 * The body of a FormScreen that emails a manager's second factor on mount and verifies it.
 * It never navigates.
 * @param {{ purpose: "sign_in" | "pin_reset", onVerified?, onCancel?, cancelLabel? }} props
 */
export default function SecondFactorStep({
  purpose,
  onVerified,
  onCancel,
  cancelLabel = "Cancel",
}) {
  const sendMutation = useSendCodeMutation(requestSecondFactor);
  const verifyMutation = useSecondFactorMutation(purpose, onVerified);
  const { mutate: sendCode } = sendMutation;
  const sentTo = sendMutation.data?.sentTo;

  useEffect(() => sendCode(purpose), [purpose, sendCode]);

  return (
    <View className="gap-7">
      <StepTitle
        title="Confirm it’s you"
        message={`${REASONS[purpose]}\n${sentTo ? "We sent it to" : "It comes by email."}`}
        emphasis={sentTo}
      />
      <CodeForm
        key={purpose}
        sendMutation={sendMutation}
        verifyMutation={verifyMutation}
        onVerify={verifyMutation.mutate}
        secondaryAction={onCancel && { label: cancelLabel, onPress: onCancel }}
      />
    </View>
  );
}
