import { useWindowDimensions, View } from "react-native";

import { formatAed } from "../../lib/domain/money";
import { usePalette } from "../../lib/theme/palette";
import AppText from "../ui/AppText";
import LogoMark from "../ui/LogoMark";
import StyledGradient from "../ui/StyledGradient";

const FULL_MARK_MIN_WIDTH = 375;
const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export function describeSavings({ monthSavedAmount, totalSavedAmount }) {
  return `Saved this month, ${formatAed(monthSavedAmount)}, ${formatAed(totalSavedAmount)} all time`;
}

/** This month's and all-time savings on the maroon card. */
export default function SavingsSummary({ savings }) {
  const palette = usePalette();
  const markSize = useWindowDimensions().width < FULL_MARK_MIN_WIDTH ? 40 : 104;

  return (
    <StyledGradient
      colors={[palette.maroon, palette.brandDeep]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      className="min-h-[120px] flex-row items-center gap-3 overflow-hidden rounded-corner20 px-5 py-4"
    >
      <View className="grow">
        <AppText variant="label" weight={600} color="onBrandDeep">
          Saved this month
        </AppText>
        <AppText variant="displayLarge" color="onBrandDeep" numberOfLines={1} adjustsFontSizeToFit>
          {formatAed(savings.monthSavedAmount)}
        </AppText>
        <AppText variant="label" weight={500} color="onBrandDeep">
          {formatAed(savings.totalSavedAmount)} all time
        </AppText>
      </View>
      <LogoMark size={markSize} />
    </StyledGradient>
  );
}
