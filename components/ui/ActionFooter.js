import { Children, createContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "./AppText";

export const FOOTER_PADDING = 12;

/** True for a footer's buttons, which take their width from the row and so need little padding. */
export const FooterButtonContext = createContext(false);

/** The pinned bar of at most two buttons, the main one last. `notice` is shown above them. */
export default function ActionFooter({ caption, notice, className = "", children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`gap-2.5 border-t border-divider bg-background px-5 pt-3 ${className}`}
      style={{ paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }}
    >
      {notice}
      {Boolean(caption) && (
        <AppText variant="detail" color="foregroundMuted" className="text-center">
          {caption}
        </AppText>
      )}
      <View className="flex-row items-center gap-2.5">
        {Children.toArray(children).map((button) => (
          <View key={button.key} className="flex-1">
            <FooterButtonContext value>{button}</FooterButtonContext>
          </View>
        ))}
      </View>
    </View>
  );
}
