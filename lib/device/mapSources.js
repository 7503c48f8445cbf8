import { CircleLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { createContext, use, useCallback, useRef } from "react";

import { findNearestFeature, getFeatureCoordinate } from "../domain/mapPins";
import {
  CLUSTER_OPTIONS,
  PIN_SOURCE_ID,
  TOUCH_AREA_SIZE,
  USER_LAYERS,
  USER_SOURCE_ID,
} from "../theme/mapLayers";

const LAYER_COMPONENTS = { circle: CircleLayer, symbol: SymbolLayer };
const HITBOX = { width: TOUCH_AREA_SIZE, height: TOUCH_AREA_SIZE };

const toCamelCase = (name) => name.replace(/-(\w)/g, (match, letter) => letter.toUpperCase());

/** Converts a layer of the style specification to the library's component. */
function renderLayer({ id, type, filter, layout, paint }, sourceId) {
  const Layer = LAYER_COMPONENTS[type];
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [toCamelCase(name), value]),
  );
  return <Layer key={id} id={id} sourceID={sourceId} filter={filter} style={style} />;
}

// ShapeSource serializes its whole shape on every render. Its layers read a context, so that a
// change of selection leaves its props, children included, identical.
const PinLayerContext = createContext([]);

function PinLayers() {
  return use(PinLayerContext).map((layer) => renderLayer(layer, PIN_SOURCE_ID));
}

const PIN_LAYER_ELEMENT = <PinLayers />;
const USER_LAYER_ELEMENTS = USER_LAYERS.map((layer) => renderLayer(layer, USER_SOURCE_ID));

export function UserSource({ collection }) {
  return (
    <ShapeSource id={USER_SOURCE_ID} shape={collection}>
      {USER_LAYER_ELEMENTS}
    </ShapeSource>
  );
}

export function PinSource({ collection, layers, onPinPress, onClusterPress }) {
  const sourceRef = useRef(null);

  const handlePress = useCallback(
    ({ features, coordinates }) => {
      const pressCoordinate = { lat: coordinates.latitude, lng: coordinates.longitude };
      const feature = findNearestFeature(features, pressCoordinate);
      const coordinate = getFeatureCoordinate(feature);
      if (feature.properties.cluster) {
        onClusterPress(coordinate, sourceRef.current.getClusterExpansionZoom(feature));
      } else {
        onPinPress(feature.properties.pinId);
      }
    },
    [onPinPress, onClusterPress],
  );

  return (
    <PinLayerContext value={layers}>
      <ShapeSource
        ref={sourceRef}
        id={PIN_SOURCE_ID}
        shape={collection}
        cluster
        clusterRadius={CLUSTER_OPTIONS.radius}
        clusterMaxZoomLevel={CLUSTER_OPTIONS.maxZoom}
        clusterProperties={CLUSTER_OPTIONS.properties}
        hitbox={HITBOX}
        onPress={handlePress}
      >
        {PIN_LAYER_ELEMENT}
      </ShapeSource>
    </PinLayerContext>
  );
}
