import { create } from "zustand";

import { resolveApiUrl } from "../api/client";
import { RealtimeConnection } from "./connection";

/** status is "idle" without a token, otherwise the status of the RealtimeConnection. */
export const useRealtimeStore = create(() => ({ status: "idle" }));

const frameListeners = new Set();
const roomSubscriptions = new Set();
let connection = null;

function isSameRoom(first, second) {
  return first.room === second.room && first.id === second.id;
}

function dispatchFrame(frame) {
  for (const subscription of roomSubscriptions) {
    if (frame.type === "ready") {
      connection.send({ type: "join", room: subscription.room, id: subscription.id });
    }
    if (frame.type === "refetch" || (frame.type === "joined" && isSameRoom(frame, subscription))) {
      subscription.onSynchronize();
    }
  }
  for (const listener of frameListeners) listener(frame);
}

/** Opens the app's one WebSocket with token. Returns a function that closes it. */
export function connectRealtime(token) {
  connection = new RealtimeConnection({
    url: resolveApiUrl("/ws").replace(/^http/, "ws"),
    token,
    onFrame: dispatchFrame,
    onStatusChange: (status) => useRealtimeStore.setState({ status }),
  });

  return function disconnectRealtime() {
    connection.close();
    connection = null;
    useRealtimeStore.setState({ status: "idle" });
  };
}

export function verifyRealtimeConnection() {
  connection?.verifyNow();
}

export function subscribeToFrames(listener) {
  frameListeners.add(listener);
  return () => frameListeners.delete(listener);
}

/**
 * Joins a room on this and every later connection. onSynchronize runs whenever frames may have
 * been missed: after each join and on a refetch frame. Returns a function that leaves the room.
 */
export function joinRoom({ room, id, onSynchronize }) {
  const subscription = { room, id, onSynchronize };
  roomSubscriptions.add(subscription);
  connection?.send({ type: "join", room, id });

  return function leaveRoom() {
    roomSubscriptions.delete(subscription);
    const isStillJoined = [...roomSubscriptions].some((other) => isSameRoom(other, subscription));
    if (!isStillJoined) connection?.send({ type: "leave", room, id });
  };
}
