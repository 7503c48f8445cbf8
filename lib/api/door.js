import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const REDEMPTION_TIMEOUT_MS = 3000;
export const MAX_SYNC_ITEM_COUNT = 20;

function buildDoorConfig(doorToken) {
  return { headers: { Authorization: `Bearer ${doorToken}` } };
}

/**
 * @param {Schemas["DoorPinUpdate"]} pins
 * @returns {Promise<Schemas["DoorPinResponse"]>}
 */
export async function updateDoorPin(venueId, pins) {
  const response = await httpClient.put(`/venues/${venueId}/door-pin`, pins);
  return response.data;
}

/** @returns {Promise<Schemas["DoorDeviceResponse"][]>} */
export async function fetchDoorDevices(venueId) {
  const response = await httpClient.get(`/venues/${venueId}/door-devices`);
  return response.data.items;
}

/** @returns {Promise<Schemas["PairingResponse"]>} */
export async function pairDoorDevice(venueId, name) {
  const response = await httpClient.post(`/venues/${venueId}/door-devices`, { name });
  return response.data;
}

export async function unpairDoorDevice(venueId, deviceId) {
  await httpClient.delete(`/venues/${venueId}/door-devices/${deviceId}`);
}

/**
 * Returns a door token. The account token sent with the request loses its second factor.
 * @param {Schemas["DoorCredentials"]} credentials
 */
export async function openDoorSession(credentials) {
  const response = await httpClient.post("/door/sessions", credentials);
  return response.data.token;
}

/** @param {Schemas["DoorCredentials"]} credentials */
export async function closeDoorSession(credentials) {
  await httpClient.post("/door/sessions/close", credentials);
}

/** @returns {Promise<Schemas["DoorBooking"][]>} */
export async function fetchDoorBookings(doorToken) {
  const response = await httpClient.get("/door/bookings", buildDoorConfig(doorToken));
  return response.data.items;
}

/** @returns {Promise<Schemas["DoorBooking"]>} */
export async function createArrival(doorToken, { bookingId, arrivedAt }) {
  const config = buildDoorConfig(doorToken);
  const response = await httpClient.post(
    `/door/bookings/${bookingId}/arrival`,
    { arrivedAt },
    config,
  );
  return response.data;
}

/**
 * @param {Schemas["RedemptionAttempt"]} attempt
 * @returns {Promise<Schemas["RedemptionResult"]>}
 */
export async function createRedemption(doorToken, attempt) {
  const config = { ...buildDoorConfig(doorToken), timeout: REDEMPTION_TIMEOUT_MS };
  const response = await httpClient.post("/redemptions", attempt, config);
  return response.data;
}

/**
 * @param {Schemas["QueuedRedemptionAttempt"][]} items At most MAX_SYNC_ITEM_COUNT.
 * @returns {Promise<Schemas["RedemptionResult"][]>}
 */
export async function syncRedemptions(doorToken, items) {
  const response = await httpClient.post(
    "/redemptions/sync",
    { items },
    buildDoorConfig(doorToken),
  );
  return response.data.items;
}
