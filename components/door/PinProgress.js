import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { PIN_LENGTH } from "../../lib/domain/doorPin";

const SHAKE_OFFSETS = [-8, 8, -8, 0];
const SHAKE_STEP_TIMING = { duration: 60 };

/** One dot a digit. The dots turn red and shake when isRefused becomes true. */
export default function PinProgress({ digitCount, isRefused }) {
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const emptyClasses = isRefused ? "border-statusNegative" : "border-outline";

  useEffect(() => {
    if (!isRefused || isMotionReduced) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_STEP_TIMING))));
  }, [isRefused, isMotionReduced, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
        className="flex-row gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-3.5 w-3.5 rounded-cornerFull border-2 ${
              index < digitCount ? "border-foreground bg-foreground" : emptyClasses
            }`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
