import { View } from "react-native";

import AppText from "./AppText";
import LogoMark from "./LogoMark";

export default function Logo({ size = 28, color = "foreground", className = "" }) {
  return (
    <View
      accessible
      role="img"
      aria-label="Sahra"
      className={`flex-row items-center gap-1.5 ${className}`}
    >
      <LogoMark size={size} />
      <AppText
        variant="headline"
        color={color}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.93, lineHeight: size * 1.15 }}
      >
        sahra
      </AppText>
    </View>
  );
}
