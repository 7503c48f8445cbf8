import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";

import { usePalette } from "../../lib/theme/palette";

/** A decorative Ionicon, hidden from screen readers. `color` is a palette token. */
export default function Icon({ name, size = 20, color = "foreground", className }) {
  const palette = usePalette();
  return (
    <View aria-hidden className={className}>
      <Ionicons name={name} size={size} color={palette[color]} />
    </View>
  );
}
