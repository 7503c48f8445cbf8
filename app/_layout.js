import { Stack } from "expo-router";

import AgeGate from "../components/accounts/AgeGate";
import SessionGuard from "../components/accounts/SessionGuard";
import AppServices from "../components/root/AppServices";
import ThemedStack from "../components/root/ThemedStack";
import SnackbarHost from "../components/ui/SnackbarHost";
import { useStartup } from "../lib/hooks/startup";
import { useDoorStore } from "../lib/session/door";

export { default as ErrorBoundary } from "../components/root/ErrorScreen";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const isReady = useStartup();
  const isDoorMode = useDoorStore((state) => Boolean(state.doorToken));
  if (!isReady) return null;

  return (
    <AgeGate>
      <ThemedStack>
        <Stack.Protected guard={!isDoorMode}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="age-gate" />
          <Stack.Screen name="sign-in" options={{ animation: "slide_from_bottom" }} />
          <Stack.Screen name="legal" />
          <Stack.Screen name="event" />
          <Stack.Screen name="venues" />
          <Stack.Screen name="offer" />
          <Stack.Screen name="savings" />
          <Stack.Screen name="booking" />
          <Stack.Screen name="plan" />
          <Stack.Screen name="venue" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Screen name="door" />
      </ThemedStack>
      <SessionGuard />
      <AppServices />
      <SnackbarHost />
    </AgeGate>
  );
}
