import { getDisplayStatus, listStatusChanges } from "./bookingStatus";
import { addDays, formatDate, getDubaiDate } from "./dubaiTime";
import { createTextSchema } from "./text";

export const MAX_MESSAGE_LENGTH = 1000;

export const messageBodySchema = createTextSchema({
  maxLength: MAX_MESSAGE_LENGTH,
  requiredMessage: "Write a message first.",
});

function mapMessages(data, transform) {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.map(transform) }));
  return { ...data, pages };
}

/** Returns the infinite query's data with message in its first page, unless it is already there. */
export function insertMessage(data, message) {
  if (data.pages.some((page) => page.items.some(({ id }) => id === message.id))) return data;
  const [firstPage, ...olderPages] = data.pages;
  const items = [message, ...firstPage.items].sort((left, right) => right.sequence - left.sequence);
  return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
}

/** Returns the infinite query's data with the messages that readerSide has read marked so. */
export function applyReadMark(data, { readerSide, sequence, readAt }) {
  return mapMessages(data, (message) =>
    message.side !== readerSide && message.sequence <= sequence && !message.readAt
      ? { ...message, readAt }
      : message,
  );
}

/** Returns the first of messages, which is newest first, that readerSide has not read. */
export function findNewestUnreadMessage(messages, readerSide) {
  return messages.find((message) => message.side !== readerSide && !message.readAt);
}

/** "Today", "Yesterday" or "Thu 14 Jan" */
export function formatThreadDate(date, now) {
  const today = getDubaiDate(now);
  if (date === today) return "Today";
  return date === addDays(today, -1) ? "Yesterday" : formatDate(date);
}

/** Returns the hint for side in a chat without messages, or null when it needs none. */
export function describeEmptyChat(booking, side, now) {
  const hintsByStatus = {
    requested: {
      guest: `Your request is with ${booking.venue.name}. Anything to add? Send them a message.`,
      venue: booking.note ? null : "Need to check something before you answer? Send a message.",
    },
    no_reply: {
      guest: `${booking.venue.name} didn’t reply in time, so this table isn’t booked.`,
      venue: "This request wasn’t answered before its time.",
    },
  };
  return hintsByStatus[getDisplayStatus(booking, now)]?.[side] ?? null;
}

function toMessageItem(message) {
  return { type: "message", key: message.id, time: Date.parse(message.sentAt), message };
}

/** The request's note and the decline's reason read as messages, around the status changes. */
function listBookingItems(booking) {
  const { note, declineReason, createdAt, updatedAt } = booking;
  return [
    note && toMessageItem({ id: "note", side: "guest", body: note, sentAt: createdAt }),
    ...listStatusChanges(booking).map(({ status, changedAt }) => ({
      type: "status",
      key: status,
      time: Date.parse(changedAt),
      status,
    })),
    declineReason &&
      toMessageItem({ id: "reason", side: "venue", body: declineReason, sentAt: updatedAt }),
  ].filter(Boolean);
}

/** Merges two lists by time. The order within each list is kept, whatever their times say. */
function mergeItems(bookingItems, messageItems) {
  const remainingItems = [...bookingItems];
  const items = [];
  for (const messageItem of messageItems) {
    while (remainingItems[0]?.time <= messageItem.time) items.push(remainingItems.shift());
    items.push(messageItem);
  }
  return [...items, ...remainingItems];
}

function insertDateItems(items) {
  let previousDate = "";
  return items.flatMap((item) => {
    const date = getDubaiDate(item.time);
    if (date <= previousDate) return [item];
    previousDate = date;
    return [{ type: "date", key: date, date }, item];
  });
}

/**
 * Returns the chat's rows, newest first, with type "date", "status" or "message".
 * messages is newest first. unsentMessages is oldest first, and follows everything else.
 */
export function buildThreadItems({ booking, messages, unsentMessages, hasOlderMessages }) {
  const messageItems = messages.map(toMessageItem).reverse();
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentItems = unsentMessages.filter(({ id }) => !storedIds.has(id)).map(toMessageItem);
  const bookingItems = listBookingItems(booking).filter(
    ({ time }) => !hasOlderMessages || time >= messageItems[0].time,
  );
  return insertDateItems([...mergeItems(bookingItems, messageItems), ...unsentItems]).reverse();
}
