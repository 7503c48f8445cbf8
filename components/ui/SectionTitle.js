import { View } from "react-native";

import AppText from "./AppText";
import LinkButton from "./LinkButton";

/** A 44 pt heading row with an optional note, link or control on the right. */
export default function SectionTitle({
  title,
  detail,
  actionLabel,
  onAction,
  className = "",
  children,
}) {
  return (
    <View className={`min-h-11 flex-row items-center justify-between gap-3 ${className}`}>
      <AppText role="heading" aria-level={2} variant="section" className="shrink">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="detail" color="foregroundSubtle" className="shrink text-right">
          {detail}
        </AppText>
      )}
      {actionLabel && <LinkButton label={actionLabel} onPress={onAction} />}
      {children}
    </View>
  );
}
