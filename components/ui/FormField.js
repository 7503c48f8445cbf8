import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { countCodePoints } from "../../lib/domain/text";
import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";
import { getTextStyle } from "../../lib/theme/typography";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import FieldLabel from "./FieldLabel";
import FieldMessage from "./FieldMessage";

/**
 * A labelled TextInput. `maxCount` shows a counter of code points and never truncates, so pasted
 * text is kept for the user to shorten.
 */
export default function FormField({
  label,
  value = "",
  error,
  hint,
  optional = false,
  maxCount,
  prefix,
  suffix,
  multiline = false,
  inputStyle,
  onFocus,
  onBlur,
  className = "",
  ...inputProps
}) {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = maxCount ? countCodePoints(value.trim()) : 0;
  const optionalDetail = optional ? "Optional" : undefined;

  return (
    <View className={`gap-2 ${className}`}>
      <FieldLabel
        label={label}
        detail={maxCount ? `${characterCount} / ${maxCount}` : optionalDetail}
        detailColor={characterCount > maxCount ? "statusNegative" : "foregroundSubtle"}
      />
      <FieldFrame isFocused={isFocused} hasError={Boolean(error)}>
        {prefix && <AppText color="foregroundMuted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={value}
          multiline={multiline}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.foregroundSubtle}
          cursorColor={palette.brand}
          selectionColor={palette.brand}
          style={[
            styles.input,
            multiline ? styles.multiline : styles.singleLine,
            { color: palette.foreground },
            inputStyle,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix && <AppText color="foregroundMuted">{suffix}</AppText>}
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const { fontFamily, fontSize, lineHeight } = getTextStyle("item", 500);

const styles = StyleSheet.create({
  // FieldFrame draws the focus edge in place of the outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily,
    fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // A line height misaligns single-line input on iOS.
  singleLine: { minHeight: 52, paddingVertical: 0 },
  multiline: {
    minHeight: 104,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight,
    textAlignVertical: "top",
  },
});
