import { QueryClientProvider } from "@tanstack/react-query";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { AdaptersContext } from "../../lib/hooks/adapters";
import { queryClient } from "../../lib/hooks/queryClient";
import ThemeRoot from "../ui/ThemeRoot";

export default function AppProviders({ adapters, children }) {
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>
            <ThemeRoot>{children}</ThemeRoot>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  );
}
