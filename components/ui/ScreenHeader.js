import { View } from "react-native";

import AppText from "./AppText";
import IconButton from "./IconButton";
import { useGoBack } from "./navigation";

const LEADING_BUTTONS = {
  back: { icon: "chevron-back", label: "Back" },
  close: { icon: "close", label: "Close" },
};

/** The bar of a pushed screen: a back or close button, a centered title and an optional action. */
export default function ScreenHeader({
  title,
  leading = "back",
  onLeadingPress,
  fallbackHref,
  trailing,
  className = "",
}) {
  const goBack = useGoBack(fallbackHref);
  return (
    <View className={`min-h-[60px] flex-row items-center gap-2 px-4 py-2 ${className}`}>
      <View className="min-w-11">
        {leading !== "none" && (
          <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress ?? goBack} />
        )}
      </View>
      <View className="flex-1">
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="item"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}
