import { onlineManager } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "./adapters";

export const STYLE_TIMEOUT_MS = 10_000;

/**
 * Tracks whether the map can be shown. `status` is "initializing", "unconfigured" (no access
 * token), "loading", "ready" or "failed". Mount the adapter's Surface while `canMount` is true.
 * It stays true after a failure, so that a style which loads late still recovers the map.
 */
export function useMapStatus() {
  const { map, config } = useAdapters();
  const [isInitialized, setIsInitialized] = useState(false);
  const [status, setStatus] = useState("initializing");
  const [attemptCount, setAttemptCount] = useState(0);

  const onLoad = useCallback(() => setStatus("ready"), []);
  // Once a style has loaded, an error is only a missing tile.
  const onError = useCallback(
    () => setStatus((current) => (current === "ready" ? current : "failed")),
    [],
  );
  const retry = useCallback(() => {
    setIsInitialized(false);
    setStatus("initializing");
    setAttemptCount((count) => count + 1);
  }, []);

  useEffect(() => {
    map.initialize(config).then((isConfigured) => {
      setIsInitialized(isConfigured);
      setStatus(isConfigured ? "loading" : "unconfigured");
    }, onError);
  }, [map, config, attemptCount, onError]);

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(onError, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, onError]);

  useEffect(() => {
    if (status !== "failed") return;
    return onlineManager.subscribe((isOnline) => isOnline && retry());
  }, [status, retry]);

  const isUnavailable = status === "failed" || status === "unconfigured";
  return { status, isUnavailable, canMount: isInitialized, onLoad, onError, retry };
}
