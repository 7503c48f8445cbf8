import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FOOTER_PADDING } from "./ActionFooter";
import Screen from "./Screen";

// Leaves room for the message below the focused field.
const CARET_CLEARANCE = 56;

/** A screen that keeps the focused field and the footer above the keyboard. */
export default function FormScreen({ header, footer, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the home indicator, so the footer's inset slides behind it.
  const coveredInset = footer ? Math.max(insets.bottom - FOOTER_PADDING, 0) : 0;

  return (
    <Screen edges={footer ? ["top"] : ["top", "bottom"]}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - coveredInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View className="grow gap-4 px-5 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: coveredInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
});
