import { useEffect } from "react";

import { getNow } from "../api/serverClock";
import { isDoorSessionOpen, useDoorStore } from "../session/door";
import { useDoorQueueStore } from "../session/doorQueue";
import { listItems, releaseArrival, syncDeferredItems } from "../session/doorSync";
import { useIsAppActive } from "./appState";
import { updateCachedDoorBooking } from "./doorBookings";
import { useIsOnline } from "./network";
import { useRealtimeStatus } from "./realtime";

const UNDO_DURATION_MS = 5000;
const RETRY_INTERVAL_MS = 10_000;

export function syncDoorQueue() {
  return syncDeferredItems(updateCachedDoorBooking);
}

/** Ends every undo period and sends the whole queue. */
export async function flushDoorQueue() {
  const heldArrivals = listItems("held");
  await Promise.all(heldArrivals.map((item) => releaseArrival(item, updateCachedDoorBooking)));
  await syncDoorQueue();
}

/** Returns the paired venue's items that wait for a retry, and the results of synced ones. */
export function useDoorQueue() {
  const venueId = useDoorStore((state) => state.pairing?.venueId);
  const { items, results } = useDoorQueueStore();
  return {
    deferredItems: items.filter((item) => item.venueId === venueId && item.state === "deferred"),
    results: results.filter((result) => result.venueId === venueId),
  };
}

function useArrivalRelease() {
  const arrival = useDoorQueueStore(({ items }) => items.find((item) => item.state === "held"));

  useEffect(() => {
    if (!arrival) return undefined;
    const elapsedMs = Math.max(getNow() - Date.parse(arrival.createdAt), 0);
    const timerId = setTimeout(
      () => releaseArrival(arrival, updateCachedDoorBooking),
      UNDO_DURATION_MS - elapsedMs,
    );
    return () => clearTimeout(timerId);
  }, [arrival]);
}

function useDeferredItemRetry() {
  const isSessionOpen = useDoorStore(isDoorSessionOpen);
  const hasDeferredItems = useDoorQueue().deferredItems.length > 0;
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isSocketOpen = useRealtimeStatus() === "open";

  useEffect(() => {
    if (!isSessionOpen || !hasDeferredItems || !isOnline || !isAppActive) return undefined;
    syncDoorQueue();
    const timerId = setInterval(syncDoorQueue, RETRY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isSessionOpen, hasDeferredItems, isOnline, isAppActive, isSocketOpen]);
}

/** Sends held arrivals when their undo period ends, and retries deferred items. Mounted once. */
export function useDoorQueueSync() {
  useArrivalRelease();
  useDeferredItemRetry();
}
