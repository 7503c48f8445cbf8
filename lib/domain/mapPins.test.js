import fc from "fast-check";

import {
  buildPinCollection,
  findNearestFeature,
  groupListingsIntoPins,
  listCardsByDistance,
} from "./mapPins";

const HOTEL = { lat: 25.2048, lng: 55.2708 };
const MARINA = { lat: 25.08, lng: 55.14 };

const listingsArbitrary = fc.array(fc.record({ row: fc.nat(3), column: fc.nat(3) })).map((cells) =>
  cells.map(({ row, column }, index) => ({
    id: `${index}`,
    lat: 25 + row / 50,
    lng: 55 + column / 50,
  })),
);

test("listings a metre apart share a pin", () => {
  const listings = [HOTEL, { ...HOTEL, lat: HOTEL.lat + 0.00001 }, MARINA];

  expect(groupListingsIntoPins(listings).map((pin) => pin.listings.length)).toEqual([2, 1]);
});

test("every listing has exactly one card", () => {
  fc.assert(
    fc.property(listingsArbitrary, (listings) => {
      const cards = listCardsByDistance(groupListingsIntoPins(listings), MARINA);

      expect(cards.map((card) => card.listing.id).sort()).toEqual(
        listings.map(({ id }) => id).sort(),
      );
    }),
  );
});

test("cards are in ascending order of distance", () => {
  fc.assert(
    fc.property(listingsArbitrary, (listings) => {
      const cards = listCardsByDistance(groupListingsIntoPins(listings), MARINA);
      const distances = cards.map((card) => card.distanceMeters);

      expect(distances).toEqual([...distances].sort((first, second) => first - second));
    }),
  );
});

test("a shared pin is live and shows the kind of its live listing", () => {
  const pins = groupListingsIntoPins([
    { id: "later", kind: "dj", ...HOTEL },
    { id: "running", kind: "brunch", ...HOTEL },
  ]);

  expect(buildPinCollection(pins, new Set(["running"])).features).toEqual([
    {
      type: "Feature",
      geometry: { type: "Point", coordinates: [HOTEL.lng, HOTEL.lat] },
      properties: { pinId: pins[0].id, kind: "brunch", isLive: true, listingCount: 2 },
    },
  ]);
});

test("a press that touches two features chooses the nearer one", () => {
  const { features } = buildPinCollection(groupListingsIntoPins([HOTEL, MARINA]), new Set());

  expect(findNearestFeature(features, { lat: 25.1, lng: 55.15 })).toBe(features[1]);
});
