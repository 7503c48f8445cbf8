import { View } from "react-native";

import AppText from "./AppText";
import Icon from "./Icon";
import LiveDot from "./LiveDot";

const TONES = {
  neutral: { surface: "bg-containerHigh", color: "foregroundMuted" },
  offer: { surface: "bg-offerContainer", color: "offer" },
  pending: { surface: "bg-offerContainer", color: "statusPending" },
  positive: { surface: "bg-positiveContainer", color: "statusPositive" },
  negative: { surface: "bg-negativeContainer", color: "statusNegative" },
  brand: { surface: "bg-brandContainer", color: "brand" },
  cover: { surface: "bg-night", color: "cream" },
  coverOffer: { surface: "bg-night", color: "gold" },
};

/** A one-line label. In a column, pass className="self-start" to keep it from stretching. */
export default function Badge({ label, tone = "neutral", icon, live = false, className = "" }) {
  const { surface, color } = TONES[tone];
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center gap-1.5 rounded-corner7 px-2 py-1 ${surface} ${className}`}
    >
      {live && <LiveDot color={tone === "cover" ? "ember" : "brand"} />}
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" weight={700} color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
