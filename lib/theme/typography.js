// Android does not select a custom font's weight by fontWeight, so each weight is a family.
const FONT_FAMILIES = {
  500: "Manrope_500Medium",
  600: "Manrope_600SemiBold",
  700: "Manrope_700Bold",
  800: "Manrope_800ExtraBold",
};

// maxScale caps the system text size, so that a large word still fits a 320 pt screen.
export const TYPE_SCALE = {
  numeralLarge: { size: 72, lineHeight: 80, weight: 800, tracking: -2, maxScale: 1 },
  numeral: { size: 56, lineHeight: 60, weight: 800, tracking: -1.2, maxScale: 1 },
  displayLarge: { size: 40, lineHeight: 48, weight: 800, tracking: -0.8, maxScale: 1.2 },
  display: { size: 32, lineHeight: 36, weight: 800, tracking: -0.5, maxScale: 1.3 },
  headline: { size: 24, lineHeight: 28, weight: 800, tracking: -0.3, maxScale: 1.5 },
  section: { size: 19, lineHeight: 24, weight: 800, tracking: -0.1, maxScale: 1.8 },
  item: { size: 16, lineHeight: 22, weight: 700, tracking: 0, maxScale: 2 },
  paragraph: { size: 15, lineHeight: 22, weight: 500, tracking: 0, maxScale: 2 },
  label: { size: 14, lineHeight: 20, weight: 700, tracking: 0, maxScale: 2 },
  detail: { size: 13, lineHeight: 18, weight: 500, tracking: 0, maxScale: 2 },
  caption: { size: 12, lineHeight: 16, weight: 600, tracking: 0, maxScale: 2 },
};

/**
 * @param {keyof typeof TYPE_SCALE} variant
 * @param {500 | 600 | 700 | 800} [weight] Overrides the variant's weight.
 */
export function getTextStyle(variant, weight) {
  const scale = TYPE_SCALE[variant];
  return {
    fontFamily: FONT_FAMILIES[weight ?? scale.weight],
    fontSize: scale.size,
    lineHeight: scale.lineHeight,
    letterSpacing: scale.tracking,
  };
}
