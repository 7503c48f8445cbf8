import {
  Camera,
  Images,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from "@rnmapbox/maps";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { MAX_ZOOM, MIN_ZOOM } from "../domain/mapCamera";
import { PIN_IMAGES } from "../theme/mapLayers";
import { PinSource, UserSource } from "./mapSources";

/**
 * @typedef {import("../domain/mapCamera").Camera} MapCamera
 * @typedef {import("../domain/distance").Coordinate} Coordinate
 *
 * @typedef {object} MapSurfaceProps
 * @property {MapCamera} initialCamera
 * @property {MapCamera | null} camera Each new object moves the camera; null leaves it to the user.
 * @property {number} cameraDurationMs
 * @property {{ top: number, bottom: number }} padding Points covered by overlays.
 * @property {number} creditOffset Points between the bottom edge and the attribution.
 * @property {"dark" | "light"} colorScheme
 * @property {object} userCollection GeoJSON.
 * @property {{ collection: object, layers: object[], onPinPress: (pinId: string) => void,
 *   onClusterPress: (center: Coordinate, expansionZoom: Promise<number>) => void }} [pins]
 * @property {{ coordinate: Coordinate, element: React.ReactElement }} [marker] Anchored at its
 *   bottom centre.
 * @property {() => void} onLoad Called for each style that loads.
 * @property {() => void} onError Also called for a failed tile.
 * @property {(camera: MapCamera) => void} [onCameraSettle]
 */

const STYLE_URLS = {
  dark: "mapbox://styles/mapbox/dark-v11",
  light: "mapbox://styles/mapbox/light-v11",
};
const MARKER_ANCHOR = { x: 0.5, y: 1 };
const CAMERA_SETTLE_MS = 200;

const toPosition = ({ lat, lng }) => [lng, lat];

function toCameraStop({ center, zoom }, { top, bottom }) {
  return {
    centerCoordinate: toPosition(center),
    zoomLevel: zoom,
    // Android keeps the previous value of an omitted side, and iOS resets it.
    padding: { paddingTop: top, paddingBottom: bottom, paddingLeft: 0, paddingRight: 0 },
  };
}

/** @param {MapSurfaceProps} props */
function MapboxSurface({
  initialCamera,
  camera,
  cameraDurationMs,
  padding,
  creditOffset,
  colorScheme,
  userCollection,
  pins,
  marker,
  onLoad,
  onError,
  onCameraSettle,
}) {
  const cameraRef = useRef(null);
  const settleTimerRef = useRef(null);
  const [defaultStop] = useState(() => toCameraStop(initialCamera, padding));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || !camera) return;
    clearTimeout(settleTimerRef.current);
    cameraRef.current.setCamera({
      ...toCameraStop(camera, padding),
      animationMode: cameraDurationMs > 0 ? "easeTo" : "none",
      animationDuration: cameraDurationMs,
    });
  }, [isLoaded, camera, padding, cameraDurationMs]);

  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  // onMapIdle waits for tiles and for transitions, so it never fires while a live pin pulses.
  function handleCameraChange({ properties: { center, zoom } }) {
    clearTimeout(settleTimerRef.current);
    if (!isLoaded) return;
    settleTimerRef.current = setTimeout(
      () => onCameraSettle?.({ center: { lat: center[1], lng: center[0] }, zoom }),
      CAMERA_SETTLE_MS,
    );
  }

  function handleStyleLoad() {
    setIsLoaded(true);
    onLoad();
  }

  return (
    <MapView
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      // A GLSurfaceView ignores rounded corners and screen transitions on Android.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: creditOffset, left: 16 }}
      attributionPosition={{ bottom: creditOffset, left: 104 }}
      onDidFinishLoadingStyle={handleStyleLoad}
      onMapLoadingError={onError}
      onCameraChanged={handleCameraChange}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={PIN_IMAGES} />
      <UserSource collection={userCollection} />
      {pins && <PinSource {...pins} />}
      {marker && (
        <MarkerView coordinate={toPosition(marker.coordinate)} anchor={MARKER_ANCHOR} allowOverlap>
          {marker.element}
        </MarkerView>
      )}
    </MapView>
  );
}

export const mapAdapter = {
  /**
   * Resolves to whether `Surface` may be mounted. Android crashes on creating a map without an
   * access token, and setTelemetryEnabled creates one, so the order of these steps matters.
   */
  async initialize({ mapboxAccessToken }) {
    if (!mapboxAccessToken) return false;
    await setAccessToken(mapboxAccessToken);
    setTelemetryEnabled(false);
    return true;
  },
  Surface: MapboxSurface,
};
