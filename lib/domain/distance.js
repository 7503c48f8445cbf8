/** @typedef {{ lat: number, lng: number }} Coordinate */

const EARTH_RADIUS_METERS = 6371008.8;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/**
 * Returns the great-circle distance by the haversine formula.
 * @param {Coordinate} from
 * @param {Coordinate} to
 */
export function computeDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * Returns "350 m", "4.0 km" or "23 km". An approximate position is accurate to a few kilometres,
 * so `isApproximate` returns whole kilometres: "About 4 km".
 */
export function formatDistance(meters, { isApproximate = false } = {}) {
  if (isApproximate) return `About ${Math.max(1, Math.round(meters / 1000))} km`;
  if (meters < 975) return `${Math.max(50, Math.round(meters / 50) * 50)} m`;
  if (meters < 9950) return `${(meters / 1000).toFixed(1)} km`;
  return `${Math.round(meters / 1000)} km`;
}
