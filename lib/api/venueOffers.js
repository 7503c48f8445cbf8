import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["ManagedOfferResponse"]} ManagedOffer */

/** @returns {Promise<{ items: ManagedOffer[], nextCursor: string | null }>} */
export async function fetchVenueOffers(venueId, cursor) {
  const response = await httpClient.get(`/venues/${venueId}/offers`, { params: { cursor } });
  return response.data;
}

/** @returns {Promise<ManagedOffer>} */
export async function fetchVenueOffer(venueId, offerId) {
  const response = await httpClient.get(`/venues/${venueId}/offers/${offerId}`);
  return response.data;
}

/**
 * @param {string} venueId
 * @param {Schemas["OfferCreate"]} body
 * @returns {Promise<ManagedOffer>}
 */
export async function createOffer(venueId, body) {
  const response = await httpClient.post(`/venues/${venueId}/offers`, body);
  return response.data;
}

/**
 * @param {{ offerId: string, changes: Schemas["OfferUpdate"] }} request
 * @returns {Promise<ManagedOffer>}
 */
export async function updateOffer({ offerId, changes }) {
  const response = await httpClient.patch(`/offers/${offerId}`, changes);
  return response.data;
}

export async function deleteOffer(offerId) {
  await httpClient.delete(`/offers/${offerId}`);
}
