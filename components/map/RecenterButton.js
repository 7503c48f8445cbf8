import { ActivityIndicator, View } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import IconButton from "../ui/IconButton";

/** A spinner while the first position is on its way, then a button. Filled while `isCentered`. */
export default function RecenterButton({ label, isLocating, isCentered = false, onPress }) {
  const palette = usePalette();

  if (isLocating) {
    return (
      <View className="h-11 w-11 items-center justify-center rounded-cornerFull border border-divider bg-background">
        <ActivityIndicator
          accessible
          accessibilityLabel="Finding your location"
          color={palette.foreground}
        />
      </View>
    );
  }
  return (
    <IconButton
      variant="floating"
      icon={isCentered ? "navigate" : "navigate-outline"}
      label={label}
      onPress={onPress}
    />
  );
}
