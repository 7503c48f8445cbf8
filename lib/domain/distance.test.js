import fc from "fast-check";

import { computeDistanceMeters, formatDistance } from "./distance";

const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test("one degree of latitude is 111.2 km", () => {
  expect(computeDistanceMeters({ lat: 25, lng: 55 }, { lat: 26, lng: 55 })).toBeCloseTo(111195, -1);
});

test("one degree of longitude at latitude 60 is half of one at the equator", () => {
  expect(computeDistanceMeters({ lat: 60, lng: 55 }, { lat: 60, lng: 56 })).toBeCloseTo(55597, -1);
});

test("distance is symmetric for any two coordinates", () => {
  fc.assert(
    fc.property(coordinateArbitrary, coordinateArbitrary, (from, to) => {
      expect(computeDistanceMeters(from, to)).toBeCloseTo(computeDistanceMeters(to, from), 0);
    }),
  );
});

test.each([
  [0, "50 m"],
  [337, "350 m"],
  [974, "950 m"],
  [975, "1.0 km"],
  [4020, "4.0 km"],
  [9949, "9.9 km"],
  [9950, "10 km"],
  [23400, "23 km"],
])("formats %d meters as %s", (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [120, "About 1 km"],
  [4400, "About 4 km"],
])("formats %d meters from an approximate position as %s", (meters, expected) => {
  expect(formatDistance(meters, { isApproximate: true })).toBe(expected);
});
