import { vars } from "nativewind";
import { View } from "react-native";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { PALETTES } from "../../lib/theme/tokens";

function createVariables(palette) {
  const entries = Object.entries(palette).map(([token, value]) => [`--color-${token}`, value]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = {
  dark: createVariables(PALETTES.dark),
  light: createVariables(PALETTES.light),
};

/** Defines the color variables behind the class names. The content of a Modal needs its own. */
export default function ThemeScope({ children }) {
  return (
    <View className="flex-1" style={VARIABLES[useColorSchemeName()]}>
      {children}
    </View>
  );
}
