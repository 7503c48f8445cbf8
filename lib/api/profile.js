import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ProfileResponse"]>} */
export async function fetchProfile() {
  const response = await httpClient.get("/me");
  return response.data;
}

/**
 * @param {Schemas["ProfileUpdateRequest"]} changes
 * @returns {Promise<Schemas["ProfileResponse"]>}
 */
export async function updateProfile(changes) {
  const response = await httpClient.patch("/me", changes);
  return response.data;
}

export async function deleteProfile() {
  await httpClient.delete("/me");
}
