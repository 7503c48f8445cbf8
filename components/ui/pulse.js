import { useEffect } from "react";
import {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

/** Returns a style whose opacity alternates between two values. With Reduce Motion it stays at `from`. */
export function usePulseStyle({ from, to, durationMs }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(from);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(to, { duration: durationMs }), -1, true));
    return () => cancelAnimation(opacity);
  }, [durationMs, isMotionReduced, opacity, to]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
