import fc from "fast-check";

import {
  formatCountdown,
  formatNight,
  formatNightAndTime,
  formatRecentTime,
  formatTime,
  getNight,
  getNightEnd,
  getNightStart,
  getTimeZoneLabel,
  toNightInstant,
} from "./dubaiTime";

const FRIDAY_EVENING = "2027-01-15T21:40:00+04:00";
const minuteArbitrary = fc.integer({ min: 28e6, max: 40e6 }).map((minute) => minute * 60_000);

afterEach(() => jest.restoreAllMocks());

test.each([
  ["2027-01-16T05:59:59+04:00", "2027-01-15"],
  ["2027-01-16T06:00:00+04:00", "2027-01-16"],
])("%s belongs to the night of %s", (instant, expectedNight) => {
  expect(getNight(instant)).toBe(expectedNight);
});

test("every instant lies within the bounds of its night", () => {
  fc.assert(
    fc.property(minuteArbitrary, (instant) => {
      const night = getNight(instant);
      return getNightStart(night) <= instant && instant < getNightEnd(night);
    }),
  );
});

test("a night and a time identify the instant they were read from", () => {
  fc.assert(
    fc.property(minuteArbitrary, (instant) => {
      expect(toNightInstant(getNight(instant), formatTime(instant))).toBe(instant);
    }),
  );
});

test.each([
  ["2027-01-15T22:30:00+04:00", "Tonight, 22:30"],
  ["2027-01-15T13:00:00+04:00", "Today, 13:00"],
  ["2027-01-16T13:00:00+04:00", "Sat 16 Jan, 13:00"],
  ["2027-01-15T21:00:00Z", "Fri night, Sat 01:00"],
  ["2027-01-23T01:00:00+04:00", "Fri 22 Jan night, Sat 01:00"],
])("formats %s as %s on Friday evening", (instant, expectedText) => {
  expect(formatNightAndTime(instant, FRIDAY_EVENING)).toBe(expectedText);
});

test("Friday's night is still tonight at 01:00 on Saturday", () => {
  expect(formatNight("2027-01-15", "2027-01-16T01:00:00+04:00")).toBe("Tonight");
});

test("at 01:00 on Saturday, Saturday's night is named by its date", () => {
  expect(formatNight("2027-01-16", "2027-01-16T01:00:00+04:00")).toBe("Sat 16 Jan");
});

test("a time on an earlier date includes that date", () => {
  expect(formatRecentTime("2027-01-14T21:12:00+04:00", FRIDAY_EVENING)).toBe("Thu 14 Jan, 21:12");
});

test("a countdown pads its seconds", () => {
  expect(formatCountdown(245)).toBe("4:05");
});

test.each([
  [0, "Dubai time"],
  [-240, null],
])("a device with timezone offset %i gets the label %s", (offsetMinutes, expectedLabel) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offsetMinutes);

  expect(getTimeZoneLabel(FRIDAY_EVENING)).toBe(expectedLabel);
});
