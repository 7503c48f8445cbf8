import { View } from "react-native";

import AppText from "./AppText";

/** The large title of a tab. With a subtitle it is one size smaller. */
export default function ScreenTitle({ title, subtitle, trailing, className = "" }) {
  return (
    <View className={`min-h-16 flex-row items-center gap-3 px-5 pb-3 pt-3 ${className}`}>
      <View className="flex-1">
        <AppText role="heading" variant={subtitle ? "headline" : "display"} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="detail" color="foregroundMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
