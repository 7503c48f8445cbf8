import { screen } from "expo-router/testing-library";
import { StyleSheet } from "react-native";

import { renderWithProviders } from "../../dev/testing";
import AppText from "./AppText";

test("text that shrinks to fit has no line height, which iOS would not scale", async () => {
  await renderWithProviders(
    <AppText variant="numeral" numberOfLines={1} adjustsFontSizeToFit>
      K7M2QX
    </AppText>,
  );

  const style = StyleSheet.flatten(screen.getByText("K7M2QX").props.style);

  expect(style).toMatchObject({ fontSize: 56 });
  expect(style).not.toHaveProperty("lineHeight");
});
