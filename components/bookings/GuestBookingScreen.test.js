import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, emitFrame, mockApi, renderWithProviders } from "../../dev/testing";
import { BOOKED_EVENT, BOOKING_ID, buildBooking, buildPage } from "../../dev/testing/bookings";
import { buildClosedPlan, PLAN_TOKEN } from "../../dev/testing/plans";
import GuestBookingScreen from "./GuestBookingScreen";

const PATH = `/bookings/${BOOKING_ID}`;

async function renderBooking(booking, options) {
  if (booking) mockApi.onGet(PATH).reply(200, booking);
  mockApi.onGet(`${PATH}/messages`).reply(200, buildPage([]));
  await renderWithProviders(<GuestBookingScreen bookingId={BOOKING_ID} />, {
    isSignedIn: true,
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1);
}

test("a status frame updates the progress and the thread", async () => {
  await renderBooking(buildBooking());
  await screen.findByLabelText("Status: Requested");
  mockApi.onGet(PATH).reply(200, buildBooking({ status: "confirmed" }));

  await emitFrame({ type: "booking.status", bookingId: BOOKING_ID, status: "confirmed" });

  expect(await screen.findByLabelText("Status: Confirmed")).toBeOnTheScreen();
  expect(screen.getByText("Copper Heron confirmed your table")).toBeOnTheScreen();
});

test("an unanswered request reads No reply once its time passes", async () => {
  await renderBooking(buildBooking({ startsAt: "2027-01-15T21:41:00+04:00" }));
  await screen.findByLabelText("Status: Requested");

  await advanceTime(60_000);

  expect(screen.getByLabelText("Status: No reply")).toBeOnTheScreen();
});

test("after midnight a step of the same night keeps its time", async () => {
  await renderBooking(buildBooking({ status: "confirmed" }), { now: "2027-01-16T00:20:00+04:00" });

  const progress = await screen.findByLabelText("Status: Confirmed");

  expect(progress).toHaveTextContent(/Requested21:28/);
});

test("cancelling asks first, then closes the chat", async () => {
  mockApi.onPatch(PATH, { status: "cancelled" }).reply(200, buildBooking({ status: "cancelled" }));
  await renderBooking(buildBooking());

  await pressButton("Cancel booking");
  expect(mockApi.history.patch).toHaveLength(0);

  await pressButton("Cancel my table");
  expect(await screen.findByText("This chat is closed.")).toBeOnTheScreen();
});

test("a cancellation that loses a race shows the current status", async () => {
  mockApi.onPatch(PATH).reply(409, { code: "booking_status_conflict", detail: "Declined." });
  await renderBooking(buildBooking());
  await pressButton("Cancel booking");
  mockApi.onGet(PATH).reply(200, buildBooking({ status: "declined" }));

  await pressButton("Cancel my table");

  expect(await screen.findByLabelText("Status: Declined")).toBeOnTheScreen();
});

test.each([
  ["event_cancelled", "Oud After Dark is cancelled"],
  ["event_moved", "Oud After Dark has moved"],
  ["venue_suspended", "Copper Heron isn’t on Sahra right now"],
])("the %s notice cancels in one tap", async (notice, title) => {
  mockApi.onPatch(PATH).reply(200, buildBooking({ status: "cancelled" }));
  await renderBooking(buildBooking({ notice }));
  await screen.findByText(title);

  await pressButton("Cancel booking");

  expect(await screen.findByLabelText("Status: Cancelled")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  mockApi.onGet(PATH).networkErrorOnce();
  await renderBooking(buildBooking());

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "Table for 4, 22:30" })).toBeOnTheScreen();
});

test("another account's booking reads as not found", async () => {
  mockApi.onGet(PATH).reply(404, { code: "booking_not_found", detail: "Not found." });

  await renderBooking();

  expect(await screen.findByRole("heading", { name: "Booking not found" })).toBeOnTheScreen();
});

describe("Book again", () => {
  async function bookAgain() {
    const plan = buildClosedPlan({ booking: { id: BOOKING_ID } });
    mockApi.onGet("/plans").reply(200, buildPage([plan]));
    await renderBooking(buildBooking({ status: "declined" }));
    await advanceTime(100);
    await pressButton("Book again");
  }

  test("keeps the event and the plan", async () => {
    mockApi.onGet("/events/event-1").reply(200, BOOKED_EVENT);

    await bookAgain();

    expect(screen.getSearchParams()).toMatchObject({ eventId: "event-1", planToken: PLAN_TOKEN });
  });

  test("names only the venue after the event was cancelled", async () => {
    mockApi.onGet("/events/event-1").reply(410, { code: "event_cancelled" });

    await bookAgain();

    expect(screen).toHavePathnameWithParams("/booking/new?venueId=venue-1&partySize=4");
  });
});
