import { View } from "react-native";

import TimeZoneNote from "../events/TimeZoneNote";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import LiveDot from "../ui/LiveDot";

const LONG_TITLE_LENGTH = 36;

/** The plan's title above its status line. The menu button is shown with `onOpenMenu`. */
export default function PlanHeading({ title, status, isLive = false, icon, onOpenMenu }) {
  return (
    <View>
      <AppText role="heading" variant={title.length > LONG_TITLE_LENGTH ? "headline" : "display"}>
        {title}
      </AppText>
      <View className="min-h-11 flex-row items-center gap-2">
        {isLive && <LiveDot color="statusPositive" size={8} />}
        {icon && <Icon name={icon} size={15} color="foregroundMuted" />}
        <AppText variant="label" className="flex-1">
          {status}
        </AppText>
        {onOpenMenu && (
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label="Plan actions"
            className="-mr-1"
            onPress={onOpenMenu}
          />
        )}
      </View>
      <TimeZoneNote className="mb-3 self-start" />
    </View>
  );
}
