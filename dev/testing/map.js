import { act, fireEvent, screen } from "expo-router/testing-library";

import MapRoute from "../../app/(tabs)/map";
import { createLocationFake } from "../fakes/location";
import { createMapFake } from "../fakes/map";
import { mockApi } from "./api";
import { advanceTime, renderWithProviders } from "./render";

export const USER_POSITION = { lat: 25.18, lng: 55.26 };
export const MARINA = { lat: 25.08, lng: 55.14 };
/** The scroll distance between two cards on the 390 pt screen of these tests. */
export const PAGE_WIDTH = 344;

/** Builds a listing that starts at 22:00, `kilometersNorth` of USER_POSITION. */
export function buildMapListing(title, kilometersNorth, overrides) {
  return {
    id: title.toLowerCase().replaceAll(" ", "-"),
    title,
    kind: "dj",
    startsAt: "2027-01-15T22:00:00+04:00",
    endsAt: "2027-01-16T02:00:00+04:00",
    venueId: `venue-${kilometersNorth}`,
    venueName: "Ninth Dune",
    district: "Business Bay",
    lat: USER_POSITION.lat + kilometersNorth / 111.195,
    lng: USER_POSITION.lng,
    ...overrides,
  };
}

/**
 * Renders and lays out the Map tab. `location` and `map` are options of the fakes, and `mapAdapter`
 * replaces the map fake. By default the user is at USER_POSITION.
 * Without `listings`, the test mocks GET /events itself.
 */
export async function renderMapScreen({
  listings,
  location,
  map,
  mapAdapter,
  ...renderOptions
} = {}) {
  if (listings) mockApi.onGet("/events").reply(200, { items: listings, nextCursor: null });
  const adapters = {
    map: mapAdapter ?? createMapFake(map),
    location: createLocationFake(location ?? { permission: "granted", position: USER_POSITION }),
  };
  await renderWithProviders(<MapRoute />, { adapters, ...renderOptions });
  fireEvent(screen.getByTestId("map-screen"), "layout", {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await advanceTime(1);
  return adapters;
}

export function getCard(title) {
  return screen.getByRole("button", { name: new RegExp(`^${title},`) });
}

/** Returns the titles of the mounted cards, in order. */
export function listCardTitles() {
  return screen
    .queryAllByRole("button", { name: /, Business Bay,/ })
    .map((card) => (card.props.accessibilityLabel ?? card.props["aria-label"]).split(",")[0]);
}

export function getSelectedListingId(map) {
  return map.props.marker?.element.props.cover.id;
}

export function pressPin(map, { lat, lng }) {
  const feature = map.props.pins.collection.features.find(
    ({ geometry }) => geometry.coordinates[0] === lng && geometry.coordinates[1] === lat,
  );
  act(() => map.props.pins.onPinPress(feature.properties.pinId));
}

export function panMap(map, center, zoom = 14) {
  act(() => map.props.onCameraSettle({ center, zoom }));
}

export function scrollPager(index) {
  fireEvent.scroll(screen.getByTestId("map-pager"), {
    nativeEvent: {
      contentOffset: { x: index * PAGE_WIDTH, y: 0 },
      contentSize: { width: (index + 3) * PAGE_WIDTH, height: 148 },
      layoutMeasurement: { width: 390, height: 148 },
    },
  });
}
