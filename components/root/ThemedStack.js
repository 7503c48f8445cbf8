import { Stack } from "expo-router";

import { usePalette } from "../../lib/theme/palette";

/** A stack navigator on the theme's background. Screens draw their own headers. */
export default function ThemedStack({ screenOptions, children }) {
  const palette = usePalette();
  const contentStyle = { backgroundColor: palette.background };

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle, ...screenOptions }}>{children}</Stack>
  );
}
