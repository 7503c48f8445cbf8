import { Easing } from "react-native";
import { AnimatedCircularProgress, CircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";

import { CODE_WINDOW_MS } from "../../lib/domain/offerCode";
import { PALETTES } from "../../lib/theme/tokens";
import AppText from "../ui/AppText";

const TICK_MS = 1000;
// The ticket is light in both themes.
const RING_PROPS = {
  size: 44,
  width: 4,
  rotation: 0,
  lineCap: "round",
  tintColor: PALETTES.light.brand,
  backgroundColor: PALETTES.light.divider,
};

const getFillPercent = (secondCount) => (100 * secondCount * TICK_MS) / CODE_WINDOW_MS;

/** Drains while secondCount falls. With Reduce Motion it steps once a second. */
export default function CountdownRing({ secondCount }) {
  const isMotionReduced = useReducedMotion();
  const renderDigits = () => (
    <AppText variant="label" color="ink" tabular maxFontSizeMultiplier={1.3}>
      {secondCount}
    </AppText>
  );

  if (isMotionReduced) {
    return (
      <CircularProgress {...RING_PROPS} fill={getFillPercent(secondCount)}>
        {renderDigits}
      </CircularProgress>
    );
  }
  return (
    <AnimatedCircularProgress
      {...RING_PROPS}
      prefill={getFillPercent(secondCount)}
      fill={getFillPercent(secondCount - 1)}
      duration={TICK_MS}
      easing={Easing.linear}
    >
      {renderDigits}
    </AnimatedCircularProgress>
  );
}
