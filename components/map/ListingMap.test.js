import "@rnmapbox/maps/setup-jest";

import { MarkerView } from "@rnmapbox/maps";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { useReducedMotion } from "react-native-reanimated";

import { advanceTime } from "../../dev/testing";
import { buildMapListing, renderMapScreen } from "../../dev/testing/map";
import { emitMapChange, getPinSource, layOutMap } from "../../dev/testing/mapbox";
import { mapAdapter } from "../../lib/device/map";
import { PULSE_PHASE_MS } from "../../lib/theme/mapLayers";

const LIVE = buildMapListing("Live Night", 0.5, { startsAt: "2027-01-15T21:00:00+04:00" });
const LATER = buildMapListing("Later Night", 2);
const listings = [LIVE, LATER];

afterEach(() => useReducedMotion.mockReturnValue(false));

test.each([
  [false, 2, 350],
  [true, 1, 0],
])(
  "with Reduce Motion %s, the halo has %d sizes and the camera eases for %d ms",
  async (isMotionReduced, sizeCount, durationMs) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    const { map } = await renderMapScreen({ listings });

    await advanceTime(PULSE_PHASE_MS);

    const radii = map.renderedProps.map(({ pins }) => pins.layers[0].paint["circle-radius"]);
    expect([new Set(radii).size, map.props.cameraDurationMs]).toEqual([sizeCount, durationMs]);
  },
);

test("the selected marker opens its event", async () => {
  await renderMapScreen({ listings });

  fireEvent.press(screen.getByTestId("selected-marker", { includeHiddenElements: true }));

  expect(screen).toHavePathname(`/event/${LIVE.id}`);
});

test("on the Mapbox adapter, a pressed pin moves the marker and leaves the source alone", async () => {
  await renderMapScreen({ listings, mapAdapter });
  layOutMap();
  emitMapChange("DidFinishLoadingStyle");
  const source = getPinSource();
  const renderSource = jest.spyOn(source.instance, "render");

  act(() =>
    source.props.onPress({
      features: source.props.shape.features,
      coordinates: { latitude: LATER.lat, longitude: LATER.lng },
    }),
  );

  expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([LATER.lng, LATER.lat]);
  expect(renderSource).toHaveBeenCalledTimes(0);
});
