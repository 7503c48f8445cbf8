import fc from "fast-check";

import { DAY_MS, formatDayAndTime, formatTime, MINUTE_MS } from "./dubaiTime";
import {
  createDuplicateValues,
  createEventFormSchema,
  createNewEventValues,
  describeWeeklyRepeat,
  formatDuration,
  getEventChanges,
  rescheduleEvent,
  resolveEndsAt,
  toEventFormValues,
} from "./eventForm";

const NOW = Date.parse("2027-01-15T21:40+04:00");
const STARTS_AT = "2027-01-16T21:00+04:00";
const ENDS_AT = "2027-01-17T01:00+04:00";
const EVENT = {
  title: "Late Keys",
  kind: "live_music",
  performer: null,
  startsAt: STARTS_AT,
  endsAt: ENDS_AT,
  description: "",
  offers: [
    { id: "whole-night", validFrom: STARTS_AT, validTo: ENDS_AT },
    { id: "early", validFrom: STARTS_AT, validTo: "2027-01-16T23:00+04:00" },
  ],
};
const VALUES = toEventFormValues(EVENT);

function listOfferEnds({ offers }) {
  return offers.map((offer) => formatDayAndTime(offer.validTo));
}

function listInvalidFields(changes, options = { now: NOW }) {
  const { error } = createEventFormSchema(options).safeParse({ ...VALUES, ...changes });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each([
  ["23:30", "Sat 16 Jan, 23:30"],
  ["00:30", "Sun 17 Jan, 00:30"],
  ["21:00", "Sun 17 Jan, 21:00"],
])("an end time of %s after a start at 21:00 is %s", (endTime, expectedEnd) => {
  expect(formatDayAndTime(resolveEndsAt(STARTS_AT, endTime))).toBe(expectedEnd);
});

test("any end time resolves to that time within 24 hours after the start", () => {
  const instantArbitrary = fc.nat(525_600).map((minuteCount) => NOW + minuteCount * MINUTE_MS);
  fc.assert(
    fc.property(instantArbitrary, instantArbitrary.map(formatTime), (startTime, endTime) => {
      const endsAt = resolveEndsAt(new Date(startTime).toISOString(), endTime);

      expect(formatTime(endsAt)).toBe(endTime);
      expect(Date.parse(endsAt) - startTime).toBeGreaterThan(0);
      expect(Date.parse(endsAt) - startTime).toBeLessThanOrEqual(DAY_MS);
    }),
  );
});

test("a new start keeps the end's time of day and shifts the offers", () => {
  const values = rescheduleEvent(VALUES, { startsAt: "2027-01-22T20:00+04:00" });

  expect(formatDayAndTime(values.endsAt)).toBe("Sat 23 Jan, 01:00");
  expect(listOfferEnds(values)).toEqual(["Sat 23 Jan, 01:00", "Fri 22 Jan, 22:00"]);
});

test("a new end extends only the offer that ended with the event", () => {
  const values = rescheduleEvent(VALUES, { endTime: "03:00" });

  expect(listOfferEnds(values)).toEqual(["Sun 17 Jan, 03:00", "Sat 16 Jan, 23:00"]);
});

test.each([
  ["2027-01-15T18:00+04:00", "Fri 15 Jan, 21:00"],
  ["2027-01-15T21:40+04:00", "Sat 16 Jan, 21:00"],
  ["2027-01-16T02:00+04:00", "Sat 16 Jan, 21:00"],
])("at %s a new event starts on %s", (now, expectedStart) => {
  expect(formatDayAndTime(createNewEventValues(Date.parse(now)).startsAt)).toBe(expectedStart);
});

test.each([
  ["2027-01-15T21:40+04:00", "Sat 23 Jan, 21:00"],
  ["2027-02-06T22:00+04:00", "Sat 13 Feb, 21:00"],
])("at %s a duplicate starts on %s", (now, expectedStart) => {
  const { startsAt } = createDuplicateValues(EVENT, Date.parse(now));

  expect(formatDayAndTime(startsAt)).toBe(expectedStart);
});

test("a duplicate's offers are new", () => {
  expect(createDuplicateValues(EVENT, NOW).offers.map(({ id }) => id)).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  [{ title: "  " }, ["title"]],
  [{ title: "🎷".repeat(80) }, []],
  [{ endsAt: STARTS_AT }, ["endsAt"]],
  [{ endsAt: "2027-01-17T21:01+04:00" }, ["endsAt"]],
  [{ weekCount: 27 }, ["weekCount"]],
])("the schema finds in %j the invalid fields %j", (changes, expectedFields) => {
  expect(listInvalidFields(changes)).toEqual(expectedFields);
});

test("an event in the past is refused unless it was already published so", () => {
  const now = NOW + 7 * DAY_MS;

  expect(listInvalidFields({}, { now })).toEqual(["startsAt"]);
  expect(listInvalidFields({}, { now, storedEndsAt: ENDS_AT })).toEqual([]);
});

test("changes hold only the edited fields", () => {
  expect(getEventChanges(VALUES, { ...VALUES, title: "Keys" })).toEqual({ title: "Keys" });
});

test("a changed start is sent with the end", () => {
  const changes = getEventChanges(VALUES, { ...VALUES, startsAt: "2027-01-16T16:00:00.000Z" });

  expect(Object.keys(changes)).toEqual(["startsAt", "endsAt"]);
});

test.each([
  [ENDS_AT, "4 h"],
  ["2027-01-16T21:45+04:00", "45 min"],
  ["2027-01-17T00:30+04:00", "3 h 30 min"],
])("an event until %s lasts %s", (endsAt, expectedText) => {
  expect(formatDuration({ startsAt: STARTS_AT, endsAt })).toBe(expectedText);
});

test("a weekly start after midnight is named by its night", () => {
  const text = describeWeeklyRepeat({ startsAt: "2027-01-16T00:30+04:00", weekCount: 4 });

  expect(text).toBe("Every Friday until 5 Feb");
});
