import { buildBooking } from "../../dev/testing/bookings";
import { formatBookingNight, formatElapsedTime } from "./bookingLabels";
import { listProgressSteps } from "./bookingStatus";

const now = Date.parse("2027-01-15T21:40:00+04:00");
const confirmedAt = "2027-01-15T21:34:00+04:00";

test.each([
  [{}, "requested:done confirmed:pending arrived:pending"],
  [{ startsAt: "2027-01-15T21:40:00+04:00" }, "requested:done no_reply:stopped"],
  [{ status: "confirmed" }, "requested:done confirmed:done arrived:pending"],
  [{ status: "declined" }, "requested:done declined:stopped"],
  [{ status: "cancelled" }, "requested:done cancelled:stopped"],
  [{ status: "cancelled", confirmedAt }, "requested:done confirmed:done cancelled:stopped"],
  [{ status: "no_show", confirmedAt }, "requested:done confirmed:done no_show:stopped"],
  [{ status: "arrived", confirmedAt }, "requested:done confirmed:done arrived:done"],
])("lists the progress steps of %j", (overrides, expected) => {
  const steps = listProgressSteps(buildBooking(overrides), now);

  expect(steps.map(({ status, state }) => `${status}:${state}`).join(" ")).toBe(expected);
});

test.each([
  ["2027-01-15", "2027-01-15", "13:00", "Today"],
  ["2027-01-15", "2027-01-16", "00:30", "Tonight"],
  ["2027-01-16", "2027-01-16", "13:00", "Tomorrow"],
  ["2027-01-16", "2027-01-17", "00:30", "Sat 16 Jan night"],
])("labels night %s, date %s, time %s as %s", (night, date, time, expected) => {
  expect(formatBookingNight({ night, date, time }, now)).toBe(expected);
});

test.each([
  ["2027-01-15T21:40:20+04:00", "just now"],
  ["2027-01-15T21:28:00+04:00", "12 min ago"],
  ["2027-01-15T18:00:00+04:00", "3 h ago"],
  ["2027-01-14T20:00:00+04:00", "1 day ago"],
])("formats the time since %s as %s", (instant, expected) => {
  expect(formatElapsedTime(instant, now)).toBe(expected);
});
