import { useIsFocused } from "expo-router";
import { memo, useRef } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "./AppText";
import { useSheetPresence } from "./sheetPresence";
import ThemeScope from "./ThemeScope";
import { useTransitionProgress } from "./transition";

const DISMISS_DISTANCE = 80;
const EDGE_PADDING = 16;

/** Keeps its last children once `isFrozen`, so the caller may clear its state on closing. */
const FrozenContent = memo(
  function FrozenContent({ children }) {
    return children;
  },
  (previousProps, nextProps) => nextProps.isFrozen,
);

function SheetLayout({ visible, onClose, title, footer, children }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useTransitionProgress(visible);
  const dragOffset = useSharedValue(0);
  const scrollRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const hiddenOffset = isMotionReduced ? 0 : (1 - progress.get()) * windowHeight;
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: hiddenOffset + dragOffset.get() }],
    };
  });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });

  // The keyboard shortens the content, and iOS does not scroll to the field, which comes last.
  function revealField() {
    if (isKeyboardVisible) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View className="flex-1" style={{ pointerEvents: visible ? "auto" : "none" }}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardView}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            className="flex-1 bg-scrim"
            onPress={onClose}
          />
        </Animated.View>
        <Animated.View style={[styles.panel, { marginTop: insets.top + 44 }, panelStyle]}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-corner28 bg-container"
            style={{ paddingBottom: Math.max(isKeyboardVisible ? 0 : insets.bottom, EDGE_PADDING) }}
          >
            <FrozenContent isFrozen={!visible}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-5 px-5 pb-2 pt-2.5">
                  <View className="h-1 w-9 self-center rounded-cornerFull bg-outline" />
                  {Boolean(title) && (
                    <AppText role="heading" variant="headline" numberOfLines={3}>
                      {title}
                    </AppText>
                  )}
                </View>
              </GestureDetector>
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                className="grow-0"
                contentContainerClassName="gap-3 px-5"
                onLayout={revealField}
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2.5 px-5 pt-5">{footer}</View>}
            </FrozenContent>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A modal sheet. The scrim, a downward drag and Android's back button all call `onClose`. */
export default function BottomSheet(props) {
  // A Modal would stay above a screen that is pushed over its own, such as sign-in.
  const isVisible = useIsFocused() && props.visible;
  const isMounted = useSheetPresence(isVisible);
  if (!isMounted) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <ThemeScope>
          <SheetLayout {...props} visible={isVisible} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  keyboardView: { flex: 1, justifyContent: "flex-end" },
  panel: { flexShrink: 1 },
});
