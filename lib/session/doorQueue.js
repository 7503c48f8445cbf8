import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const DOOR_QUEUE_KEY = "sahra.doorQueue";

/**
 * @typedef {object} QueueItem A scan or an arrival that has no result from the server yet.
 * @property {"scan" | "arrival"} type
 * @property {string} id The redemption attempt's id, or the booking's.
 * @property {string} venueId
 * @property {string} createdAt
 * @property {"held" | "sending" | "deferred"} state "held" is an arrival that can still be undone,
 *   "sending" is in its first request, and "deferred" waits for a retry.
 * @property {string} [code]
 * @property {string | null} [secretId]
 * @property {string} [guestName]
 */

// No request and no undo period outlives the process.
function deferRestoredItems(storedState, initialState) {
  const { items, results } = storedState ?? initialState;
  return { items: items.map((item) => ({ ...item, state: "deferred" })), results };
}

/** items are oldest first. results are settled items that staff have not cleared yet. */
export const useDoorQueueStore = create(
  persist(() => ({ items: [], results: [] }), {
    name: DOOR_QUEUE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: deferRestoredItems,
    skipHydration: true,
  }),
);

/** Loads the queue once per process: from then on memory is ahead of storage. */
export async function restoreDoorQueue() {
  const { hasHydrated, rehydrate } = useDoorQueueStore.persist;
  if (!hasHydrated()) await rehydrate();
  // rehydrate never rejects, and the next write would replace the items that it failed to read.
  if (!hasHydrated()) throw new Error(`AsyncStorage key ${DOOR_QUEUE_KEY} could not be read`);
}

// Each of these functions resolves once the change is stored.

/** @param {QueueItem} item */
export function enqueueItem(item) {
  return useDoorQueueStore.setState(({ items }) =>
    items.some(({ id }) => id === item.id) ? {} : { items: [...items, item] },
  );
}

export function setItemState(ids, state) {
  return useDoorQueueStore.setState(({ items }) => ({
    items: items.map((item) => (ids.includes(item.id) ? { ...item, state } : item)),
  }));
}

export function removeItem(id) {
  return useDoorQueueStore.setState(({ items }) => ({
    items: items.filter((item) => item.id !== id),
  }));
}

/** Moves item to the results in one write. */
export function settleItem(item, result) {
  return useDoorQueueStore.setState(({ items, results }) => ({
    items: items.filter(({ id }) => id !== item.id),
    results: [...results.filter(({ id }) => id !== item.id), { ...item, ...result }],
  }));
}

export function removeResults(ids) {
  return useDoorQueueStore.setState(({ results }) => ({
    results: results.filter(({ id }) => !ids.includes(id)),
  }));
}
