import { formatDate } from "./dubaiTime";
import { groupByNight, hasStarted } from "./slots";

/**
 * Rows for a virtualized list. A row is a listing, or has a rowType: "heading" or "liveRail".
 * Every function here expects listings sorted by startsAt.
 */

function buildHeadingRow(title, detail) {
  return { id: `heading:${title}:${detail}`, rowType: "heading", title, detail };
}

function buildTonightRows(listings, now) {
  const firstLaterIndex = listings.findIndex((listing) => !hasStarted(listing, now));
  if (firstLaterIndex === -1) return buildLiveRows(listings);

  const laterRows = [buildHeadingRow("Starting later"), ...listings.slice(firstLaterIndex)];
  if (firstLaterIndex === 0) return laterRows;
  const liveListings = listings.slice(0, firstLaterIndex);
  return [{ id: "liveRail", rowType: "liveRail", listings: liveListings }, ...laterRows];
}

function buildLiveRows(listings) {
  return [buildHeadingRow("Live now", `${listings.length} on now`), ...[...listings].reverse()];
}

function buildWeekendRows(listings) {
  return groupByNight(listings).flatMap((group) => [
    buildHeadingRow(formatDate(group.night, "dddd"), formatDate(group.night, "D MMMM")),
    ...group.listings,
  ]);
}

export function buildSlotRows(listings, slot, now) {
  if (listings.length === 0) return [];
  if (slot === "weekend") return buildWeekendRows(listings);
  return slot === "live" ? buildLiveRows(listings) : buildTonightRows(listings, now);
}
