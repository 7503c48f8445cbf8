import { computeDistanceMeters } from "./distance";
import { CITY_CORNERS } from "./mapBounds";
import { fitCamera } from "./mapCamera";

/**
 * @typedef {import("./distance").Coordinate} Coordinate
 * @typedef {Coordinate & { id: string, listings: object[] }} Pin
 * @typedef {{ listing: object, pin: Pin, indexInPin: number, distanceMeters: number }} PinCard
 */

const HOME_PIN_COUNT = 5;

/**
 * Groups listings whose coordinates agree to 4 decimals (about 10 m), because separate pins there
 * would overlap at every zoom. Each pin keeps its listings in input order.
 * @returns {Pin[]}
 */
export function groupListingsIntoPins(listings) {
  const pinsById = new Map();
  for (const listing of listings) {
    const { lat, lng } = listing;
    const id = `${lat.toFixed(4)},${lng.toFixed(4)}`;
    if (!pinsById.has(id)) pinsById.set(id, { id, lat, lng, listings: [] });
    pinsById.get(id).listings.push(listing);
  }
  return [...pinsById.values()];
}

/**
 * Returns one card per listing, nearest to `origin` first. The cards of a pin are adjacent.
 * @returns {PinCard[]}
 */
export function listCardsByDistance(pins, origin) {
  return pins
    .map((pin) => ({ pin, distanceMeters: computeDistanceMeters(origin, pin) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .flatMap(({ pin, distanceMeters }) =>
      pin.listings.map((listing, indexInPin) => ({ listing, pin, indexInPin, distanceMeters })),
    );
}

/** Frames `position` and the nearest pins of the sorted `cards`, or the city without a position. */
export function computeHomeCamera({ cards, position, viewport, bottomInset }) {
  if (!position) return fitCamera(CITY_CORNERS, viewport, bottomInset);
  const nearestPins = cards
    .filter((card) => card.indexInPin === 0)
    .slice(0, HOME_PIN_COUNT)
    .map((card) => card.pin);
  const surroundings = nearestPins.length > 0 ? nearestPins : CITY_CORNERS;
  return fitCamera([position, ...surroundings], viewport, bottomInset);
}

function buildPointFeature({ lat, lng }, properties) {
  return { type: "Feature", geometry: { type: "Point", coordinates: [lng, lat] }, properties };
}

/**
 * Builds the GeoJSON of the pin source. A shared pin shows the kind of its first live listing.
 * @param {Pin[]} pins
 * @param {Set<string>} liveListingIds
 */
export function buildPinCollection(pins, liveListingIds) {
  const features = pins.map((pin) => {
    const liveListing = pin.listings.find((listing) => liveListingIds.has(listing.id));
    return buildPointFeature(pin, {
      pinId: pin.id,
      kind: (liveListing ?? pin.listings[0]).kind,
      isLive: liveListing !== undefined,
      listingCount: pin.listings.length,
    });
  });
  return { type: "FeatureCollection", features };
}

/** Builds the GeoJSON of the user source, which is empty when `position` is null. */
export function buildUserCollection(position, isApproximate) {
  const features = position ? [buildPointFeature(position, { isApproximate })] : [];
  return { type: "FeatureCollection", features };
}

export function getFeatureCoordinate(feature) {
  const [lng, lat] = feature.geometry.coordinates;
  return { lat, lng };
}

/** Returns the feature nearest to a press. The touch area of a press can contain several. */
export function findNearestFeature(features, pressCoordinate) {
  const getDistance = (feature) =>
    computeDistanceMeters(pressCoordinate, getFeatureCoordinate(feature));
  return features.reduce((nearest, feature) =>
    getDistance(feature) < getDistance(nearest) ? feature : nearest,
  );
}
