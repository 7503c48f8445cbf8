import { View } from "react-native";

import AppText from "./AppText";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

export default function SettingsRow({
  icon,
  label,
  detail,
  value,
  onPress,
  destructive = false,
  iconColor = destructive ? "statusNegative" : "foregroundMuted",
  chevron = Boolean(onPress),
  trailing,
  className = "",
  ...containerProps
}) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-1.5 ${className}`}
      {...containerProps}
    >
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View className="flex-1 py-1.5">
        <AppText weight={600} color={destructive ? "statusNegative" : "foreground"}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="detail" color="foregroundSubtle">
            {detail}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="detail" color="foregroundMuted" className="max-w-[45%] text-right">
          {value}
        </AppText>
      )}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="foregroundSubtle" />}
    </Container>
  );
}
