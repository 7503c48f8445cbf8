import { fireEvent, screen } from "expo-router/testing-library";

import { renderWithProviders } from "../../dev/testing";
import { buildBooking } from "../../dev/testing/bookings";
import BookingListItem from "./BookingListItem";

test.each([
  [{ status: "confirmed" }, "Tonight, 22:30 · 4 guests, Confirmed"],
  [{ startsAt: "2027-01-15T21:30:00+04:00" }, "Tonight, 21:30 · 4 guests, No reply"],
  [{ status: "arrived", savedAmount: "120.00" }, "Fri 15 Jan · Arrived, Saved AED 120"],
  [{ status: "cancelled", savedAmount: "120.00" }, "Tonight, 22:30 · 4 guests, Cancelled"],
  [
    { notice: "event_moved", unreadCount: 2 },
    "Tonight, 22:30 · 4 guests, Requested, Night moved, 2 new messages",
  ],
])("describes a booking with %j", async (overrides, expected) => {
  await renderWithProviders(<BookingListItem booking={buildBooking(overrides)} />);

  expect(screen.getByRole("button", { name: `Copper Heron, ${expected}` })).toBeOnTheScreen();
});

test("opens the booking", async () => {
  await renderWithProviders(<BookingListItem booking={buildBooking()} />);

  fireEvent.press(screen.getByRole("button"));

  expect(screen).toHavePathname("/booking/booking-1");
});
