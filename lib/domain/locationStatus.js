import { computeDistanceMeters } from "./distance";
import { DUBAI_CENTER, isInDubai } from "./mapBounds";

/**
 * @typedef {object} LocationAccess
 * @property {"undetermined" | "granted" | "denied" | "blocked"} permission "blocked" means that the
 *   system no longer shows its prompt.
 * @property {boolean} areServicesEnabled
 * @property {boolean} isApproximate
 *
 * @typedef {"checking" | "undetermined" | "denied" | "blocked" | "servicesOff" | "locating" |
 *   "unavailable" | "farAway" | "approximate" | "precise"} LocationStatus
 */

// Includes Sharjah and Ajman, whose residents go out in Dubai, and excludes Abu Dhabi.
const NEARBY_RADIUS_METERS = 60_000;

/**
 * @param {object} state
 * @param {LocationAccess | null} state.access Null until the system has answered.
 * @param {import("./distance").Coordinate | null} state.position
 * @param {boolean} state.hasFailed Whether reading the location failed or timed out.
 * @returns {LocationStatus}
 */
export function getLocationStatus({ access, position, hasFailed }) {
  if (!access) return hasFailed ? "unavailable" : "checking";
  // iOS reports the permission as denied while services are off, so services are checked first.
  if (!access.areServicesEnabled) return "servicesOff";
  if (access.permission !== "granted") return access.permission;
  if (!position) return hasFailed ? "unavailable" : "locating";
  const isNearby =
    isInDubai(position) || computeDistanceMeters(position, DUBAI_CENTER) <= NEARBY_RADIUS_METERS;
  if (!isNearby) return "farAway";
  return access.isApproximate ? "approximate" : "precise";
}
