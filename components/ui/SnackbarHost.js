import { useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { useShadow } from "../../lib/theme/palette";
import { DURATIONS_MS } from "../../lib/theme/tokens";
import { FOOTER_PADDING } from "./ActionFooter";
import { useAnnouncement } from "./announcement";
import AppText from "./AppText";
import Icon from "./Icon";
import LinkButton from "./LinkButton";
import { clearSnackbar, hideSnackbar, useSnackbarStore } from "./snackbar";
import { useTransitionProgress } from "./transition";

// Clears the tab bar and a one-row ActionFooter.
const BAR_CLEARANCE = 74;
const RISE_DISTANCE = 16;

// The surface is inverse, so the light theme takes bright icons and the dark theme dark ones.
const TONES = {
  positive: { icon: "checkmark-circle", dark: "forest", light: "mint" },
  negative: { icon: "alert-circle", dark: "crimson", light: "coral" },
  neutral: { icon: "information-circle", dark: "inkMuted", light: "cream" },
};

function Snackbar({ snackbar, isVisible }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const colorScheme = useColorSchemeName();
  const shadow = useShadow("floating");
  const riseDistance = useReducedMotion() ? 0 : RISE_DISTANCE;
  const progress = useTransitionProgress(isVisible);
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }],
  }));
  const tone = TONES[snackbar.tone];
  const placementStyle = {
    bottom: Math.max(insets.bottom, keyboardHeight + FOOTER_PADDING) + BAR_CLEARANCE,
    // A tap must not reach a button that the snackbar covers.
    pointerEvents: isVisible ? "auto" : "none",
  };
  useAnnouncement(snackbar.message);

  function runAction() {
    hideSnackbar();
    snackbar.onAction();
  }

  return (
    <Animated.View testID="snackbar" style={[styles.container, placementStyle, transitionStyle]}>
      <Pressable
        role="status"
        accessible={false}
        tabIndex={-1}
        onPress={hideSnackbar}
        className="min-h-13 flex-row items-center gap-2.5 rounded-corner14 bg-foreground px-4 py-1"
        style={shadow}
      >
        <Icon name={tone.icon} size={22} color={tone[colorScheme]} />
        <AppText variant="label" color="background" className="flex-1 py-2">
          {snackbar.message}
        </AppText>
        {snackbar.actionLabel && (
          <LinkButton
            label={snackbar.actionLabel}
            color={colorScheme === "dark" ? "rust" : "ember"}
            onPress={runAction}
          />
        )}
      </Pressable>
    </Animated.View>
  );
}

export default function SnackbarHost() {
  const { snackbar, isVisible } = useSnackbarStore();

  useEffect(() => {
    if (!snackbar) return undefined;
    const timerId = isVisible
      ? setTimeout(hideSnackbar, snackbar.durationMs)
      : setTimeout(clearSnackbar, DURATIONS_MS.exit);
    return () => clearTimeout(timerId);
  }, [isVisible, snackbar]);

  return snackbar && <Snackbar snackbar={snackbar} isVisible={isVisible} />;
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 20, right: 20 },
});
