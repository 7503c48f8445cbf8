import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, renderWithProviders, TEST_API_URL } from "../../dev/testing";
import {
  buildEventDetail,
  buildListing,
  buildPublicVenue,
  toJanuaryInstant,
} from "../../dev/testing/listings";
import { queryClient } from "../../lib/hooks/queryClient";
import { enterVenueMode } from "../../lib/session/venueMode";
import EventScreen from "./EventScreen";
import { POSTERS } from "./posters";

const OFFER_SECRET = { id: "secret-1", secret: "c2VjcmV0" };

async function renderEvent(overrides, options) {
  mockApi.onGet("/events/event-5").reply(200, buildEventDetail(overrides));
  mockApi.onPost("/offers/offer-1/secret").reply(200, OFFER_SECRET);
  const result = await renderWithProviders(<EventScreen eventId="event-5" />, options);
  await advanceTime(10);
  return result;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

const getCoverImages = () => screen.getAllByTestId("cover-image", { includeHiddenElements: true });

test("shows the performer, hours, address and offers", async () => {
  await renderEvent();

  expect(screen.getByText("Layal Qasrani Trio · Live music")).toBeVisible();
  expect(screen.getByText("Tonight, 21:00–01:00")).toBeVisible();
  expect(screen.getByText("Level 9, Marasi Drive, Business Bay")).toBeVisible();
  expect(screen.getByText("Save AED 50 · until 01:00")).toBeVisible();
});

test.each([
  ["Book a table", "/booking/new?venueId=venue-1&eventId=event-5"],
  ["Use offer: 25% off food", "/offer/offer-1?eventId=event-5"],
  ["More at Copper Heron", "/venues/venue-1"],
])("signed in, %s opens %s", async (label, expectedHref) => {
  await renderEvent({}, { isSignedIn: true });

  await pressButton(new RegExp(`^${label}`));

  expect(screen).toHavePathnameWithParams(expectedHref);
});

test.each(["Book a table", "Use offer: 25% off food", "Add to a plan"])(
  "signed out, %s opens sign-in",
  async (label) => {
    await renderEvent();

    await pressButton(label);

    expect(screen).toHavePathname("/sign-in");
  },
);

test("opening the event stores a signed-in guest's offer secret", async () => {
  const { adapters } = await renderEvent({}, { isSignedIn: true });

  expect([...adapters.secureStore.items.values()]).toContain(JSON.stringify(OFFER_SECRET));
});

test("no secret is requested for a signed-out guest", async () => {
  await renderEvent();

  expect(mockApi.history.post).toEqual([]);
});

test("an ended event cannot be booked", async () => {
  await renderEvent({}, { now: toJanuaryInstant("16 01:00") });

  expect(screen.getByText("This night has ended.")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Book a table" })).toBeNull();
});

test("a cancelled event shows the server's reason", async () => {
  const detail = "This night has been cancelled.";
  mockApi.onGet("/events/event-5").reply(404, { code: "event_cancelled", detail, fields: {} });

  await renderWithProviders(<EventScreen eventId="event-5" />);

  expect(await screen.findByRole("heading", { name: detail })).toBeVisible();
});

test("offline, an event that was never opened shows what its listing holds", async () => {
  queryClient.setQueryData(["listings", "slot", "tonight"], [buildListing()]);
  mockApi.onGet("/events/event-5").networkError();

  await renderWithProviders(<EventScreen eventId="event-5" />);

  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
  expect(screen.getByText("Tonight, 21:00–01:00")).toBeVisible();
});

test("photos page sideways", async () => {
  await renderEvent({ venue: buildPublicVenue({ photos: ["/photos/1", "/photos/2"] }) });
  const pager = screen.getByTestId("photo-pager");
  fireEvent(pager, "layout", { nativeEvent: { layout: { width: 390, height: 366 } } });

  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 390, y: 0 } } });

  expect(screen.getByText("2 of 2")).toBeVisible();
  expect(getCoverImages()[1]).toHaveProp("source", [{ uri: `${TEST_API_URL}/photos/2` }]);
});

test("the poster replaces a photo that fails to load", async () => {
  await renderEvent({ venue: buildPublicVenue({ photos: ["/photos/1"] }) });

  fireEvent(getCoverImages()[0], "error", { nativeEvent: { error: "404" } });

  expect(getCoverImages()[0]).toHaveProp("source", [POSTERS.live_music[5]]);
});

test("in venue mode, which has no Map tab, the address is not a link", async () => {
  enterVenueMode();
  await renderEvent();

  expect(screen.getByText("Level 9, Marasi Drive, Business Bay")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Show on the map/ })).toBeNull();
});
