import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {string} venueId
 * @param {Schemas["ResultPeriod"]} days
 * @returns {Promise<Schemas["VenueResults"]>}
 */
export async function fetchVenueResults(venueId, days) {
  const response = await httpClient.get(`/venues/${venueId}/results`, { params: { days } });
  return response.data;
}
