import { buildListing, toJanuaryInstant } from "../../dev/testing/listings";
import { getPosterIndex } from "./covers";
import {
  formatAddress,
  formatEventHours,
  formatEventProgress,
  formatNightTitle,
  formatStartTime,
  formatVenueLine,
  getOfferTitle,
} from "./listings";

const toTime = (dayAndTime) => Date.parse(toJanuaryInstant(dayAndTime));

test("a start after midnight in Dubai reads as Saturday", () => {
  const listing = buildListing({ startsAt: "2027-01-15T20:30Z", endsAt: "2027-01-15T23:00Z" });

  expect(formatStartTime(listing)).toBe("Sat 00:30");
  expect(formatEventHours(listing, toTime("15 21:40"))).toBe("Fri night, Sat 00:30–03:00");
});

test.each([
  ["12 21:00", "Starts in 3 days"],
  ["15 19:00", "Starts in 2 hours"],
  ["15 20:59", "Starts in 1 minute"],
  ["15 20:59:30", "About to start"],
  ["15 21:00", "Just started"],
  ["15 21:40", "Started 40 minutes ago"],
  ["16 01:00", "Ended"],
])("at %s an event from 21:00 to 01:00 reads %s", (now, expected) => {
  expect(formatEventProgress(buildListing(), toTime(now))).toBe(expected);
});

test.each([
  ["15 09:00", "Friday"],
  ["15 21:40", "Friday night"],
  ["16 01:00", "Friday night"],
])("at %s the title is %s", (now, expected) => {
  expect(formatNightTitle(toTime(now))).toBe(expected);
});

test("the offer badge ends with the offer", () => {
  const offerValidTo = toJanuaryInstant("15 23:00");
  const listing = buildListing({ offerTitle: "2 for 1", offerValidTo });

  expect(getOfferTitle(listing, toTime("15 22:59:59"))).toBe("2 for 1");
  expect(getOfferTitle(listing, toTime("15 23:00"))).toBeNull();
});

test.each([
  ["Marasi Drive", "Business Bay", "Marasi Drive, Business Bay"],
  ["Marasi Drive, business bay", "Business Bay", "Marasi Drive, business bay"],
  ["Marasi Drive", "", "Marasi Drive"],
])("address %j in district %j reads %j", (address, district, expected) => {
  expect(formatAddress({ address, district })).toBe(expected);
});

test("a venue without a district has no separator", () => {
  expect(formatVenueLine(buildListing({ district: "" }))).toBe("Copper Heron");
});

test("UUIDs select each of the 16 posters", () => {
  const ids = [..."0123456789abcdef"].map((digit) => `1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4be${digit}`);

  expect(ids.map(getPosterIndex)).toEqual([...Array(16).keys()]);
});
