import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";
import { getTextStyle } from "../../lib/theme/typography";
import FieldFrame from "../ui/FieldFrame";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";

export default function GuestSearchField({ value, onChangeText }) {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame isFocused={isFocused}>
      <Icon name="search" color="foregroundSubtle" />
      <TextInput
        aria-label="Search by name"
        placeholder="Search by name"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.foregroundSubtle}
        selectionColor={palette.brand}
        style={[styles.input, { color: palette.foreground }]}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="foregroundSubtle"
          label="Clear search"
          className="-mr-3"
          onPress={() => onChangeText("")}
        />
      )}
    </FieldFrame>
  );
}

const { fontFamily, fontSize } = getTextStyle("item", 500);

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    fontFamily,
    fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
