import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import { buildListing, buildPublicOffer, buildPublicVenue } from "../../dev/testing/listings";
import VenueScreen from "./VenueScreen";

async function renderVenue({ events = [], offers = [] } = {}) {
  mockApi.onGet("/venues/venue-1").reply(200, { ...buildPublicVenue(), events, offers });
  await renderWithProviders(<VenueScreen venueId="venue-1" />, { isSignedIn: true });
  await advanceTime(10);
}

test("shows the type, coming nights and offers", async () => {
  await renderVenue({ events: [buildListing()], offers: [buildPublicOffer({ eventId: null })] });

  expect(screen.getByText("Lounge · Business Bay")).toBeVisible();
  expect(screen.getByText("Tonight, 21:00–01:00")).toBeVisible();
  expect(screen.getByRole("button", { name: "Use offer: 25% off food" })).toBeVisible();
});

test("a table can be booked without an event", async () => {
  await renderVenue();
  expect(screen.getByText(/has no nights listed yet/)).toBeVisible();

  fireEvent.press(screen.getByRole("button", { name: "Book a table" }));

  expect(screen).toHavePathnameWithParams("/booking/new?venueId=venue-1");
});
