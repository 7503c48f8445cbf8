import { View } from "react-native";
import Animated from "react-native-reanimated";

import { usePulseStyle } from "./pulse";

/** Pulses its SkeletonBlock children together and announces them as one loading indicator. */
export default function SkeletonGroup({ label = "Loading", className, children }) {
  const pulseStyle = usePulseStyle({ from: 0.8, to: 0.5, durationMs: 900 });
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
