import { HOUR_MS } from "./dubaiTime";

const MIN_VISIBLE_EXPECTED_COUNT = 4;

function foldName(name) {
  return name
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, "")
    .toLowerCase();
}

/** Keeps the bookings whose guest name contains every word of searchText, ignoring accents. */
export function filterByGuestName(bookings, searchText) {
  const words = foldName(searchText).split(/\s+/);
  return bookings.filter((booking) => {
    const name = foldName(booking.guestName);
    return words.every((word) => name.includes(word));
  });
}

/**
 * Overlays the arrivals that the server has not recorded yet. One that can still be undone stays
 * in its row, so that the list does not move under the finger.
 */
export function applyQueuedArrivals(bookings, queuedItems) {
  return bookings.map((booking) => {
    const arrival = queuedItems.find((item) => item.id === booking.id);
    if (!arrival || booking.status === "arrived") return booking;
    if (arrival.state === "held") return { ...booking, isUndoable: true };
    return {
      ...booking,
      status: "arrived",
      arrivedAt: arrival.createdAt,
      isQueued: arrival.state === "deferred",
    };
  });
}

/** Groups bookings by status: expected ones soonest first, arrived ones latest first. */
export function groupDoorBookings(bookings) {
  const selectStatus = (status) => bookings.filter((booking) => booking.status === status);
  const compareStart = (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt);
  return {
    expected: selectStatus("confirmed").sort(compareStart),
    arrived: selectStatus("arrived").sort(
      (first, second) => Date.parse(second.arrivedAt) - Date.parse(first.arrivedAt),
    ),
    noShows: selectStatus("no_show").sort(compareStart),
  };
}

/** Returns how many expected bookings show before "later bookings": those due within an hour. */
export function countImminentBookings(expectedBookings, now) {
  const dueBookings = expectedBookings.filter(
    (booking) => Date.parse(booking.startsAt) <= now + HOUR_MS,
  );
  return Math.max(dueBookings.length, MIN_VISIBLE_EXPECTED_COUNT);
}
