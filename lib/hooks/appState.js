import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export function isAppActive() {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function subscribeToFocus(setIsFocused) {
  return subscribeToAppState(() => setIsFocused(isAppActive()));
}

export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
