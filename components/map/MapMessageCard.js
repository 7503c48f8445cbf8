import { View } from "react-native";

import { useShadow } from "../../lib/theme/palette";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import { CARD_MIN_HEIGHT } from "./mapLayout";

/** A message with one action, as high as a listing's card so that the map does not shift. */
export default function MapMessageCard({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  busy,
  className = "",
}) {
  const shadow = useShadow("card");
  return (
    <View
      className={`grow justify-between gap-2 rounded-corner20 border border-divider bg-container p-3 ${className}`}
      style={[shadow, { minHeight: CARD_MIN_HEIGHT }]}
    >
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-cornerFull bg-offerContainer">
          <Icon name={icon} size={22} color="offer" />
        </View>
        <View accessible role="status" className="flex-1">
          <AppText variant="item">{title}</AppText>
          <AppText variant="detail" color="foregroundMuted">
            {message}
          </AppText>
        </View>
      </View>
      <ActionButton compact variant="inverse" label={actionLabel} busy={busy} onPress={onAction} />
    </View>
  );
}
