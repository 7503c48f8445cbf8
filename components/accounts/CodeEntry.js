import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated from "react-native-reanimated";

import { applyCodeInput, CODE_LENGTH } from "../../lib/domain/signIn";
import { useColorSchemeName } from "../../lib/theme/appearance";
import AppText from "../ui/AppText";
import { usePulseStyle } from "../ui/pulse";

function Caret() {
  const pulseStyle = usePulseStyle({ from: 1, to: 0.1, durationMs: 550 });
  return (
    <Animated.View style={pulseStyle}>
      <View className="h-7 w-0.5 rounded-cornerFull bg-brand" />
    </Animated.View>
  );
}

function CodeCell({ digit, isActive, hasError }) {
  const idleEdge = isActive ? "border-2 border-brand" : "border border-outline";
  const edge = hasError ? "border-2 border-statusNegative" : idleEdge;

  return (
    <View
      className={`h-16 flex-1 items-center justify-center rounded-corner14 bg-container ${edge}`}
    >
      {isActive ? (
        <Caret />
      ) : (
        <AppText variant="headline" weight={700} tabular>
          {digit}
        </AppText>
      )}
    </View>
  );
}

/** Six cells under one invisible field, so that paste, autofill and Backspace work natively. */
export default function CodeEntry({
  label = "6-digit code",
  value,
  hasError = false,
  isDisabled = false,
  onChange,
  onComplete,
}) {
  const colorScheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);

  // isDisabled ignores input, since editable={false} would also close the keyboard.
  function handleChangeText(text) {
    const code = applyCodeInput(value, text);
    if (isDisabled || code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <CodeCell
            key={index}
            digit={value[index]}
            isActive={isFocused && !isDisabled && index === value.length}
            hasError={hasError}
          />
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        aria-invalid={hasError}
        value={value}
        inputMode="numeric"
        // iOS offers codes from Mail. On Android autoComplete="one-time-code" means SMS.
        textContentType="oneTimeCode"
        keyboardAppearance={colorScheme}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS ignores touches on a view whose opacity is 0.01 or less. The small font keeps the text at
  // the left edge, so a tap puts the cursor at its end.
  input: { opacity: 0.02, color: "transparent", fontSize: 1 },
});
