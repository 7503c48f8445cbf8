import { View } from "react-native";

import AppText from "./AppText";

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: include the count in the label of the enclosing control. */
export default function CountBadge({ count, className = "" }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className={`h-5 min-w-5 items-center justify-center rounded-cornerFull bg-brand px-1.5 ${className}`}
    >
      <AppText variant="caption" weight={800} color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}
