import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, emitFrame, mockApi, renderWithProviders } from "../../dev/testing";
import { buildBooking, buildPage } from "../../dev/testing/bookings";
import { REFETCH_DELAY_MS } from "../../lib/hooks/frameRefetch";
import VenueBookingList from "./VenueBookingList";

const LIST_PATH = "/venues/venue-1/bookings";
const nadiaRequest = buildBooking({ nearbyGuestCount: 14, note: "Near the band" });
const karimRequest = buildBooking({ id: "booking-2", guestName: "Karim Odell" });

function replyWithBookings(bookings) {
  mockApi.onGet(LIST_PATH).reply(200, buildPage(bookings));
}

async function renderList(bookings, view = "requests") {
  if (bookings) replyWithBookings(bookings);
  await renderWithProviders(<VenueBookingList venueId="venue-1" view={view} />, {
    isSignedIn: true,
  });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(1);
}

const listUpdates = () => mockApi.history.patch.map(({ data }) => JSON.parse(data));

test("a request shows its note, its age and the guests confirmed around that hour", async () => {
  await renderList([nadiaRequest]);

  expect(await screen.findByText("4 guests · asked 12 min ago")).toBeOnTheScreen();
  expect(screen.getByText("“Near the band”")).toBeOnTheScreen();
  expect(screen.getByText("14 guests confirmed around 22:30")).toBeOnTheScreen();
});

test("a new request appears on its frame", async () => {
  await renderList([]);
  await screen.findByText("No requests waiting");
  replyWithBookings([karimRequest]);

  await emitFrame({ type: "booking.status", bookingId: karimRequest.id, status: "requested" });

  expect(await screen.findByText("Karim Odell")).toBeOnTheScreen();
});

test("one tap confirms a request and removes it", async () => {
  mockApi.onPatch().reply(200, buildBooking({ status: "confirmed" }));
  await renderList([nadiaRequest]);
  replyWithBookings([]);

  await pressControl("button", "Confirm Nadia Halabi");

  expect(listUpdates()).toEqual([{ status: "confirmed" }]);
  expect(await screen.findByText("Table confirmed. We’ve told Nadia.")).toBeOnTheScreen();
  expect(await screen.findByText("No requests waiting")).toBeOnTheScreen();
});

test("a confirmed request leaves the list although the refetch fails", async () => {
  mockApi.onPatch().reply(200, buildBooking({ status: "confirmed" }));
  await renderList([nadiaRequest, karimRequest]);
  await screen.findByText("Nadia Halabi");
  mockApi.onGet(LIST_PATH).networkError();

  await pressControl("button", "Confirm Nadia Halabi");
  await advanceTime(1);

  expect(screen.queryByText("Nadia Halabi")).toBeNull();
  expect(screen.getByText("Karim Odell")).toBeOnTheScreen();
});

test.each([
  [100, 0],
  [500, 1],
])("a tap %i ms after a request has moved up sends %i updates", async (delayMs, updateCount) => {
  mockApi.onPatch().reply(200, { ...karimRequest, status: "confirmed" });
  await renderList([nadiaRequest, karimRequest]);
  await screen.findByText("Nadia Halabi");
  await advanceTime(500);
  replyWithBookings([karimRequest]);
  await emitFrame({ type: "booking.status", bookingId: nadiaRequest.id, status: "cancelled" });
  await advanceTime(REFETCH_DELAY_MS + 1);
  await advanceTime(delayMs);

  await pressControl("button", "Confirm Karim Odell");

  expect(listUpdates()).toHaveLength(updateCount);
});

test("a double tap does not confirm the next request", async () => {
  mockApi.onPatch().reply(200, buildBooking({ status: "confirmed" }));
  await renderList([nadiaRequest, karimRequest]);
  await screen.findByText("Nadia Halabi");
  await advanceTime(500);
  replyWithBookings([karimRequest]);

  await pressControl("button", "Confirm Nadia Halabi");
  await advanceTime(100);
  await pressControl("button", "Confirm Karim Odell");

  expect(listUpdates()).toHaveLength(1);
});

test.each([
  [null, null],
  ["Fully booked", "Fully booked"],
])("declines with the reason %s", async (suggestion, declineReason) => {
  mockApi.onPatch().reply(200, buildBooking({ status: "declined" }));
  await renderList([nadiaRequest]);

  await pressControl("button", "Decline Nadia Halabi");
  if (suggestion) await pressControl("radio", suggestion);
  await pressControl("button", "Decline request");

  expect(listUpdates()).toEqual([{ status: "declined", declineReason }]);
});

test("a request that the guest cancelled meanwhile is explained and removed", async () => {
  const detail = "This booking has been cancelled.";
  mockApi.onPatch().reply(409, { code: "booking_status_conflict", detail });
  await renderList([nadiaRequest]);
  replyWithBookings([]);

  await pressControl("button", "Confirm Nadia Halabi");

  expect(await screen.findByText(detail)).toBeOnTheScreen();
  expect(await screen.findByText("No requests waiting")).toBeOnTheScreen();
});

test("a confirmation that failed on the network can be retried", async () => {
  mockApi.onPatch().networkError();
  await renderList([nadiaRequest]);
  await pressControl("button", "Confirm Nadia Halabi");

  await pressControl("button", "Retry");

  expect(listUpdates()).toEqual([{ status: "confirmed" }, { status: "confirmed" }]);
});

test("loads the next page of past bookings", async () => {
  mockApi
    .onGet(LIST_PATH)
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([karimRequest]) : buildPage([nadiaRequest], "next"),
    ]);
  await renderList(null, "past");

  await pressControl("button", "Show more bookings");

  expect(await screen.findByText("Karim Odell")).toBeOnTheScreen();
});

test("a confirmed table shows that its night is cancelled", async () => {
  await renderList([buildBooking({ status: "confirmed", notice: "event_cancelled" })], "confirmed");

  expect(await screen.findByText("Night cancelled")).toBeOnTheScreen();
});
