import fc from "fast-check";

import { buildListing, toJanuaryInstant } from "../../dev/testing/listings";
import { buildCalendarMonths } from "./calendar";
import { DAY_MS, getNight, HOUR_MS } from "./dubaiTime";
import { filterByKinds, filterBySlot, groupByNight, listBrowsableNights } from "./slots";

const toTime = (dayAndTime) => Date.parse(toJanuaryInstant(dayAndTime));
const arbitraryTime = fc.integer({ min: toTime("01 00:00"), max: toTime("31 00:00") });

function buildTimedListing(startTime, hourCount = 5) {
  const startsAt = new Date(startTime).toISOString();
  return buildListing({
    startsAt,
    endsAt: new Date(startTime + hourCount * HOUR_MS).toISOString(),
  });
}

test.each([
  ["live", "15 21:59:59", "15 22:00", false],
  ["live", "15 22:00", "15 22:00", true],
  ["live", "16 00:30", "15 22:00", true],
  ["live", "16 03:00", "15 22:00", false],
  ["tonight", "15 21:40", "15 21:00", true],
  ["tonight", "15 21:40", "15 16:40", false],
  ["tonight", "15 21:40", "16 05:59:59", true],
  ["tonight", "15 21:40", "16 06:00", false],
  ["tonight", "16 01:00", "16 21:00", false],
  ["tonight", "16 07:00", "16 04:00", true],
  ["weekend", "11 00:00", "15 00:00", true],
  ["weekend", "14 23:00", "14 23:59:59", false],
  ["weekend", "13 12:00", "17 23:59:59", true],
  ["weekend", "13 12:00", "18 00:00", false],
  ["weekend", "16 03:00", "15 22:00", false],
  ["weekend", "17 23:59:59", "22 21:00", false],
  ["weekend", "18 00:00", "22 21:00", true],
])("slot %s at %s includes a five-hour event from %s: %s", (slot, now, startsAt, expected) => {
  const listings = [buildTimedListing(toTime(startsAt))];

  expect(filterBySlot(listings, slot, toTime(now))).toEqual(expected ? listings : []);
});

test("every live listing is also in Tonight", () => {
  const arbitraryElapsedMs = fc.integer({ min: 0, max: DAY_MS - 1 });
  fc.assert(
    fc.property(arbitraryTime, arbitraryElapsedMs, (now, elapsedMs) => {
      const listings = [buildTimedListing(now - elapsedMs, 24)];

      expect(filterBySlot(listings, "live", now)).toEqual(listings);
      expect(filterBySlot(listings, "tonight", now)).toEqual(listings);
    }),
  );
});

test.each([
  [[], ["dj", "brunch", "live_music"]],
  [
    ["brunch", "dj"],
    ["dj", "brunch"],
  ],
])("kinds %j select %j", (kinds, expectedKinds) => {
  const listings = ["dj", "brunch", "live_music"].map((kind) => buildListing({ kind }));

  expect(filterByKinds(listings, kinds).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test("grouping puts each listing under its own night, in order", () => {
  fc.assert(
    fc.property(fc.array(arbitraryTime), (startTimes) => {
      const listings = startTimes.sort((a, b) => a - b).map((time) => buildTimedListing(time));

      const groups = groupByNight(listings);

      expect(groups.flatMap((group) => group.listings.map(() => group.night))).toEqual(
        listings.map(({ startsAt }) => getNight(startsAt)),
      );
    }),
  );
});

test("after midnight the browsable nights start with the night in progress", () => {
  const nights = listBrowsableNights(toTime("16 01:00"));

  expect([nights[0], nights.at(-1)]).toEqual(["2027-01-15", "2027-02-14"]);
});

test("the calendar puts dates under their weekdays and splits months", () => {
  expect(buildCalendarMonths(["2027-02-27", "2027-02-28", "2027-03-01"])).toEqual([
    { title: "February", weeks: [[null, null, null, null, null, "2027-02-27", "2027-02-28"]] },
    { title: "March", weeks: [["2027-03-01", null, null, null, null, null, null]] },
  ]);
});
