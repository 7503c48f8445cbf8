import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { MAX_MESSAGE_LENGTH, messageBodySchema } from "../../lib/domain/bookingThread";
import { countCodePoints } from "../../lib/domain/text";
import { saveChatDraft, useChatDraftStore } from "../../lib/session/chatDrafts";
import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";
import { getTextStyle } from "../../lib/theme/typography";
import FieldMessage from "../ui/FieldMessage";
import IconButton from "../ui/IconButton";

const COUNTER_THRESHOLD = 900;
const MAX_PLACEHOLDER_NAME_LENGTH = 16;
const MIN_INPUT_HEIGHT = 46;

/** The message field. Its text is kept under `chatKey` when the user leaves the screen. */
export default function MessageComposer({ chatKey, recipientName, onSend }) {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const [isFocused, setIsFocused] = useState(false);
  const draft = useChatDraftStore((drafts) => drafts[chatKey] ?? "");
  const result = messageBodySchema.safeParse(draft);
  const length = countCodePoints(draft.trim());
  const counter = `${length} / ${MAX_MESSAGE_LENGTH}`;
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendDraft() {
    onSend(result.data);
    saveChatDraft(chatKey, "");
  }

  return (
    <View className="gap-2">
      <FieldMessage
        error={isTooLong ? result.error.issues[0].message : undefined}
        hint={length >= COUNTER_THRESHOLD ? counter : undefined}
      />
      <View className="flex-row items-end gap-2.5">
        <TextInput
          multiline
          aria-label={`Message ${recipientName}`}
          aria-invalid={isTooLong}
          placeholder={
            recipientName.length > MAX_PLACEHOLDER_NAME_LENGTH
              ? "Message"
              : `Message ${recipientName}`
          }
          value={draft}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={palette.foregroundSubtle}
          cursorColor={palette.brand}
          selectionColor={palette.brand}
          style={[
            styles.input,
            {
              color: palette.foreground,
              backgroundColor: palette.container,
              borderColor: isFocused ? palette.brand : palette.outline,
            },
          ]}
          onChangeText={(text) => saveChatDraft(chatKey, text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="brand"
          disabled={!result.success}
          className="mb-px"
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...getTextStyle("paragraph"),
    flex: 1,
    minWidth: 0,
    fieldSizing: "content",
    minHeight: MIN_INPUT_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: MIN_INPUT_HEIGHT / 2,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
