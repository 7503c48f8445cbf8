import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { View } from "react-native";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";
import ThemeScope from "./ThemeScope";

export default function ThemeRoot({ children }) {
  const isDark = useColorSchemeName() === "dark";
  const { background } = usePalette();

  // The native window shows through during screen and keyboard transitions.
  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeScope>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View className="flex-1 bg-background">{children}</View>
    </ThemeScope>
  );
}
