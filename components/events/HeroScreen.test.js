import { screen } from "expo-router/testing-library";
import { RefreshControl, ScrollView } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { renderWithProviders } from "../../dev/testing";
import HeroScreen from "./HeroScreen";

test("the refresh spinner starts below the status bar", async () => {
  await renderWithProviders(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 0, right: 0 }}>
      <HeroScreen onRefresh={jest.fn()} renderContent={(props) => <ScrollView {...props} />} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.UNSAFE_getByType(RefreshControl).props.progressViewOffset).toBe(59);
});
