import { router } from "expo-router";
import { ScrollView } from "react-native";

import { useIsSignedIn } from "../../lib/session/account";
import SignInPrompt from "../accounts/SignInPrompt";
import TimeZoneNote from "../events/TimeZoneNote";
import LinkButton from "../ui/LinkButton";
import Screen from "../ui/Screen";
import ScreenTitle from "../ui/ScreenTitle";
import MyNightsList from "./MyNightsList";

export default function MyNightsScreen() {
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <ScreenTitle title="My nights" trailing={isSignedIn && <TimeZoneNote />} />
      {isSignedIn ? (
        <MyNightsList />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <SignInPrompt
            title="Keep your nights here"
            message="Sign in to see your tables, your plans with friends and what you’ve saved."
          >
            <LinkButton
              label="See what’s on tonight"
              className="mt-2"
              onPress={() => router.navigate("/")}
            />
          </SignInPrompt>
        </ScrollView>
      )}
    </Screen>
  );
}
