import { useEffect } from "react";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";

import { DURATIONS_MS } from "../../lib/theme/tokens";

/**
 * Returns a shared value that runs from 0 to 1 on entering and back on leaving. It also runs with
 * Reduce Motion, where the caller maps it to opacity only.
 */
export function useTransitionProgress(isVisible) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, {
        duration: isVisible ? DURATIONS_MS.enter : DURATIONS_MS.exit,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isVisible, progress]);

  return progress;
}
