import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { PALETTES } from "../../lib/theme/tokens";

function createTheme(baseTheme, { background }) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

// The theme also colors the native container, which shows behind the screens during a transition.
const THEMES = {
  dark: createTheme(DarkTheme, PALETTES.dark),
  light: createTheme(DefaultTheme, PALETTES.light),
};

/** A stack navigator on the theme's background. Screens draw their own headers. */
export default function ThemedStack({ screenOptions, children }) {
  return (
    <ThemeProvider value={THEMES[useColorSchemeName()]}>
      <Stack screenOptions={{ headerShown: false, ...screenOptions }}>{children}</Stack>
    </ThemeProvider>
  );
}
