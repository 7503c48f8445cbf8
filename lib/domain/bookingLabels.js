import { DAY_MS, formatDate, formatNight, getNight, HOUR_MS, MINUTE_MS } from "./dubaiTime";
import { formatAed, toFils } from "./money";
import { formatCount } from "./text";

const EVENING_START_TIME = "17:00";

/** "Tonight", "Today", "Tomorrow", "Sat 16 Jan", or "Fri 15 Jan night" for a time after midnight. */
export function formatBookingNight({ night, date, time }, now) {
  if (night === getNight(now)) {
    return night === date && time < EVENING_START_TIME ? "Today" : "Tonight";
  }
  return night === date ? formatNight(night, now) : `${formatDate(night)} night`;
}

/** "just now", "12 min ago", "3 h ago" or "2 days ago" */
export function formatElapsedTime(instant, now) {
  const elapsedMs = now - Date.parse(instant);
  if (elapsedMs < MINUTE_MS) return "just now";
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), "day")} ago`;
}

export function describeNearbyGuests({ nearbyGuestCount, time }) {
  const guests = nearbyGuestCount ? formatCount(nearbyGuestCount, "guest") : "No guests";
  return `${guests} confirmed around ${time}`;
}

/** Returns "Saved AED 120" for an attended booking with savings that night, otherwise null. */
export function formatSavings({ status, savedAmount }) {
  const hasSavings = status === "arrived" && savedAmount && toFils(savedAmount) > 0;
  return hasSavings ? `Saved ${formatAed(savedAmount)}` : null;
}

export function getFirstName(name) {
  return name.split(/\s/)[0];
}

/** Returns the event prop of EventCover. Without an event, the venue's id selects the poster. */
export function getBookingCover({ event, venue }) {
  return { id: (event ?? venue).id, kind: event?.kind, photoUrl: venue.photoUrl };
}

/** Returns the name of the participant opposite side: the venue's, or the guest's first. */
export function getCounterpartName(booking, side) {
  return side === "guest" ? booking.venue.name : getFirstName(booking.guestName);
}
