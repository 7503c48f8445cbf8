import { View } from "react-native";

import AppText from "./AppText";

export default function FieldLabel({
  label,
  detail,
  detailColor = "foregroundSubtle",
  className = "",
}) {
  return (
    <View className={`flex-row items-center justify-between gap-3 ${className}`}>
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color={detailColor} tabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}
