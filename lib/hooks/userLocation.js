import { useCallback, useEffect, useState } from "react";

import { getLocationStatus } from "../domain/locationStatus";
import { useAdapters } from "./adapters";
import { useIsAppActive } from "./appState";

export const POSITION_TIMEOUT_MS = 10_000;

/** Reports the last known position and then each new one. Returns the function that stops it. */
function subscribeToPosition(location, { onPosition, onFailure }) {
  let isActive = true;
  let subscription = null;
  const timer = setTimeout(onFailure, POSITION_TIMEOUT_MS);

  async function startWatching() {
    const lastKnownPosition = await location.getLastKnownPosition();
    if (!isActive) return;
    if (lastKnownPosition) onPosition(lastKnownPosition);
    subscription = await location.watchPosition(onPosition, onFailure);
    if (!isActive) subscription.remove();
  }
  startWatching().catch(onFailure);

  return () => {
    isActive = false;
    clearTimeout(timer);
    subscription?.remove();
  };
}

/**
 * Follows the user's position while `isEnabled` is true and the app is in the foreground. It never
 * shows the system prompt by itself, and reads the permission again on each return from Settings.
 *
 * `position` is null unless the user is in or near Dubai. `resolveStatus` takes the step that
 * `status` calls for: the system prompt, Settings, or another attempt.
 */
export function useUserLocation(isEnabled) {
  const { location } = useAdapters();
  const isActive = useIsAppActive() && isEnabled;
  const [access, setAccess] = useState(null);
  const [position, setPosition] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  const handleFailure = useCallback(() => setHasFailed(true), []);
  const refreshAccess = useCallback(
    () => location.getAccess().then(setAccess, handleFailure),
    [location, handleFailure],
  );

  useEffect(() => {
    if (isActive) refreshAccess();
  }, [isActive, refreshAccess]);

  // Each refresh stores a new `access` object, which restarts the subscription and its timeout.
  useEffect(() => {
    if (!isActive || access?.permission !== "granted" || !access.areServicesEnabled) return;
    return subscribeToPosition(location, { onPosition: setPosition, onFailure: handleFailure });
  }, [isActive, access, location, handleFailure]);

  const status = getLocationStatus({ access, position, hasFailed });

  async function resolveStatus() {
    if (status === "servicesOff") return location.openServicesSettings();
    if (status === "blocked" || status === "approximate") return location.openAppSettings();
    setHasFailed(false);
    if (status === "undetermined" || status === "denied") {
      await location.requestPermission().catch(handleFailure);
    }
    await refreshAccess();
  }

  const isApproximate = status === "approximate";
  const isUsable = isApproximate || status === "precise";
  return { status, position: isUsable ? position : null, isApproximate, resolveStatus };
}
