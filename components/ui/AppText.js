import { Text } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import { getTextStyle, TYPE_SCALE } from "../../lib/theme/typography";

const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };
// Truncated text is clipped to its box, and the descenders of these variants exceed their line.
const DESCENDER_STYLES = { display: { paddingBottom: 3 }, headline: { paddingBottom: 2 } };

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
        textProps.numberOfLines > 0 && DESCENDER_STYLES[variant],
        style,
      ]}
      {...textProps}
    />
  );
}
