import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["ManagedVenueResponse"]} ManagedVenue */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<ManagedVenue[]>} */
export async function fetchManagedVenues() {
  const response = await httpClient.get("/me/venues");
  return response.data.items;
}

/**
 * @param {string} venueId
 * @param {Schemas["VenueUpdate"]} changes
 * @returns {Promise<ManagedVenue>}
 */
export async function updateVenue(venueId, changes) {
  const response = await httpClient.patch(`/venues/${venueId}`, changes);
  return response.data;
}

/**
 * @param {string} venueId
 * @param {object} file A FormData part from the imagePicker adapter.
 * @param {(progress: number) => void} onProgress Receives a fraction from 0 to 1.
 * @returns {Promise<string>} The photo's path.
 */
export async function uploadPhoto(venueId, file, onProgress) {
  const body = new FormData();
  body.append("file", file);
  const response = await httpClient.post(`/venues/${venueId}/photos`, body, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data.url;
}

/** @returns {Promise<ManagedVenue>} */
export async function reorderPhotos(venueId, photos) {
  const response = await httpClient.put(`/venues/${venueId}/photo-order`, { photos });
  return response.data;
}

/** @returns {Promise<ManagedVenue>} */
export async function deletePhoto(venueId, photoId) {
  const response = await httpClient.delete(`/venues/${venueId}/photos/${photoId}`);
  return response.data;
}
