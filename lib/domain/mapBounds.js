import { normalizeDigits } from "./text";

export const DUBAI_CENTER = { lat: 25.1972, lng: 55.2744 };

/** Dubai Marina and Deira, the two ends of the built-up coast. */
export const CITY_CORNERS = [
  { lat: 25.09, lng: 55.14 },
  { lat: 25.25, lng: 55.32 },
];

// The same limits as the check constraint on the venues table. They include Hatta.
const DUBAI_BOUNDS = { minLat: 24.6, maxLat: 25.4, minLng: 54.85, maxLng: 56.25 };

const COORDINATE_PATTERN = /^\(?\s*(\d+\.\d+)°?\s*N?(?:\s*[,،;]\s*|\s+)(\d+\.\d+)°?\s*E?\s*\)?$/i;

/** @param {import("./distance").Coordinate} coordinate */
export function isInDubai({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = DUBAI_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/** Rounds to 6 decimals, about 10 cm. */
export function roundCoordinate({ lat, lng }) {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function formatCoordinate({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/**
 * Parses decimal degrees as map apps copy them: "25.186, 55.264" or "25.186° N, 55.264° E".
 * @returns {{ coordinate: import("./distance").Coordinate } | { error: string }}
 */
export function parseCoordinate(text) {
  const match = COORDINATE_PATTERN.exec(normalizeDigits(text).replaceAll("٫", ".").trim());
  if (!match) return { error: "Enter the latitude and longitude, like 25.186, 55.264." };
  const coordinate = roundCoordinate({ lat: Number(match[1]), lng: Number(match[2]) });
  if (!isInDubai(coordinate)) {
    return { error: "That spot is outside Dubai. The latitude comes first, like 25.186, 55.264." };
  }
  return { coordinate };
}
