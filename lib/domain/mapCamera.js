/**
 * Web Mercator camera arithmetic. It runs here rather than in the map library, whose iOS and
 * Android implementations apply padding to bounds separately, so that every map frames alike.
 *
 * @typedef {import("./distance").Coordinate} Coordinate
 * @typedef {{ center: Coordinate, zoom: number }} Camera
 * @typedef {{ width: number, height: number }} Viewport The part of the map that no overlay covers.
 */

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 14.5;

const TILE_SIZE = 512;
// Leaves room for half a pin at the sides and for the selected marker above its coordinate.
const FRAME_MARGIN = { x: 36, y: 68 };
const MIN_FRAME_SIZE = 96;

/** Returns the position in a unit square whose origin is the north-west corner of the world. */
function projectCoordinate({ lat, lng }) {
  const y = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: lng / 360 + 0.5, y: 0.5 - y / (2 * Math.PI) };
}

function unprojectPoint({ x, y }) {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** Returns the offset of `coordinate` from the camera's center, in points. */
export function computeScreenOffset(coordinate, camera) {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera.center);
  return { x: (point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize };
}

/**
 * Returns the closest camera, up to STREET_ZOOM, that shows every one of `coordinates`.
 * @param {Coordinate[]} coordinates At least one.
 * @param {Viewport} viewport
 * @param {number} bottomInset Points at the bottom of the viewport that a notice covers.
 * @returns {Camera}
 */
export function fitCamera(coordinates, viewport, bottomInset = 0) {
  const points = coordinates.map(projectCoordinate);
  const fitAxis = (axis, size) => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const frameSize = Math.max(MIN_FRAME_SIZE, size - 2 * FRAME_MARGIN[axis]);
    return { middle: (min + max) / 2, zoom: Math.log2(frameSize / ((max - min) * TILE_SIZE)) };
  };
  const horizontal = fitAxis("x", viewport.width);
  const vertical = fitAxis("y", viewport.height - bottomInset);
  const zoom = Math.max(MIN_ZOOM, Math.min(horizontal.zoom, vertical.zoom, STREET_ZOOM));
  const insetShift = bottomInset / 2 / (TILE_SIZE * 2 ** zoom);
  return {
    center: unprojectPoint({ x: horizontal.middle, y: vertical.middle + insetShift }),
    zoom,
  };
}

export function isInViewport(coordinate, camera, viewport) {
  const { x, y } = computeScreenOffset(coordinate, camera);
  return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
}

/** Compares two cameras, ignoring the rounding of the map library. */
export function isSameCamera(first, second) {
  const { x, y } = computeScreenOffset(first.center, second);
  return Math.hypot(x, y) < 2 && Math.abs(first.zoom - second.zoom) < 0.01;
}
