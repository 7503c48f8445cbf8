import * as Haptics from "expo-haptics";
import { Vibration } from "react-native";

const PULSE_GAP_MS = 120;
const LONG_PULSE_MS = 400;

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

/** Plays two short pulses. */
export function playValidHaptic() {
  const playPulse = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
  playPulse();
  setTimeout(playPulse, PULSE_GAP_MS);
}

/** Plays one long pulse, which expo-haptics has no pattern for. */
export function playRefusalHaptic() {
  Vibration.vibrate(LONG_PULSE_MS);
}
