import { useEffect, useId, useLayoutEffect } from "react";
import { create } from "zustand";

import { DURATIONS_MS } from "../../lib/theme/tokens";

/** The phase of each mounted sheet by id: "open" or "closing". */
const usePhaseStore = create(() => ({}));

function hasClosingSheet(phases, ownId) {
  return Object.entries(phases).some(([id, phase]) => id !== ownId && phase === "closing");
}

function removeSheet(sheetId) {
  const remainingEntries = Object.entries(usePhaseStore.getState()).filter(
    ([id]) => id !== sheetId,
  );
  usePhaseStore.setState(Object.fromEntries(remainingEntries), true);
}

/**
 * Returns whether a sheet is mounted. It stays mounted for its exit animation, and mounts only
 * after other sheets have left, because iOS presents one Modal at a time.
 */
export function useSheetPresence(isVisible) {
  const sheetId = useId();
  const isMounted = usePhaseStore((phases) => sheetId in phases);
  const isBlocked = usePhaseStore((phases) => hasClosingSheet(phases, sheetId));

  // A layout effect, so that it precedes the effect of a sheet that opens in the same commit.
  useLayoutEffect(() => {
    if (isVisible || !isMounted) return undefined;
    usePhaseStore.setState({ [sheetId]: "closing" });
    const timerId = setTimeout(() => removeSheet(sheetId), DURATIONS_MS.exit);
    return () => clearTimeout(timerId);
  }, [isMounted, isVisible, sheetId]);

  useEffect(() => {
    if (isVisible && !hasClosingSheet(usePhaseStore.getState(), sheetId)) {
      usePhaseStore.setState({ [sheetId]: "open" });
    }
  }, [isBlocked, isVisible, sheetId]);

  useEffect(() => () => removeSheet(sheetId), [sheetId]);

  return isMounted;
}
