import {
  formatDate,
  formatNightAndTime,
  formatTime,
  getDubaiDate,
  getNight,
  HOUR_MS,
  MINUTE_MS,
} from "./dubaiTime";
import { getEventKindLabel } from "./eventKinds";
import { hasEnded, hasStarted, isLive } from "./slots";
import { formatCount, joinDetails } from "./text";

const VENUE_TYPE_LABELS = { restaurant: "Restaurant", bar: "Bar", lounge: "Lounge" };
const DAY_HOUR_COUNT = 24;

export function getVenueTypeLabel(type) {
  return VENUE_TYPE_LABELS[type];
}

/** "Copper Heron · Business Bay" */
export function formatVenueLine(listing) {
  return joinDetails(listing.venueName, listing.district);
}

/** "Level 9, Marasi Drive, Business Bay", without repeating a district that address includes. */
export function formatAddress({ address, district }) {
  return address.toLowerCase().includes(district.toLowerCase())
    ? address
    : `${address}, ${district}`;
}

/** Returns the performer, or the kind's label for an event without one. */
export function getSubtitle(event) {
  return event.performer || getEventKindLabel(event.kind);
}

/** Returns the title for the listing's offer badge, or null once that offer has ended. */
export function getOfferTitle(listing, now) {
  return listing.offerTitle && now < Date.parse(listing.offerValidTo) ? listing.offerTitle : null;
}

/** "22:00", or "Sat 00:30" after midnight. */
export function formatStartTime({ startsAt }) {
  const date = getDubaiDate(startsAt);
  const time = formatTime(startsAt);
  return date === getNight(startsAt) ? time : `${formatDate(date, "ddd")} ${time}`;
}

/** "Tonight, 21:00–01:00" or "Fri night, Sat 00:30–03:00" */
export function formatEventHours(event, now) {
  return `${formatNightAndTime(event.startsAt, now)}–${formatTime(event.endsAt)}`;
}

function formatDuration(durationMs) {
  if (durationMs < HOUR_MS) return formatCount(Math.floor(durationMs / MINUTE_MS), "minute");
  const hourCount = Math.round(durationMs / HOUR_MS);
  return hourCount < DAY_HOUR_COUNT
    ? formatCount(hourCount, "hour")
    : formatCount(Math.round(hourCount / DAY_HOUR_COUNT), "day");
}

/** "Starts in 2 hours", "Started 40 minutes ago" or "Ended" */
export function formatEventProgress(event, now) {
  if (hasEnded(event, now)) return "Ended";
  const durationMs = Math.abs(now - Date.parse(event.startsAt));
  if (hasStarted(event, now)) {
    return durationMs < MINUTE_MS ? "Just started" : `Started ${formatDuration(durationMs)} ago`;
  }
  return durationMs < MINUTE_MS ? "About to start" : `Starts in ${formatDuration(durationMs)}`;
}

/** "Friday night". Before noon the coming night is hours away, so the title is "Friday". */
export function formatNightTitle(now) {
  const night = getNight(now);
  const isMorning = night === getDubaiDate(now) && formatTime(now) < "12:00";
  return formatDate(night, isMorning ? "dddd" : "dddd [night]");
}

/** Returns the accessibility label of a listing's card. */
export function describeListing(listing, now) {
  const timing = isLive(listing, now)
    ? `Live since ${formatTime(listing.startsAt)}`
    : formatNightAndTime(listing.startsAt, now);
  const { title, venueName, district } = listing;
  return [title, venueName, district, getSubtitle(listing), timing, getOfferTitle(listing, now)]
    .filter(Boolean)
    .join(", ");
}
