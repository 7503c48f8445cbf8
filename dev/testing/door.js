import { saveDoorState } from "../../lib/session/door";
import { createSecureStoreFake } from "../fakes/secureStore";
import { mockApi } from "./api";

export const DOOR_TOKEN = "door_token";
export const SECRET_ID = "3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b";
export const QR_TEXT = `SAHRA:${SECRET_ID}:K7M2QX`;
export const PAIRING = {
  deviceId: "device-1",
  deviceToken: "device_token",
  venueId: "venue-1",
  venueName: "Copper Heron",
};

/** Pairs the phone, by default with door mode on. Returns the secure store that holds the state. */
export async function pairPhone(state) {
  const secureStore = createSecureStoreFake();
  await saveDoorState(secureStore, { pairing: PAIRING, doorToken: DOOR_TOKEN, ...state });
  return secureStore;
}

export function buildDoorBooking(fields) {
  return {
    id: "booking-1",
    guestName: "Karim Odell",
    startsAt: "2027-01-15T18:00:00Z",
    partySize: 5,
    status: "confirmed",
    arrivedAt: null,
    ...fields,
  };
}

export function buildRedemptionResult(fields) {
  return {
    status: "confirmed",
    reason: null,
    offerTitle: "25% off food",
    offerTerms: "Food only, dine-in.",
    guestName: "Nadia H.",
    previouslyRedeemedAt: null,
    ...fields,
  };
}

/** Answers every item of a sync with buildRedemptionResult(fields). */
export function mockRedemptionSync(fields) {
  mockApi.onPost("/redemptions/sync").reply(({ data }) => {
    const items = JSON.parse(data).items.map(({ id }) => buildRedemptionResult({ id, ...fields }));
    return [200, { items }];
  });
}

/** Returns the parsed bodies of the POST requests sent to url. */
export function listPostedBodies(url) {
  const requests = mockApi.history.post.filter((request) => request.url === url);
  return requests.map((request) => JSON.parse(request.data));
}
