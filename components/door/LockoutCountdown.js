import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";

import { LOCKOUT_SECONDS } from "../../lib/domain/doorPin";
import { formatCountdown } from "../../lib/domain/dubaiTime";
import { usePalette } from "../../lib/theme/palette";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

export default function LockoutCountdown({ remainingSeconds, isCompact }) {
  const palette = usePalette();
  const countdown = formatCountdown(remainingSeconds);

  return (
    <View accessible role="timer" aria-label={`Unlocks in ${countdown}`}>
      <CircularProgress
        size={isCompact ? 72 : 132}
        width={isCompact ? 4 : 5}
        rotation={0}
        lineCap="round"
        fill={(remainingSeconds / LOCKOUT_SECONDS) * 100}
        tintColor={palette.statusNegative}
        backgroundColor={palette.divider}
      >
        {() => (
          <View className="items-center">
            {!isCompact && <Icon name="lock-closed" size={22} color="statusNegative" />}
            <AppText tabular variant={isCompact ? "section" : "display"} maxFontSizeMultiplier={1}>
              {countdown}
            </AppText>
          </View>
        )}
      </CircularProgress>
    </View>
  );
}
