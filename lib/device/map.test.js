import "@rnmapbox/maps/setup-jest";

import { CircleLayer, MapView, MarkerView, SymbolLayer } from "@rnmapbox/maps";
import { act, render, screen } from "@testing-library/react-native";
import { NativeModules, View } from "react-native";

import { emitMapChange, emitMapEvent, getPinSource, layOutMap } from "../../dev/testing/mapbox";
import { buildPinCollection, buildUserCollection, groupListingsIntoPins } from "../domain/mapPins";
import { buildPinLayers, USER_LAYERS } from "../theme/mapLayers";
import { mapAdapter } from "./map";

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const CAMERA = { center: { lat: 25.2, lng: 55.27 }, zoom: 12 };
const PINS = groupListingsIntoPins([{ id: "oud", kind: "live_music", lat: 25.186, lng: 55.264 }]);
const PRESS_COORDINATES = { latitude: 25.186, longitude: 55.264 };

beforeEach(() => jest.useFakeTimers());

function renderSurface(overrides) {
  const props = {
    initialCamera: CAMERA,
    camera: null,
    cameraDurationMs: 350,
    padding: { top: 150, bottom: 140 },
    creditOffset: 146,
    colorScheme: "dark",
    userCollection: buildUserCollection(CAMERA.center, false),
    pins: {
      collection: buildPinCollection(PINS, new Set()),
      layers: buildPinLayers({ selectedPinId: null, isPulseExpanded: false }),
      onPinPress: jest.fn(),
      onClusterPress: jest.fn(),
    },
    onLoad: jest.fn(),
    onError: jest.fn(),
    onCameraSettle: jest.fn(),
    ...overrides,
  };
  render(<mapAdapter.Surface {...props} />);
  layOutMap();
  return props;
}

const getMapProps = () => screen.UNSAFE_getByType(MapView).instance.props;

function emitCameraChange(center, zoom) {
  emitMapEvent("cameraChanged", { payload: JSON.stringify({ properties: { center, zoom } }) });
}

describe("initialize", () => {
  test("touches no native map without an access token", async () => {
    expect(await mapAdapter.initialize({ mapboxAccessToken: "" })).toBe(false);
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test("disables telemetry only after the access token is set", async () => {
    let resolveToken;
    RNMBXModule.setAccessToken.mockReturnValueOnce(
      new Promise((resolve) => (resolveToken = resolve)),
    );

    const initialization = mapAdapter.initialize({ mapboxAccessToken: "pk.test" });
    await jest.advanceTimersByTimeAsync(0);
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    resolveToken();

    expect(await initialization).toBe(true);
    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.test");
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });
});

test.each(["dark", "light"])("uses Mapbox's %s style", (colorScheme) => {
  renderSurface({ colorScheme });

  expect(getMapProps().styleURL).toBe(`mapbox://styles/mapbox/${colorScheme}-v11`);
});

test("keeps the logo and the attribution above the overlays", () => {
  renderSurface();

  expect(getMapProps()).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
    logoPosition: { bottom: 146 },
    attributionPosition: { bottom: 146 },
  });
});

test("the library accepts every shared layer", () => {
  const { pins } = renderSurface();

  const layers = [CircleLayer, SymbolLayer].flatMap((type) => screen.UNSAFE_getAllByType(type));

  expect(layers.map(({ props }) => props.id).sort()).toEqual(
    [...USER_LAYERS, ...pins.layers].map(({ id }) => id).sort(),
  );
});

test("clusters the pin source", () => {
  const { pins } = renderSurface();

  expect(getPinSource().props).toMatchObject({ cluster: true, shape: pins.collection });
});

test("selecting a pin changes layer filters without serializing the source again", () => {
  const props = renderSurface();
  const renderSource = jest.spyOn(getPinSource().instance, "render");
  const layers = buildPinLayers({ selectedPinId: PINS[0].id, isPulseExpanded: false });

  screen.rerender(<mapAdapter.Surface {...props} pins={{ ...props.pins, layers }} />);

  expect(JSON.stringify(screen.UNSAFE_getAllByType(SymbolLayer)[0].props.filter)).toContain(
    PINS[0].id,
  );
  expect(renderSource).toHaveBeenCalledTimes(0);
});

test("moves the camera with all four padding sides once the style has loaded", async () => {
  renderSurface({ camera: CAMERA });
  expect(RNMBXCameraModule.updateCameraStop).not.toHaveBeenCalled();

  emitMapChange("DidFinishLoadingStyle");

  const [, stop] = RNMBXCameraModule.updateCameraStop.mock.lastCall;
  expect(JSON.parse(stop.centerCoordinate).geometry.coordinates).toEqual([55.27, 25.2]);
  expect(stop).toMatchObject({
    zoom: 12,
    duration: 350,
    paddingTop: 150,
    paddingBottom: 140,
    paddingLeft: 0,
    paddingRight: 0,
  });
});

test.each([
  ["DidFinishLoadingStyle", "onLoad"],
  ["MapLoadingError", "onError"],
])("reports %s as %s", (type, callbackName) => {
  const props = renderSurface();

  emitMapChange(type);

  expect(props[callbackName]).toHaveBeenCalledTimes(1);
});

test("reports a run of camera changes once, after the last", () => {
  const { onCameraSettle } = renderSurface();
  emitMapChange("DidFinishLoadingStyle");

  emitCameraChange([55.2, 25.1], 12);
  emitCameraChange([55.3, 25.15], 13);
  act(() => jest.runOnlyPendingTimers());

  expect(onCameraSettle.mock.calls).toEqual([[{ center: { lat: 25.15, lng: 55.3 }, zoom: 13 }]]);
});

test("reports the id of a pressed pin", () => {
  const { pins } = renderSurface();

  getPinSource().props.onPress({
    features: pins.collection.features,
    coordinates: PRESS_COORDINATES,
  });

  expect(pins.onPinPress).toHaveBeenCalledWith(PINS[0].id);
});

test("looks up the expansion zoom of a pressed cluster by its feature", async () => {
  const { pins } = renderSurface();
  const cluster = { ...pins.collection.features[0], properties: { cluster: true, cluster_id: 7 } };
  const getZoom = jest
    .spyOn(getPinSource().instance, "getClusterExpansionZoom")
    .mockResolvedValue(14);

  getPinSource().props.onPress({ features: [cluster], coordinates: PRESS_COORDINATES });

  const [center, expansionZoom] = pins.onClusterPress.mock.lastCall;
  expect(getZoom).toHaveBeenCalledWith(cluster);
  expect([center, await expansionZoom]).toEqual([{ lat: 25.186, lng: 55.264 }, 14]);
});

test("anchors the marker at its coordinate, longitude first", () => {
  renderSurface({ marker: { coordinate: PINS[0], element: <View /> } });

  expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
    coordinate: [55.264, 25.186],
    anchor: { x: 0.5, y: 1 },
  });
});
