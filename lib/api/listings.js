import { sortByStartTime } from "../domain/slots";
import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * Returns a slot's listings. Those of "tonight" include the events that are already running.
 * @param {"tonight" | "weekend"} slot
 * @returns {Promise<Schemas["Listing"][]>}
 */
export async function fetchSlotListings(slot) {
  const params = slot === "tonight" ? { slot, includeLive: true } : { slot };
  const response = await httpClient.get("/events", { params });
  return sortByStartTime(response.data.items);
}

/**
 * @param {string} night "YYYY-MM-DD"
 * @returns {Promise<Schemas["Listing"][]>}
 */
export async function fetchNightListings(night) {
  const response = await httpClient.get("/events", { params: { night } });
  return sortByStartTime(response.data.items);
}

/** @returns {Promise<Schemas["EventDetail"]>} */
export async function fetchEvent(eventId) {
  const response = await httpClient.get(`/events/${encodeURIComponent(eventId)}`);
  return response.data;
}

/** @returns {Promise<Schemas["VenueDetail"]>} */
export async function fetchVenue(venueId) {
  const response = await httpClient.get(`/venues/${encodeURIComponent(venueId)}`);
  return response.data;
}

/** @returns {Promise<Schemas["OfferDetail"]>} */
export async function fetchOffer(offerId) {
  const response = await httpClient.get(`/offers/${encodeURIComponent(offerId)}`);
  return response.data;
}
