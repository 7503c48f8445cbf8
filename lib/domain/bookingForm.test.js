import { BOOKED_EVENT as event } from "../../dev/testing/bookings";
import { buildBookingRequest, createBookingSchema, parsePartySize } from "./bookingForm";

const schema = createBookingSchema(() => Date.parse("2027-01-15T21:40:00+04:00"));
const values = { night: "2027-01-15", time: "22:30", partySize: 4, note: "" };

test("a table at 00:30 for Friday's event is requested on Saturday's date", () => {
  const request = buildBookingRequest({ ...values, time: "00:30" }, { venueId: "venue-1", event });

  expect(request).toMatchObject({ date: "2027-01-16", time: "00:30", eventId: event.id });
});

test("a table on another night does not name the event", () => {
  const request = buildBookingRequest({ ...values, night: "2027-01-16" }, { event });

  expect(request.eventId).toBeNull();
});

test("a note of 300 emoji is valid", () => {
  expect(schema.safeParse({ ...values, note: "🎂".repeat(300) }).success).toBe(true);
});

test.each([
  ["time", { time: "21:40" }],
  ["time", { night: "2027-02-14", time: "00:00" }],
  ["partySize", { partySize: 21 }],
  ["note", { note: "a".repeat(301) }],
])("reports an invalid %s", (field, changes) => {
  const { error } = schema.safeParse({ ...values, ...changes });

  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});

test.each([
  [undefined, 2],
  ["many", 2],
  ["٧", 7],
  ["0", 1],
  ["50", 20],
])("reads the partySize parameter %s as %i", (parameter, expected) => {
  expect(parsePartySize(parameter)).toBe(expected);
});
