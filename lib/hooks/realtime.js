import { useEffect, useEffectEvent } from "react";

import {
  connectRealtime,
  joinRoom,
  subscribeToFrames,
  useRealtimeStore,
  verifyRealtimeConnection,
} from "../realtime/client";
import { useAccountStore, useIsSignedIn } from "../session/account";
import { useAgeStore } from "../session/age";
import { useDoorStore } from "../session/door";
import { useIsAppActive } from "./appState";
import { useIsOnline } from "./network";
import { queryClient } from "./queryClient";

/** @returns {"idle" | "connecting" | "open" | "reconnecting" | "refused"} */
export function useRealtimeStatus() {
  return useRealtimeStore((state) => state.status);
}

/** Calls onFrame for each frame of the given type while the component is mounted. */
export function useRealtimeFrame(type, onFrame) {
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => subscribeToFrames((frame) => frame.type === type && handleFrame(frame)), [type]);
}

/** Joins a room while the component is mounted and id is set. Refetch in onSynchronize. */
export function useRealtimeRoom(room, id, onSynchronize) {
  const synchronize = useEffectEvent(() => onSynchronize?.());

  useEffect(() => {
    if (id) return joinRoom({ room, id, onSynchronize: () => synchronize() });
  }, [room, id]);
}

function useRealtimeToken() {
  const isAgeConfirmed = useAgeStore((state) => state.ageConfirmedAt !== null);
  const doorToken = useDoorStore((state) => state.doorToken);
  const accountToken = useAccountStore((state) => state.token);
  const isSignedIn = useIsSignedIn();

  if (!isAgeConfirmed) return null;
  return doorToken ?? (isSignedIn ? accountToken : null);
}

function refetchActiveQueries() {
  queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

// After an interruption the refetch recovers missed frames. After a refused token its 401 or 403
// responses start the same sign-in handling as any other request.
function handleStatusChange({ status }, { status: previousStatus }) {
  const hasReconnected = status === "open" && previousStatus === "reconnecting";
  if (hasReconnected || status === "refused") refetchActiveQueries();
}

/** Keeps the WebSocket open for the current account or door session. Mounted once, at the root. */
export function useRealtimeConnection() {
  const token = useRealtimeToken();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(() => useRealtimeStore.subscribe(handleStatusChange), []);

  useEffect(() => {
    if (token) return connectRealtime(token);
  }, [token]);

  useEffect(() => {
    if (isAppActive) verifyRealtimeConnection();
  }, [isAppActive, isOnline]);

  useRealtimeFrame("refetch", refetchActiveQueries);
}
