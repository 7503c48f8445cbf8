import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import EmptyLayout from "../ui/EmptyLayout";
import Screen from "../ui/Screen";

/** The error boundary of every route. */
export default function ErrorScreen({ retry }) {
  // The error may have occurred while the splash screen still covered the app.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen edges={["top", "bottom"]}>
      <EmptyLayout
        title="Something went wrong"
        message="Sahra hit a problem on this screen. Your bookings and savings are safe."
        actionLabel="Try again"
        onAction={retry}
      />
    </Screen>
  );
}
