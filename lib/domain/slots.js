import {
  addDays,
  getDubaiDate,
  getNight,
  getNightEnd,
  toDubaiMoment,
  toInstant,
} from "./dubaiTime";

/** @typedef {"tonight" | "weekend" | "live"} Slot */

/** Listings can be browsed as far ahead as a table can be booked. */
const MAX_NIGHTS_AHEAD = 30;

const ISO_FRIDAY = 5;
const WEEKEND_DAY_COUNT = 3;

export function hasStarted(event, now) {
  return Date.parse(event.startsAt) <= now;
}

export function hasEnded(event, now) {
  return Date.parse(event.endsAt) <= now;
}

export function isLive(event, now) {
  return hasStarted(event, now) && !hasEnded(event, now);
}

/** Returns the half-open range of start times, in epoch milliseconds, that slot covers at now. */
export function getSlotRange(slot, now) {
  if (slot === "live") return { start: -Infinity, end: now + 1 };
  // On screen, Tonight includes running events, so that none disappears when it starts.
  if (slot === "tonight") return { start: -Infinity, end: getNightEnd(getNight(now)) };

  const friday = addDays(getDubaiDate(now), ISO_FRIDAY - toDubaiMoment(now).isoWeekday());
  return {
    start: toInstant(friday, "00:00"),
    end: toInstant(addDays(friday, WEEKEND_DAY_COUNT), "00:00"),
  };
}

/** Returns the listings that belong to slot at now, whenever they were fetched. */
export function filterBySlot(listings, slot, now) {
  const { start, end } = getSlotRange(slot, now);
  return listings.filter((listing) => {
    const startTime = Date.parse(listing.startsAt);
    return start <= startTime && startTime < end && !hasEnded(listing, now);
  });
}

/** An empty kinds array selects every kind. */
export function filterByKinds(listings, kinds) {
  return kinds.length === 0 ? listings : listings.filter(({ kind }) => kinds.includes(kind));
}

export function sortByStartTime(listings) {
  return listings
    .map((listing) => ({ listing, startTime: Date.parse(listing.startsAt) }))
    .sort((first, second) => first.startTime - second.startTime)
    .map(({ listing }) => listing);
}

/** Splits listings, which must be sorted by startsAt, into one group per night. */
export function groupByNight(listings) {
  const groups = [];
  let nightEnd = -Infinity;
  for (const listing of listings) {
    // Time zone conversion is slow, so it runs once per night and not once per listing.
    if (Date.parse(listing.startsAt) >= nightEnd) {
      const night = getNight(listing.startsAt);
      nightEnd = getNightEnd(night);
      groups.push({ night, listings: [] });
    }
    groups.at(-1).listings.push(listing);
  }
  return groups;
}

/** Returns the current night and the MAX_NIGHTS_AHEAD after it. */
export function listBrowsableNights(now) {
  const currentNight = getNight(now);
  return Array.from({ length: MAX_NIGHTS_AHEAD + 1 }, (_, index) => addDays(currentNight, index));
}
