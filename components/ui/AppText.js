import { Text } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import { getTextStyle, TYPE_SCALE } from "../../lib/theme/typography";

const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };

/** Text in the type scale. `color` is a palette token; `tabular` gives digits equal widths. */
export default function AppText({
  variant = "paragraph",
  color = "foreground",
  weight,
  tabular = false,
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      style={[
        getTextStyle(variant, weight),
        { color: palette[color] },
        tabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    />
  );
}
