import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["ManagedEventResponse"]} ManagedEvent */
/** @typedef {Schemas["SeriesScope"]} SeriesScope */

/**
 * @param {string} venueId
 * @param {{ view: Schemas["EventView"], cursor?: string }} params
 * @returns {Promise<{ items: ManagedEvent[], nextCursor: string | null }>}
 */
export async function fetchVenueEvents(venueId, params) {
  const response = await httpClient.get(`/venues/${venueId}/events`, { params });
  return response.data;
}

/** @returns {Promise<ManagedEvent>} */
export async function fetchVenueEvent(venueId, eventId) {
  const response = await httpClient.get(`/venues/${venueId}/events/${eventId}`);
  return response.data;
}

/**
 * @param {string} venueId
 * @param {Schemas["EventCreate"]} body
 * @returns {Promise<ManagedEvent>}
 */
export async function createEvent(venueId, body) {
  const response = await httpClient.post(`/venues/${venueId}/events`, body);
  return response.data;
}

/**
 * @param {{ eventId: string, changes: Schemas["EventUpdate"], scope: SeriesScope }} request
 * @returns {Promise<ManagedEvent>}
 */
export async function updateEvent({ eventId, changes, scope }) {
  const response = await httpClient.patch(`/events/${eventId}`, changes, { params: { scope } });
  return response.data;
}

/**
 * @param {{ eventId: string, scope: SeriesScope }} request
 * @returns {Promise<Schemas["EventDeletionResponse"]>}
 */
export async function deleteEvent({ eventId, scope }) {
  const response = await httpClient.delete(`/events/${eventId}`, { params: { scope } });
  return response.data;
}
