import {
  addDays,
  formatTime,
  getDubaiDate,
  getNight,
  getNightEnd,
  getNightStart,
  MINUTE_MS,
  toNightInstant,
} from "./dubaiTime";

const MAX_DAYS_AHEAD = 30;
const TIME_COLUMN_COUNT = 4;

const SLOT_INTERVAL_MS = 30 * MINUTE_MS;
// Three rows, whose last cell is "Other".
const MAX_SLOT_COUNT = 3 * TIME_COLUMN_COUNT - 1;
const FIRST_EVENING_TIME = "19:00";
// The venue cannot answer once the time has passed, so the preselected time leaves it this long.
const MIN_DEFAULT_LEAD_MS = 15 * MINUTE_MS;

function getLastBookableDate(now) {
  return addDays(getDubaiDate(now), MAX_DAYS_AHEAD);
}

/** Returns the current night and every later night that starts within MAX_DAYS_AHEAD days. */
export function listBookableNights(now) {
  const lastDate = getLastBookableDate(now);
  const nights = [];
  for (let night = getNight(now); night <= lastDate; night = addDays(night, 1)) nights.push(night);
  return nights;
}

/** Returns why instant cannot be booked, for the user, or null when it can. */
export function getBookingTimeError(instant, now) {
  if (instant <= now) return "That time has passed. Pick a later one.";
  if (getDubaiDate(instant) > getLastBookableDate(now)) {
    return `You can book up to ${MAX_DAYS_AHEAD} days ahead.`;
  }
  return null;
}

/** True when event overlaps night. A booking names its event only then. */
export function isEventOnNight(event, night) {
  return (
    Boolean(event) &&
    Date.parse(event.startsAt) < getNightEnd(night) &&
    Date.parse(event.endsAt) > getNightStart(night)
  );
}

/** Returns the event of venueEvents that repeats event on night, otherwise event itself. */
export function selectEventForNight({ event, venueEvents, night }) {
  if (!event || isEventOnNight(event, night)) return event;
  const isRepetition = (other) => other.title === event.title && isEventOnNight(other, night);
  return venueEvents.find(isRepetition) ?? event;
}

function listSlots(start, end) {
  const slotCount = Math.max(0, Math.ceil((end - start) / SLOT_INTERVAL_MS));
  return Array.from({ length: slotCount }, (_, index) => start + index * SLOT_INTERVAL_MS);
}

function listNightSlots({ event, night, now }) {
  if (isEventOnNight(event, night)) {
    const eventSlots = listSlots(
      Math.max(Date.parse(event.startsAt), getNightStart(night)),
      Math.min(Date.parse(event.endsAt), getNightEnd(night)),
    );
    if (eventSlots.at(-1) > now) return eventSlots;
  }
  return listSlots(toNightInstant(night, FIRST_EVENING_TIME), getNightEnd(night));
}

/**
 * Returns [{ time, isAvailable }] for night: the event's hours, else the evening's. The latest
 * passed times are included only to complete a row.
 */
export function listSuggestedTimes({ event, night, now }) {
  const slots = listNightSlots({ event, night, now });
  const passedCount = slots.filter((slot) => slot <= now).length;
  const remainingCount = Math.min(slots.length - passedCount, MAX_SLOT_COUNT);
  const emptyCellCount = TIME_COLUMN_COUNT - 1 - (remainingCount % TIME_COLUMN_COUNT);
  return slots
    .slice(Math.max(0, passedCount - emptyCellCount), passedCount + remainingCount)
    .map((slot) => ({ time: formatTime(slot), isAvailable: !getBookingTimeError(slot, now) }));
}

/** Returns the time to preselect on night, or null when no suggested time is available. */
export function getDefaultTime({ event, night, now }) {
  const times = listSuggestedTimes({ event, night, now })
    .filter(({ isAvailable }) => isAvailable)
    .map(({ time }) => time);
  const hasLeadTime = (time) => toNightInstant(night, time) >= now + MIN_DEFAULT_LEAD_MS;
  return times.find(hasLeadTime) ?? times[0] ?? null;
}

/** Returns the event's night when it can be booked, else the first night with an available time. */
export function getDefaultNight({ event, now }) {
  const nights = listBookableNights(now);
  const eventNights = nights.filter((night) => isEventOnNight(event, night));
  return [...eventNights, ...nights].find((night) => getDefaultTime({ event, night, now }));
}

/** Returns time when it can be booked on night, else that night's default time if it has one. */
export function selectTimeForNight({ time, event, night, now }) {
  if (!getBookingTimeError(toNightInstant(night, time), now)) return time;
  return getDefaultTime({ event, night, now }) ?? time;
}
