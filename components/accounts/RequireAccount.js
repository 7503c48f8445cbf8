import { ScrollView } from "react-native";

import { useCanShowAccountScreens } from "../../lib/session/account";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SignInPrompt from "./SignInPrompt";

/** Wraps a screen that needs an account, for when a link opens it signed out. */
export default function RequireAccount({ title, message, children }) {
  const canShowAccountScreens = useCanShowAccountScreens();
  if (canShowAccountScreens) return children;

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader />
      <ScrollView contentContainerClassName="grow">
        <SignInPrompt title={title} message={message} />
      </ScrollView>
    </Screen>
  );
}
