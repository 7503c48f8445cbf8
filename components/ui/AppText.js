import { StyleSheet, Text } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import { getTextStyle, TYPE_SCALE } from "../../lib/theme/typography";

const TABULAR_STYLE = { fontVariant: ["tabular-nums"] };
// Truncated text is clipped to its box, and the descenders of these variants exceed their line.
const DESCENDER_STYLES = { display: { paddingBottom: 3 }, headline: { paddingBottom: 2 } };

// Manrope's ascent plus descent, in em.
const NATURAL_LINE_HEIGHT = 1.366;

/**
 * Replaces the line height by margins. iOS does not scale a line height with the font, so in a box
 * that is a rounding error too short, adjustsFontSizeToFit would shrink the text to 4 pt.
 */
function toFittedStyle(style) {
  const { lineHeight, ...fittedStyle } = StyleSheet.flatten(style);
  const marginVertical = (lineHeight - fittedStyle.fontSize * NATURAL_LINE_HEIGHT) / 2;
  return { ...fittedStyle, marginVertical, includeFontPadding: false };
}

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
  const textStyle = [
    getTextStyle(variant, weight),
    { color: palette[color] },
    tabular && TABULAR_STYLE,
    textProps.numberOfLines > 0 && DESCENDER_STYLES[variant],
    style,
  ];
  return (
    <Text
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      style={textProps.adjustsFontSizeToFit ? toFittedStyle(textStyle) : textStyle}
      {...textProps}
    />
  );
}
