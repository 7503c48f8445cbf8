import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useAdapters } from "./adapters";
import { useIsAppActive } from "./appState";

// Changes run in order, so that a raise never saves the raised value as the one to restore.
let lastChange = Promise.resolve();

function enqueueChange(applyChange) {
  lastChange = lastChange
    .then(applyChange)
    .catch((error) => console.warn("Changing the screen brightness failed", error));
  return lastChange;
}

/** Keeps the screen at full brightness while the caller is focused and the app is active. */
export function useRaisedBrightness() {
  const { brightness } = useAdapters();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return undefined;
    const raised = enqueueChange(() => brightness.raiseBrightness());
    return () => {
      enqueueChange(async () => {
        const restoreBrightness = await raised;
        await restoreBrightness?.();
      });
    };
  }, [brightness, isFocused, isAppActive]);
}
