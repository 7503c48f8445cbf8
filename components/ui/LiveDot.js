import Animated from "react-native-reanimated";

import { usePalette } from "../../lib/theme/palette";
import { usePulseStyle } from "./pulse";

export default function LiveDot({ color = "brand", size = 6 }) {
  const palette = usePalette();
  const pulseStyle = usePulseStyle({ from: 1, to: 0.4, durationMs: 1000 });
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: palette[color],
  };

  return <Animated.View style={[dotStyle, pulseStyle]} />;
}
