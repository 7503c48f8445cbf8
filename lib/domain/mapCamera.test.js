import fc from "fast-check";

import {
  computeScreenOffset,
  fitCamera,
  isInViewport,
  isSameCamera,
  STREET_ZOOM,
} from "./mapCamera";

const VIEWPORT = { width: 390, height: 460 };
const CAMERA = { center: { lat: 25.2, lng: 55.27 }, zoom: 12 };

const coordinatesArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: 24.6, max: 25.4, noNaN: true }),
    lng: fc.double({ min: 54.85, max: 56.25, noNaN: true }),
  }),
  { minLength: 1 },
);

test("the world is 512 points wide at zoom 0", () => {
  const camera = { center: { lat: 0, lng: 0 }, zoom: 0 };

  expect(computeScreenOffset({ lat: 0, lng: 180 }, camera)).toEqual({ x: 256, y: 0 });
});

test("a fitted camera shows every coordinate", () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      const camera = fitCamera(coordinates, VIEWPORT);

      expect(coordinates.filter((item) => !isInViewport(item, camera, VIEWPORT))).toEqual([]);
    }),
  );
});

test("a fitted camera keeps every coordinate above bottomInset", () => {
  const bottomInset = 90;
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      const camera = fitCamera(coordinates, VIEWPORT, bottomInset);
      const offsets = coordinates.map((coordinate) => computeScreenOffset(coordinate, camera).y);

      expect(Math.max(...offsets)).toBeLessThan(VIEWPORT.height / 2 - bottomInset);
    }),
  );
});

test("a single coordinate is shown at street zoom", () => {
  expect(fitCamera([CAMERA.center], VIEWPORT).zoom).toBe(STREET_ZOOM);
});

test("an unmeasured viewport still gives a finite camera", () => {
  const { center, zoom } = fitCamera([CAMERA.center, { lat: 25, lng: 55 }], {
    width: 0,
    height: -124,
  });

  expect([center.lat, center.lng, zoom].every(Number.isFinite)).toBe(true);
});

test.each([
  ["rounding", { center: { lat: 25.200001, lng: 55.27 }, zoom: 12.000001 }, true],
  ["a pan", { center: { lat: 25.201, lng: 55.27 }, zoom: 12 }, false],
  ["a zoom", { ...CAMERA, zoom: 12.1 }, false],
])("compares cameras that differ by %s", (difference, camera, expected) => {
  expect(isSameCamera(camera, CAMERA)).toBe(expected);
});
