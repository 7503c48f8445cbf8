import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import { BOOKED_EVENT, buildBooking, buildPage } from "../../dev/testing/bookings";
import BookingFormScreen from "./BookingFormScreen";

const VENUE = {
  id: "venue-1",
  name: "Copper Heron",
  address: "Marasi Drive",
  district: "",
  photos: [],
};

async function renderForm(props, existingBookings = []) {
  mockApi.onGet("/events/event-1").reply(200, { ...BOOKED_EVENT, venue: VENUE, offers: [] });
  mockApi.onGet("/bookings").reply(() => [200, buildPage(existingBookings)]);
  await renderWithProviders(<BookingFormScreen venueId="venue-1" eventId="event-1" {...props} />, {
    isSignedIn: true,
  });
  await screen.findByRole("heading", { name: "Copper Heron" });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(1);
}

const submitForm = () => pressControl("button", /^Request a table for/);
const listRequests = () =>
  mockApi.history.post.filter(({ url }) => url === "/bookings").map(({ data }) => JSON.parse(data));

async function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), text);
  await advanceTime();
}

test("sends the selected values and opens the booking", async () => {
  mockApi.onPost("/bookings").reply(201, buildBooking());
  await renderForm({ partySize: "3" });

  await pressControl("radio", "00:30");
  await pressControl("button", "Increase Party size");
  await typeNote(" Near the band ");
  await pressControl("button", "Request a table for 4 at 00:30");

  expect(listRequests()).toEqual([
    {
      id: expect.any(String),
      venueId: "venue-1",
      eventId: "event-1",
      date: "2027-01-16",
      time: "00:30",
      partySize: 4,
      note: "Near the band",
    },
  ]);
  expect(screen).toHavePathname("/booking/booking-1");
});

test("another night names the event's repetition on that night", async () => {
  const saturdayEvent = {
    ...BOOKED_EVENT,
    id: "event-2",
    startsAt: "2027-01-16T21:00:00+04:00",
    endsAt: "2027-01-17T01:00:00+04:00",
  };
  mockApi.onGet("/venues/venue-1").reply(200, { ...VENUE, events: [saturdayEvent], offers: [] });
  await renderForm();

  await pressControl("radio", "Saturday 16 January");
  await submitForm();

  expect(listRequests()[0]).toMatchObject({ eventId: "event-2", date: "2027-01-16" });
});

test("the event's hours are a text of their own, apart from its title", async () => {
  await renderForm();

  expect(screen.getByText("21:00–01:00")).toBeOnTheScreen();
});

test("Other accepts a time outside the event's hours", async () => {
  await renderForm();

  await pressControl("radio", "Other");
  fireEvent.changeText(await screen.findByLabelText("Time"), "02:15");
  await pressControl("button", "Done");

  expect(screen.getByRole("button", { name: "Request a table for 2 at 02:15" })).toBeOnTheScreen();
});

test("a time that passed while the form was open is not sent", async () => {
  await renderForm();
  await advanceTime(21 * 60_000);

  await submitForm();

  expect(screen.getByText("That time has passed. Pick a later one.")).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

test("a retry after a network failure sends the same id and the same note", async () => {
  mockApi.onPost("/bookings").networkErrorOnce();
  mockApi.onPost("/bookings").reply(201, buildBooking());
  await renderForm();
  await typeNote("Near the band");
  await submitForm();

  await pressControl("button", "Retry");

  const [firstRequest, secondRequest] = listRequests();
  expect(secondRequest).toEqual({ ...firstRequest, note: "Near the band" });
});

test("a retry after a lost response does not ask about its own booking", async () => {
  const storedBookings = [];
  mockApi.onPost("/bookings").networkErrorOnce();
  mockApi.onPost("/bookings").reply(201, buildBooking());
  await renderForm({}, storedBookings);
  await submitForm();
  storedBookings.push(buildBooking({ id: listRequests()[0].id }));

  await pressControl("button", "Retry");

  expect(screen).toHavePathname("/booking/booking-1");
});

test("a second request for the night is sent only after confirmation", async () => {
  mockApi.onPost("/bookings").reply(201, buildBooking({ id: "booking-2" }));
  await renderForm({}, [buildBooking({ status: "confirmed" })]);

  await submitForm();
  expect(await screen.findByText(/already have a confirmed table for 4/)).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);

  await pressControl("button", "Request another table");
  expect(screen).toHavePathname("/booking/booking-2");
});

test("a refusal shows its reason without a retry", async () => {
  const detail = "The venue has cancelled this night.";
  mockApi.onPost("/bookings").reply(409, { code: "event_cancelled", detail, fields: {} });
  await renderForm();

  await submitForm();

  expect(await screen.findByText(detail)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

test("a booking made from a plan is linked to it", async () => {
  mockApi.onPost("/bookings").reply(201, buildBooking());
  mockApi.onPut("/plans/share-token/booking").reply(200, { shareToken: "share-token" });
  await renderForm({ planToken: "share-token" });

  await submitForm();

  expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ bookingId: "booking-1" });
});

test("a plan can take the booking that the guest already has that night", async () => {
  mockApi.onPut("/plans/share-token/booking").reply(200, { shareToken: "share-token" });
  await renderForm({ planToken: "share-token" }, [buildBooking({ id: "booking-7" })]);
  await submitForm();

  await pressControl("button", "Use that booking for the plan");

  expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ bookingId: "booking-7" });
  expect(listRequests()).toEqual([]);
});
