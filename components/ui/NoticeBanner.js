import { useWindowDimensions, View } from "react-native";

import { useShadow } from "../../lib/theme/palette";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Icon from "./Icon";

const ICON_MIN_WINDOW_WIDTH = 360;

const TONES = {
  neutral: {
    icon: "information-circle-outline",
    color: "foregroundMuted",
    surface: "bg-containerHigh",
  },
  warning: { icon: "warning-outline", color: "offer", surface: "bg-containerHigh" },
  negative: {
    icon: "alert-circle-outline",
    color: "statusNegative",
    surface: "bg-negativeContainer",
  },
  positive: {
    icon: "checkmark-circle-outline",
    color: "statusPositive",
    surface: "bg-positiveContainer",
  },
};

/** A notice with at most one action. `floating` is for a banner over the map. */
export default function NoticeBanner({
  title,
  message,
  icon,
  tone = "neutral",
  actionLabel,
  onAction,
  busy = false,
  floating = false,
  className = "",
}) {
  const shadow = useShadow("floating");
  const appearance = TONES[tone];
  // Beside a button on a narrow screen, the text needs the icon's width.
  const isNarrow = useWindowDimensions().width < ICON_MIN_WINDOW_WIDTH;
  const surface = floating
    ? "rounded-corner20 border border-divider bg-background"
    : `rounded-corner14 ${appearance.surface}`;

  return (
    <View
      className={`min-h-13 flex-row items-center gap-3 py-2.5 pl-3.5 pr-2.5 ${surface} ${className}`}
      style={floating ? shadow : undefined}
    >
      {!(isNarrow && actionLabel) && (
        <Icon name={icon ?? appearance.icon} size={22} color={appearance.color} />
      )}
      <View accessible role={tone === "negative" ? "alert" : "status"} className="flex-1">
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="detail" color="foregroundMuted">
            {message}
          </AppText>
        )}
      </View>
      {actionLabel && (
        <ActionButton
          compact
          variant="inverse"
          label={actionLabel}
          busy={busy}
          onPress={onAction}
          className="max-w-[45%]"
        />
      )}
    </View>
  );
}
