import { View } from "react-native";

import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";

const ROW_CLASSES = "min-h-13 flex-row items-center gap-3.5 py-1.5";

/** An icon and two lines. With onPress it is a button, and actionLabel says where it leads. */
export default function FactRow({ icon, title, detail, actionLabel, onPress }) {
  const content = (
    <>
      <Icon name={icon} size={22} color="foregroundMuted" />
      <View className="flex-1">
        <AppText variant="item">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="foregroundMuted">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={[title, detail, actionLabel].filter(Boolean).join(", ")}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
      <Icon name="chevron-forward" size={18} color="foregroundSubtle" />
    </PressableScale>
  );
}
