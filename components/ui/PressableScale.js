import { Pressable } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { DURATIONS_MS } from "../../lib/theme/tokens";

const PRESSED_SCALE = 0.97;

// NativeWind resolves className on the Pressable element only, not on an animated wrapper of it.
const AnimatedPressable = Animated.createAnimatedComponent(function StyledPressable(props) {
  return <Pressable {...props} />;
});

/** A Pressable that dims and shrinks while pressed. With Reduce Motion it only dims. */
export default function PressableScale({
  role = "button",
  className = "",
  style,
  ...pressableProps
}) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale) {
    if (!isMotionReduced) scale.set(withTiming(targetScale, { duration: DURATIONS_MS.press }));
  }

  return (
    <AnimatedPressable
      role={role}
      className={`active:opacity-80 ${className}`}
      style={[style, scaleStyle]}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      {...pressableProps}
    />
  );
}
