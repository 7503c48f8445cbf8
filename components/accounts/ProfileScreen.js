import { router } from "expo-router";
import { ScrollView } from "react-native";

import { useAccountStore, useIsSignedIn } from "../../lib/session/account";
import PairedDeviceEntry from "../door/PairedDeviceEntry";
import Screen from "../ui/Screen";
import ScreenTitle from "../ui/ScreenTitle";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import VenueModeSwitch from "../venue/VenueModeSwitch";
import AccountActions from "./AccountActions";
import AppearanceSettings from "./AppearanceSettings";
import ProfileDetails from "./ProfileDetails";
import SignInPrompt from "./SignInPrompt";

export default function ProfileScreen() {
  const isSignedIn = useIsSignedIn();
  const hasToken = useAccountStore((state) => state.token !== null);

  return (
    <Screen>
      <ScreenTitle title="Profile" />
      {/* The key returns the list to its top after signing in or out. */}
      <ScrollView
        key={isSignedIn}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 px-5 pb-8 pt-1"
      >
        {isSignedIn ? (
          <ProfileDetails />
        ) : (
          <SignInPrompt
            title="Make a night of it"
            message="Sign in to book tables, use offers and plan nights with friends. It’s free."
          />
        )}
        <AppearanceSettings />
        {isSignedIn && <VenueModeSwitch />}
        <PairedDeviceEntry />
        <SettingsGroup>
          <SettingsRow
            icon="shield-checkmark-outline"
            label="Privacy notice"
            onPress={() => router.push("/legal/privacy")}
          />
          <SettingsRow
            icon="document-text-outline"
            label="Terms of use"
            onPress={() => router.push("/legal/terms")}
          />
        </SettingsGroup>
        {hasToken && <AccountActions />}
      </ScrollView>
    </Screen>
  );
}
