import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";
import { getTextStyle } from "../../lib/theme/typography";
import AppText from "../ui/AppText";
import FieldFrame from "../ui/FieldFrame";

/** One number of a date. It has no maxLength, which would truncate a pasted date. */
export default function DatePartField({ label, placeholder, value, error, flex, ...inputProps }) {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="gap-1.5" style={{ flex }}>
      <AppText variant="detail" color="foregroundMuted" maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
      <FieldFrame isFocused={isFocused} hasError={Boolean(error)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error}
          value={value}
          placeholder={placeholder}
          inputMode="numeric"
          selectTextOnFocus={value.length === placeholder.length}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.2}
          placeholderTextColor={palette.foregroundSubtle}
          cursorColor={palette.brand}
          selectionColor={palette.brand}
          style={[styles.input, { color: palette.foreground }]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </FieldFrame>
    </View>
  );
}

const { fontFamily, fontSize } = getTextStyle("headline", 700);

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    height: 62,
    // Extends the input over the frame's padding, so that the whole box takes a tap.
    marginHorizontal: -16,
    padding: 0,
    fontFamily,
    fontSize,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
