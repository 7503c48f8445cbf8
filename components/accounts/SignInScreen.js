import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useProfileQuery } from "../../lib/hooks/account";
import { useAdapters } from "../../lib/hooks/adapters";
import { clearAccountData, useSignOutMutation } from "../../lib/hooks/signOut";
import { stopResuming, useAccountStore } from "../../lib/session/account";
import { saveDestination, useDestinationStore } from "../../lib/session/destination";
import PairedDeviceEntry from "../door/PairedDeviceEntry";
import FormScreen from "../ui/FormScreen";
import { useGoBack } from "../ui/navigation";
import ScreenHeader from "../ui/ScreenHeader";
import DestinationSummary from "./DestinationSummary";
import EmailSignInFlow from "./EmailSignInFlow";
import SecondFactorStep from "./SecondFactorStep";

const NEW_SESSION_COPY = {
  title: "Sign in",
  message: "We’ll email you a 6-digit code. New to Sahra? The same code sets you up.",
};
const EXPIRED_SESSION_COPY = {
  title: "Sign in again",
  message: "Your session has ended. Sign in to pick up where you left off.",
};

/** Shows the step that the session lacks, then continues to the saved destination or goes back. */
export default function SignInScreen() {
  const adapters = useAdapters();
  const goBack = useGoBack("/");
  const isFocused = useIsFocused();
  const { token, mfaRequired, isExpired } = useAccountStore();
  const { href, summary } = useDestinationStore();
  const profileQuery = useProfileQuery();
  const signOutMutation = useSignOutMutation();
  const hasFirstFactor = token !== null && !isExpired;
  const isComplete = hasFirstFactor && !mfaRequired;

  const continueToDestination = useEffectEvent(() => (href ? router.dismissTo(href) : goBack()));
  useEffect(() => {
    if (isComplete && isFocused) continueToDestination();
  }, [isComplete, isFocused]);

  // Leaving without signing in again completes the sign-out of an expired session.
  useEffect(
    () => () => {
      saveDestination(null);
      stopResuming();
      if (useAccountStore.getState().isExpired) clearAccountData(adapters);
    },
    [adapters],
  );

  return (
    <FormScreen
      header={<ScreenHeader leading="close" />}
      footer={summary?.label && <DestinationSummary {...summary} />}
    >
      {!hasFirstFactor && (
        <EmailSignInFlow
          canSignUp
          {...(isExpired ? EXPIRED_SESSION_COPY : NEW_SESSION_COPY)}
          initialEmail={isExpired ? profileQuery.data?.email : ""}
        />
      )}
      {hasFirstFactor && mfaRequired && (
        <>
          <SecondFactorStep
            purpose="sign_in"
            cancelLabel="Sign out"
            onCancel={() => signOutMutation.mutate()}
          />
          <PairedDeviceEntry />
        </>
      )}
    </FormScreen>
  );
}
