import { useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { useManagerExitMutation } from "../../lib/hooks/doorSession";
import { useAccountStore } from "../../lib/session/account";
import { useDoorStore } from "../../lib/session/door";
import EmailSignInFlow from "../accounts/EmailSignInFlow";
import SecondFactorStep from "../accounts/SecondFactorStep";
import StepTitle from "../accounts/StepTitle";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import FormScreen from "../ui/FormScreen";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import ScreenHeader from "../ui/ScreenHeader";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";

/** Opens the PIN reset once the server confirms that this account manages the paired venue. */
function ManagerCheck({ pairing, onSwitchAccount }) {
  const router = useRouter();
  const { mutate: verifyManager, ...mutation } = useManagerExitMutation(() =>
    router.replace(`/venue/door-pin/reset?venueId=${pairing.venueId}`),
  );

  useEffect(() => verifyManager(), [verifyManager]);

  if (mutation.isError) {
    return <RequestFailedNotice error={mutation.error} onRetry={verifyManager} />;
  }
  if (mutation.data?.isManager === false) {
    return (
      <View className="gap-7">
        <StepTitle
          title="That account can’t reset it"
          message={`It doesn’t manage ${pairing.venueName}.`}
        />
        <ActionButton label="Use another account" variant="tonal" onPress={onSwitchAccount} />
      </View>
    );
  }
  return (
    <SkeletonGroup label="Checking your account">
      <SkeletonBlock className="h-9 w-56 rounded-corner7" />
    </SkeletonGroup>
  );
}

function ManagerSignIn({ pairing }) {
  const { token, mfaRequired, isExpired } = useAccountStore();
  const [isSwitchingAccount, setIsSwitchingAccount] = useState(false);
  const switchAccount = () => setIsSwitchingAccount(true);

  if (token === null || isExpired || isSwitchingAccount) {
    return (
      <EmailSignInFlow title="Manager sign-in" onSignedIn={() => setIsSwitchingAccount(false)} />
    );
  }
  if (mfaRequired) {
    return (
      <SecondFactorStep purpose="sign_in" cancelLabel="Another manager" onCancel={switchAccount} />
    );
  }
  return <ManagerCheck pairing={pairing} onSwitchAccount={switchAccount} />;
}

/** Door mode stays on until a manager of the venue has passed both factors. */
export default function ForgotPinScreen() {
  const pairing = useDoorStore((state) => state.pairing);
  // The second factor sends an email on mount, so staff who only look must not trigger it.
  const [hasStarted, setHasStarted] = useState(false);
  const header = <ScreenHeader title="Forgot PIN" fallbackHref="/door" />;

  if (hasStarted) {
    return (
      <FormScreen header={header}>
        <ManagerSignIn pairing={pairing} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <ActionFooter>
          <ActionButton label="Continue as a manager" onPress={() => setHasStarted(true)} />
        </ActionFooter>
      }
    >
      <StepTitle
        title="Ask a manager"
        message={`A manager of ${pairing.venueName} can set a new PIN in two ways.`}
      />
      <SettingsGroup className="mt-2" footer="Scans and arrivals saved on this device are kept.">
        <SettingsRow
          icon="phone-portrait-outline"
          label="On their own phone"
          detail="In venue mode: Settings, Door PIN, Forgot PIN."
        />
        <SettingsRow
          icon="mail-outline"
          label="On this device"
          detail="They sign in, then confirm the reset with a fresh emailed code."
        />
      </SettingsGroup>
    </FormScreen>
  );
}
