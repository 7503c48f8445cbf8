import { create } from "zustand";

import { acknowledgeNotifications, fetchPendingNotifications } from "../api/notifications";
import { useAccountStore } from "../session/account";
import { getChannel } from "./channels";
import { addShownId, readShownIds } from "./shownIds";

/** bookingId identifies the chat on screen, whose messages need no notification. */
export const useOpenChatStore = create(() => ({ bookingId: null }));

let lastPresentation = Promise.resolve();

// The socket, a foreground fetch and the background task can deliver the same row concurrently.
function runExclusively(task) {
  lastPresentation = lastPresentation.then(task, task);
  return lastPresentation;
}

function isInOpenChat({ kind, bookingId }) {
  return kind === "booking_message" && bookingId === useOpenChatStore.getState().bookingId;
}

/** Returns whether the user can have seen notification, on this call or an earlier one. */
async function presentOnce(notification, { adapter, showInApp }) {
  if ((await readShownIds()).includes(notification.id)) return true;
  const hasSignedOut = useAccountStore.getState().token === null;
  if (hasSignedOut) return false;

  if (!isInOpenChat(notification)) {
    const { status } = await adapter.getPermission();
    if (status === "granted") {
      await adapter.present({ ...notification, channel: getChannel(notification.channel) });
    } else if (showInApp) {
      showInApp(notification);
    } else {
      return false;
    }
  }
  await addShownId(notification.id);
  return true;
}

/**
 * Shows each notification once and acknowledges those that were shown; the server emails the rest.
 * presenter.showInApp replaces the system notification when permission is missing. Omit it while
 * the app is not on screen. Returns the number of acknowledged notifications.
 */
export async function deliverNotifications(notifications, presenter) {
  const shownIds = [];
  for (const notification of notifications) {
    if (await runExclusively(() => presentOnce(notification, presenter))) {
      shownIds.push(notification.id);
    }
  }
  if (shownIds.length > 0) await acknowledgeNotifications(shownIds);
  return shownIds.length;
}

/** Fetches and delivers the unacknowledged notifications. */
export async function deliverPendingNotifications(presenter) {
  // Acknowledged rows leave the list, so the first page is always the next one.
  let hasMore = true;
  while (hasMore) {
    const { items, nextCursor } = await fetchPendingNotifications();
    const acknowledgedCount = await deliverNotifications(items, presenter);
    hasMore = nextCursor !== null && acknowledgedCount === items.length;
  }
}
