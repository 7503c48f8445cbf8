import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// A Date header is truncated to seconds, and servers refresh it once a second.
const DATE_HEADER_MAX_LAG_MS = 2000;

/** offsetMs is the server's time minus the device's, or null before the first response. */
export const useClockStore = create(
  persist(() => ({ offsetMs: null }), {
    name: "sahra.clock",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restoreClock() {
  await useClockStore.persist.rehydrate();
}

/** Converts a timestamp read from the device's clock, such as a query's dataUpdatedAt. */
export function toServerTime(deviceTime) {
  return deviceTime + (useClockStore.getState().offsetMs ?? 0);
}

/** Converts a server timestamp for APIs that follow the device's clock, such as alarms. */
export function toDeviceTime(serverTime) {
  return serverTime - (useClockStore.getState().offsetMs ?? 0);
}

/** Returns the server's current time in epoch milliseconds. */
export function getNow() {
  return toServerTime(Date.now());
}

/**
 * Updates the offset from one response. The exchange bounds the true offset on both sides; the
 * lower bound is stored because the door accepts the previous offer code but never the next one.
 */
export function correctClock({ serverTime, sentAt, receivedAt }) {
  const minOffsetMs = serverTime - receivedAt;
  const maxOffsetMs = serverTime + DATE_HEADER_MAX_LAG_MS - sentAt;
  const { offsetMs } = useClockStore.getState();

  if (offsetMs === null || offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    useClockStore.setState({ offsetMs: minOffsetMs });
  }
}
