import fc from "fast-check";

import { BOOKED_EVENT as event } from "../../dev/testing/bookings";
import {
  getBookingTimeError,
  getDefaultNight,
  getDefaultTime,
  listBookableNights,
  listSuggestedTimes,
  selectTimeForNight,
} from "./bookingTimes";
import { DAY_MS, MINUTE_MS, toNightInstant } from "./dubaiTime";

const night = "2027-01-15";
const parseDubaiTime = (text) => Date.parse(`${text}:00+04:00`);
const now = parseDubaiTime("2027-01-15T21:31");

const listAvailableTimes = (options) =>
  listSuggestedTimes(options)
    .filter(({ isAvailable }) => isAvailable)
    .map(({ time }) => time);

test("suggests the event's half hours, with one passed time to complete the row", () => {
  const suggestions = listSuggestedTimes({ event, night, now });

  expect(suggestions.map(({ time }) => time).join(" ")).toBe(
    "21:30 22:00 22:30 23:00 23:30 00:00 00:30",
  );
  expect(suggestions.filter(({ isAvailable }) => !isAvailable)).toHaveLength(1);
});

test("suggests evening times on a night without the event", () => {
  const times = listAvailableTimes({ event, night: "2027-01-16", now });

  expect([times[0], times.at(-1)]).toEqual(["19:00", "00:00"]);
});

test("suggests later times once the event's last half hour has begun", () => {
  const lateNow = parseDubaiTime("2027-01-16T00:40");

  expect(listAvailableTimes({ event, night, now: lateNow })[0]).toBe("01:00");
});

test("after midnight the first bookable night is the one in progress", () => {
  const nights = listBookableNights(parseDubaiTime("2027-01-16T01:00"));

  expect([nights[0], nights.at(-1)]).toEqual(["2027-01-15", "2027-02-15"]);
});

test("the last night cannot be booked past midnight", () => {
  expect(listAvailableTimes({ night: "2027-02-14", now }).at(-1)).toBe("23:30");
});

test("the default time leaves the venue 15 minutes to answer", () => {
  expect(getDefaultTime({ event, night, now: parseDubaiTime("2027-01-15T21:50") })).toBe("22:30");
});

test("the default night is the event's", () => {
  expect(getDefaultNight({ event, now: now - 3 * DAY_MS })).toBe(night);
});

test("changing the night keeps the time unless it has passed there", () => {
  expect(selectTimeForNight({ time: "23:15", event, night, now })).toBe("23:15");
  expect(selectTimeForNight({ time: "19:00", event, night, now })).toBe("22:00");
});

test("the default night and time can be booked at any moment", () => {
  const minuteOffsets = fc.integer({ min: -32 * 24 * 60, max: 2 * 24 * 60 });
  const nearOffsets = fc.integer({ min: 0, max: 10 * 60 });

  fc.assert(
    fc.property(
      fc.oneof(minuteOffsets, nearOffsets),
      fc.constantFrom(event, undefined),
      (offset, bookedEvent) => {
        const options = { event: bookedEvent, now: now + offset * MINUTE_MS };
        const defaultNight = getDefaultNight(options);
        const time = getDefaultTime({ ...options, night: defaultNight });

        expect(getBookingTimeError(toNightInstant(defaultNight, time), options.now)).toBeNull();
      },
    ),
  );
});
