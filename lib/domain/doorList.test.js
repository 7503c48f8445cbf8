import { countImminentBookings, filterByGuestName, groupDoorBookings } from "./doorList";

test.each([
  ["zoe", "Zoë Renwick"],
  [" RENWICK  zo", "Zoë Renwick"],
  ["احمد", "أَحمد"],
])("the search %j finds %s", (searchText, guestName) => {
  const bookings = [{ guestName: "Karim Odell" }, { guestName }];

  expect(filterByGuestName(bookings, searchText)).toEqual([{ guestName }]);
});

test("expected bookings sort by instant, so 00:30 follows 23:00", () => {
  const late = { status: "confirmed", startsAt: "2027-01-16T00:30:00+04:00" };
  const early = { status: "confirmed", startsAt: "2027-01-15T23:00:00+04:00" };

  expect(groupDoorBookings([late, early]).expected).toEqual([early, late]);
});

test("every booking due within an hour is imminent", () => {
  const bookings = [...Array(6).fill("2027-01-15T18:00Z"), "2027-01-15T18:01Z"].map((startsAt) => ({
    startsAt,
  }));

  expect(countImminentBookings(bookings, Date.parse("2027-01-15T17:00Z"))).toBe(6);
});
