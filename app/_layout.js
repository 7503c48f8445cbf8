import { Stack } from "expo-router";

import AppServices from "../components/root/AppServices";
import ThemedStack from "../components/root/ThemedStack";
import SnackbarHost from "../components/ui/SnackbarHost";
import { useStartup } from "../lib/hooks/startup";

export { default as ErrorBoundary } from "../components/root/ErrorScreen";

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <>
      <ThemedStack>
        <Stack.Screen name="(tabs)" />
      </ThemedStack>
      <AppServices />
      <SnackbarHost />
    </>
  );
}
