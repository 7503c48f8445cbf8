import { create } from "zustand";

const DEFAULT_DURATION_MS = 4000;

export const useSnackbarStore = create(() => ({ snackbar: null, isVisible: false }));

/**
 * Shows one sentence above the tab bar, replacing the current one.
 *
 * @param {string} message
 * @param {{ tone?: "positive" | "negative" | "neutral", actionLabel?: string, onAction?: () => void, durationMs?: number }} [options]
 */
export function showSnackbar(message, options) {
  const snackbar = { message, tone: "positive", durationMs: DEFAULT_DURATION_MS, ...options };
  useSnackbarStore.setState({ snackbar, isVisible: true });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ isVisible: false });
}

export function clearSnackbar() {
  useSnackbarStore.setState({ snackbar: null, isVisible: false });
}
