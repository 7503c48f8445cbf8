import "@rnmapbox/maps/setup-jest";

import { ShapeSource } from "@rnmapbox/maps";
import { fireEvent, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import { PIN_SOURCE_ID } from "../../lib/theme/mapLayers";

// The library's Jest setup omits these event types.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: "CameraChanged",
  MapLoadingError: "MapLoadingError",
});

/** Fires a native event of the Mapbox view. */
export function emitMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId("mapbox-map"), eventName, { nativeEvent });
}

/** The Mapbox view mounts its children only after its first layout. */
export function layOutMap() {
  emitMapEvent("layout", { layout: { width: 390, height: 760 } });
}

export function emitMapChange(type) {
  emitMapEvent("mapChange", { type, payload: "{}" });
}

export function getPinSource() {
  return screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === PIN_SOURCE_ID);
}
