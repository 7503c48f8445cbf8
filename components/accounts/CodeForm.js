import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { getErrorMessage, getRefusalCode, isTransientError } from "../../lib/api/errors";
import { playRefusalHaptic } from "../../lib/theme/haptics";
import { usePalette } from "../../lib/theme/palette";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import FieldMessage from "../ui/FieldMessage";
import LinkButton from "../ui/LinkButton";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import CodeEntry from "./CodeEntry";
import ResendControl from "./ResendControl";

const SPENT_CODE_REFUSALS = ["code_expired", "code_used", "too_many_attempts"];

/** True when the code can no longer succeed, so that the guest needs a new one. */
export function isCodeSpent(error) {
  return SPENT_CODE_REFUSALS.includes(getRefusalCode(error));
}

function ProgressLabel({ label }) {
  const palette = usePalette();
  return (
    <View role="status" className="flex-row items-center gap-2">
      <ActivityIndicator aria-hidden size="small" color={palette.brand} />
      <AppText variant="label" weight={500} color="foregroundMuted">
        {label}
      </AppText>
    </View>
  );
}

/**
 * The entry of an emailed code, with its refusals and resending. sendMutation comes from
 * useSendCodeMutation; onVerify(code, mutateOptions) starts verifyMutation.
 */
export default function CodeForm({ sendMutation, verifyMutation, onVerify, secondaryAction }) {
  const [code, setCode] = useState("");
  const [hasResent, setHasResent] = useState(false);
  const { error } = verifyMutation;
  const refusalMessage = error && !isTransientError(error) ? getErrorMessage(error) : undefined;

  function handleVerifyError(verifyError) {
    if (isTransientError(verifyError)) return;
    playRefusalHaptic();
    setCode("");
  }

  function verify(completeCode) {
    setHasResent(false);
    onVerify(completeCode, { onError: handleVerifyError });
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    if (error) verifyMutation.reset();
  }

  function resend() {
    changeCode("");
    setHasResent(false);
    sendMutation.mutate(sendMutation.variables, { onSuccess: () => setHasResent(true) });
  }

  function renderStatus() {
    if (verifyMutation.isPending) return <ProgressLabel label="Checking your code" />;
    if (sendMutation.isPending) return <ProgressLabel label="Sending your code" />;
    if (!sendMutation.data || isCodeSpent(error)) return <View />;
    return <ResendControl resendAt={sendMutation.data.resendAt} onResend={resend} />;
  }

  return (
    <View className="gap-2">
      <CodeEntry
        value={code}
        hasError={Boolean(refusalMessage)}
        isDisabled={verifyMutation.isPending}
        onChange={changeCode}
        onComplete={verify}
      />
      <FieldMessage
        error={refusalMessage}
        hint={hasResent ? "We sent a new code. If it doesn’t arrive, check your spam." : undefined}
      />
      {isCodeSpent(error) && (
        <ActionButton label="Send a new code" onPress={resend} className="mt-2" />
      )}
      {isTransientError(error) && (
        <RequestFailedNotice error={error} onRetry={() => verify(code)} />
      )}
      <RequestFailedNotice error={sendMutation.error} onRetry={resend} />
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-4">
        {renderStatus()}
        {secondaryAction && <LinkButton {...secondaryAction} />}
      </View>
    </View>
  );
}
