import { Asset } from "expo-asset";
import maplibregl from "maplibre-gl";

import { MAX_ZOOM, MIN_ZOOM } from "../../lib/domain/mapCamera";
import { findNearestFeature, getFeatureCoordinate } from "../../lib/domain/mapPins";
import {
  CLUSTER_OPTIONS,
  PIN_IMAGES,
  PIN_SIZE,
  PIN_SOURCE_ID,
  TOUCH_AREA_SIZE,
  USER_LAYERS,
  USER_SOURCE_ID,
} from "../../lib/theme/mapLayers";
import { buildSchematicStyle } from "./mapStyle";

/** Creates the MapLibre map. Throws when the browser has no WebGL. */
export function createMap(container, { initialCamera, padding }) {
  const map = new maplibregl.Map({
    container,
    ...initialCamera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setPadding(padding);
  return map;
}

export async function addPinImages(map) {
  const loadImage = async ([name, source]) => {
    const { data } = await map.loadImage(Asset.fromModule(source).uri);
    return [name, data];
  };
  const images = new Map(await Promise.all(Object.entries(PIN_IMAGES).map(loadImage)));
  map.on("styleimagemissing", ({ id }) => {
    const image = images.get(id);
    map.addImage(id, image, { pixelRatio: image.width / PIN_SIZE });
  });
}

/** Builds the whole style. MapLibre applies only its difference from the previous one. */
export function buildStyle({ colorScheme, userCollection, pinCollection, pinLayers }) {
  const style = buildSchematicStyle(colorScheme);
  style.sources[USER_SOURCE_ID] = { type: "geojson", data: userCollection };
  style.layers.push(...USER_LAYERS.map((layer) => ({ ...layer, source: USER_SOURCE_ID })));
  if (pinCollection) {
    style.sources[PIN_SOURCE_ID] = {
      type: "geojson",
      data: pinCollection,
      cluster: true,
      clusterRadius: CLUSTER_OPTIONS.radius,
      clusterMaxZoom: CLUSTER_OPTIONS.maxZoom,
      clusterProperties: CLUSTER_OPTIONS.properties,
    };
    style.layers.push(...pinLayers.map((layer) => ({ ...layer, source: PIN_SOURCE_ID })));
  }
  return style;
}

export function dispatchClick(map, { point, lngLat }, { onPinPress, onClusterPress }) {
  const reach = TOUCH_AREA_SIZE / 2;
  const features = map
    .queryRenderedFeatures([
      [point.x - reach, point.y - reach],
      [point.x + reach, point.y + reach],
    ])
    .filter((feature) => feature.source === PIN_SOURCE_ID);
  if (features.length === 0) return;
  const feature = findNearestFeature(features, lngLat);
  const { cluster, cluster_id: clusterId, pinId } = feature.properties;
  if (cluster) {
    const expansionZoom = map.getSource(PIN_SOURCE_ID).getClusterExpansionZoom(clusterId);
    onClusterPress(getFeatureCoordinate(feature), expansionZoom);
  } else {
    onPinPress(pinId);
  }
}
