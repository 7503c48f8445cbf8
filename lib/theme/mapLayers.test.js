import { featureFilter, validate } from "@mapbox/mapbox-gl-style-spec";

import { EVENT_KINDS } from "../domain/eventKinds";
import { buildPinLayers, CLUSTER_OPTIONS, PIN_IMAGES, USER_LAYERS } from "./mapLayers";

const PIN = { pinId: "a", kind: "dj", isLive: false, listingCount: 1 };

function listLayerIds(properties, selectedPinId = null) {
  return buildPinLayers({ selectedPinId, isPulseExpanded: false })
    .filter((layer) => featureFilter(layer.filter).filter({ zoom: 12 }, { type: 1, properties }))
    .map((layer) => layer.id);
}

test.each([null, "25.1860,55.2640"])(
  "the layers are valid with selectedPinId=%s",
  (selectedPinId) => {
    const layers = [...USER_LAYERS, ...buildPinLayers({ selectedPinId, isPulseExpanded: true })];
    const source = {
      type: "geojson",
      data: { type: "FeatureCollection", features: [] },
      cluster: true,
      clusterRadius: CLUSTER_OPTIONS.radius,
      clusterMaxZoom: CLUSTER_OPTIONS.maxZoom,
      clusterProperties: CLUSTER_OPTIONS.properties,
    };

    const errors = validate({
      version: 8,
      glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
      sources: { source },
      layers: layers.map((layer) => ({ ...layer, source: "source" })),
    });

    expect(errors).toEqual([]);
  },
);

test("every kind of event has a pin image", () => {
  expect(Object.keys(PIN_IMAGES)).toEqual(EVENT_KINDS.map(({ value }) => `pin-${value}`));
});

test.each([
  [true, 1],
  [false, 0],
])("a pin with isLive=%s has %d rings", (isLive, ringCount) => {
  const rings = listLayerIds({ ...PIN, isLive }).filter((id) => id === "sahra-pin-ring");

  expect(rings).toHaveLength(ringCount);
});

test("a shared pin shows its count", () => {
  expect(listLayerIds({ ...PIN, listingCount: 3 })).toContain("sahra-pin-count");
});

test("the selected pin is not drawn", () => {
  expect(listLayerIds({ ...PIN, isLive: true, listingCount: 3 }, PIN.pinId)).toEqual([]);
});

test("a cluster is drawn only by the cluster layers", () => {
  expect(listLayerIds({ cluster: true, point_count: 2, listingCount: 5 })).toEqual([
    "sahra-cluster",
    "sahra-cluster-count",
  ]);
});
