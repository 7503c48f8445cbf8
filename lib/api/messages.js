import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["MessageResponse"]} Message */

/**
 * @param {string} bookingId
 * @param {string} [cursor]
 * @returns {Promise<{ items: Message[], nextCursor: string | null }>} newest first
 */
export async function fetchMessages(bookingId, cursor) {
  const response = await httpClient.get(`/bookings/${bookingId}/messages`, { params: { cursor } });
  return response.data;
}

/**
 * @param {string} bookingId
 * @param {Schemas["MessageCreate"]} message
 * @returns {Promise<Message>}
 */
export async function sendMessage(bookingId, message) {
  const response = await httpClient.post(`/bookings/${bookingId}/messages`, message);
  return response.data;
}

/**
 * @param {string} bookingId
 * @param {Schemas["ReadMark"]} mark
 */
export async function markMessagesRead(bookingId, mark) {
  await httpClient.post(`/bookings/${bookingId}/messages/read`, mark);
}

/**
 * @param {string} bookingId
 * @param {Schemas["ChatReportCreate"]} report
 */
export async function reportChat(bookingId, report) {
  await httpClient.post(`/bookings/${bookingId}/reports`, report);
}
