import { fireEvent, screen } from "expo-router/testing-library";

import { CurrentVenueContext } from "../../lib/hooks/venues";
import { mockApi } from "./api";
import { advanceTime, renderWithProviders } from "./render";

export function buildManagedVenue(fields) {
  return {
    id: "heron",
    name: "Copper Heron",
    type: "lounge",
    address: "Level 9, Marasi Drive",
    district: "Business Bay",
    lat: 25.1857,
    lng: 55.2766,
    photos: [],
    status: "active",
    pinUpdatedAt: null,
    ...fields,
  };
}

/** Saturday 16 January, 21:00 to 01:00 in Dubai. */
export function buildManagedEvent(fields) {
  return {
    id: "late-keys",
    venueId: "heron",
    title: "Late Keys",
    kind: "live_music",
    performer: "Tomas Verlinde",
    startsAt: "2027-01-16T17:00:00Z",
    endsAt: "2027-01-16T21:00:00Z",
    description: "Solo piano by the water.",
    status: "published",
    seriesId: null,
    followingCount: 0,
    bookingCount: 0,
    isRemovable: true,
    offers: [],
    ...fields,
  };
}

export function buildManagedOffer(fields) {
  return {
    id: "cocktails",
    venueId: "heron",
    eventId: null,
    kind: "two_for_one",
    title: "2 for 1 cocktails",
    terms: "",
    referencePrice: "65.00",
    setPrice: null,
    percent: null,
    savingAmount: "65.00",
    validFrom: "2027-01-16T17:00:00Z",
    validTo: "2027-01-16T21:00:00Z",
    maxPerGuestPerNight: 1,
    active: true,
    ...fields,
  };
}

export function mockManagedVenues(venues, requestCounts = []) {
  mockApi.onGet("/me/venues").reply(200, { items: venues, nextCursor: null });
  mockApi.onGet("/me/booking-request-counts").reply(200, { items: requestCounts });
}

/** Renders element for a signed-in manager of the default venue. */
export function renderForVenue(element, options) {
  const venue = buildManagedVenue();
  mockManagedVenues([venue]);
  return renderWithProviders(<CurrentVenueContext value={venue}>{element}</CurrentVenueContext>, {
    isSignedIn: true,
    ...options,
  });
}

/** Presses the last match, so a sheet's button wins over the one that opened it. */
export async function pressControl(name, role = "button") {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(200);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export function getSentBody(method, index = 0) {
  return JSON.parse(mockApi.history[method][index].data);
}
