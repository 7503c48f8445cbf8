import { useState } from "react";
import { Platform, ScrollView } from "react-native";

import {
  CODE_LENGTH,
  isWellFormedCode,
  normalizeTypedCode,
  parseQrText,
} from "../../lib/domain/doorCode";
import { getTextStyle } from "../../lib/theme/typography";
import FormField from "../ui/FormField";

const { fontFamily, fontSize } = getTextStyle("displayLarge");
const INPUT_STYLE = { fontFamily, fontSize, minHeight: 88, letterSpacing: 4, textAlign: "center" };
// Both are Latin keyboards without suggestions, whatever the phone's language.
const KEYBOARD_TYPE = Platform.select({ android: "visible-password", default: "ascii-capable" });

/** Calls onSubmit({ code, secretId? }) on the sixth character, or when a QR's text is pasted. */
export default function TypedCodeForm({ onSubmit }) {
  const [code, setCode] = useState("");

  function changeCode(text) {
    const scannedCode = parseQrText(text);
    if (scannedCode) return onSubmit(scannedCode);

    const nextCode = normalizeTypedCode(text);
    setCode(nextCode);
    if (isWellFormedCode(nextCode)) onSubmit({ code: nextCode });
  }

  const isMalformed = code.length >= CODE_LENGTH && !isWellFormedCode(code);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pt-2">
      <FormField
        autoFocus
        label="Offer code"
        value={code}
        onChangeText={changeCode}
        hint="The six characters under the guest’s QR. We check it on the last one."
        error={
          isMalformed ? "A code has six characters: letters, and the digits 2 to 7." : undefined
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={KEYBOARD_TYPE}
        maxFontSizeMultiplier={1}
        inputStyle={INPUT_STYLE}
      />
    </ScrollView>
  );
}
