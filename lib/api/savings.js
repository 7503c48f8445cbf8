import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<{ id: string, secret: string }>} secret is base64, the same on every call. */
export async function fetchOfferSecret(offerId) {
  const response = await httpClient.post(`/offers/${encodeURIComponent(offerId)}/secret`);
  return response.data;
}

/** Returns the guest's confirmed redemptions of the offer in the current night, newest first. */
export async function fetchOfferRedemptions(offerId) {
  const response = await httpClient.get(`/offers/${encodeURIComponent(offerId)}/redemptions`);
  return response.data.items;
}

export async function fetchSavings() {
  const response = await httpClient.get("/me/savings");
  return response.data;
}

/** Returns one page of the guest's confirmed redemptions, newest first. */
export async function fetchRedemptions(cursor) {
  const response = await httpClient.get("/me/redemptions", { params: { cursor } });
  return response.data;
}
