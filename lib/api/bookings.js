import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["BookingResponse"]} Booking */
/** @typedef {{ items: Booking[], nextCursor: string | null }} BookingPage */

/**
 * @param {Schemas["BookingCreate"]} request
 * @returns {Promise<Booking>}
 */
export async function createBooking(request) {
  const response = await httpClient.post("/bookings", request);
  return response.data;
}

/**
 * @param {string} bookingId
 * @param {Schemas["BookingSide"]} side
 * @returns {Promise<Booking>}
 */
export async function fetchBooking(bookingId, side) {
  const response = await httpClient.get(`/bookings/${encodeURIComponent(bookingId)}`, {
    params: { side },
  });
  return response.data;
}

/**
 * @param {string} bookingId
 * @param {Schemas["BookingUpdate"]} update
 * @returns {Promise<Booking>}
 */
export async function updateBooking(bookingId, update) {
  const response = await httpClient.patch(`/bookings/${bookingId}`, update);
  return response.data;
}

/**
 * @param {{ period: Schemas["BookingPeriod"], venueId?: string, night?: string, cursor?: string, limit?: number }} params
 * @returns {Promise<BookingPage>}
 */
export async function fetchBookings(params) {
  const response = await httpClient.get("/bookings", { params });
  return response.data;
}

/**
 * @param {string} venueId
 * @param {{ view: Schemas["VenueBookingView"], cursor?: string }} params
 * @returns {Promise<BookingPage>}
 */
export async function fetchVenueBookings(venueId, params) {
  const response = await httpClient.get(`/venues/${venueId}/bookings`, { params });
  return response.data;
}

/** @returns {Promise<Schemas["RequestCount"][]>} */
export async function fetchRequestCounts() {
  const response = await httpClient.get("/me/booking-request-counts");
  return response.data.items;
}
