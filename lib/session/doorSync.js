import { randomUUID } from "expo-crypto";

import { createArrival, createRedemption, MAX_SYNC_ITEM_COUNT, syncRedemptions } from "../api/door";
import { getErrorMessage, isTransientError } from "../api/errors";
import { getNow } from "../api/serverClock";
import { callWithDoorToken, isDoorSessionOpen, useDoorStore } from "./door";
import { enqueueItem, removeItem, setItemState, settleItem, useDoorQueueStore } from "./doorQueue";

let activeSync = null;

/** True when the request said nothing about the item itself, so the item must be sent again. */
function isRetryable(error) {
  return isTransientError(error) || error.response?.status === 401;
}

function buildRejection(error) {
  return { status: "rejected", detail: getErrorMessage(error) };
}

function buildItem(fields) {
  const { venueId } = useDoorStore.getState().pairing;
  return { venueId, createdAt: new Date(getNow()).toISOString(), ...fields };
}

/** Returns the paired venue's items in the given state, oldest first. */
export function listItems(state) {
  const { pairing } = useDoorStore.getState();
  const { items } = useDoorQueueStore.getState();
  return items.filter((item) => item.venueId === pairing?.venueId && item.state === state);
}

/** Stores the scan, then sends it. Without an answer it stays queued and is pending_sync. */
export async function submitScan({ code, secretId = null }) {
  const attempt = { id: randomUUID(), code, secretId };
  const scan = buildItem({ type: "scan", state: "sending", ...attempt });
  try {
    await enqueueItem(scan);
  } catch (error) {
    // Staff are told to scan again, so a later write must not store this attempt.
    await removeItem(scan.id);
    throw error;
  }

  let result;
  try {
    result = await callWithDoorToken((token) => createRedemption(token, attempt));
  } catch (error) {
    if (isRetryable(error)) {
      await setItemState([scan.id], "deferred");
      return { ...scan, status: "pending_sync" };
    }
    result = buildRejection(error);
  }
  await removeItem(scan.id);
  return { ...scan, ...result };
}

/** Stores an arrival without sending it. */
export function holdArrival({ id, guestName }) {
  return enqueueItem(buildItem({ type: "arrival", state: "held", id, guestName }));
}

export async function undoArrival(bookingId) {
  if (listItems("held").some(({ id }) => id === bookingId)) await removeItem(bookingId);
}

/** Sends a held arrival. onArrived receives the booking before the item leaves the queue. */
export async function releaseArrival(arrival, onArrived) {
  await setItemState([arrival.id], "sending");
  if (!(await sendArrival(arrival, onArrived))) await setItemState([arrival.id], "deferred");
}

/** Returns false if the arrival got no result. */
async function sendArrival(arrival, onArrived) {
  const body = { bookingId: arrival.id, arrivedAt: arrival.createdAt };
  try {
    onArrived(await callWithDoorToken((token) => createArrival(token, body)));
  } catch (error) {
    if (isRetryable(error)) return false;
    await settleItem(arrival, buildRejection(error));
    return true;
  }
  const isDeferred = arrival.state === "deferred";
  await (isDeferred ? settleItem(arrival, { status: "confirmed" }) : removeItem(arrival.id));
  return true;
}

/** Returns false if any of scans got no result. */
async function sendScans(scans) {
  const items = scans.map(({ id, code, secretId, createdAt }) => ({
    id,
    code,
    secretId,
    scannedAt: createdAt,
  }));
  let results;
  try {
    results = await callWithDoorToken((token) => syncRedemptions(token, items));
  } catch (error) {
    // A failure of the whole request is no item's own result; the notice keeps counting them.
    if (error.isAxiosError) return false;
    throw error;
  }

  let settledCount = 0;
  for (const scan of scans) {
    const result = results.find(({ id, status }) => id === scan.id && status !== "pending_sync");
    if (!result) continue;
    await settleItem(scan, result);
    settledCount += 1;
  }
  return settledCount === scans.length;
}

async function sendDeferredItems(onArrived) {
  if (!isDoorSessionOpen(useDoorStore.getState())) return;
  const items = listItems("deferred");

  const scans = items.filter((item) => item.type === "scan");
  for (let start = 0; start < scans.length; start += MAX_SYNC_ITEM_COUNT) {
    if (!(await sendScans(scans.slice(start, start + MAX_SYNC_ITEM_COUNT)))) break;
  }
  for (const arrival of items.filter((item) => item.type === "arrival")) {
    if (!(await sendArrival(arrival, onArrived))) break;
  }
}

/** Sends the deferred items, oldest first. A call during a sync joins that sync. */
export function syncDeferredItems(onArrived) {
  activeSync ??= sendDeferredItems(onArrived).finally(() => {
    activeSync = null;
  });
  return activeSync;
}
