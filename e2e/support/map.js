import { expect } from "@playwright/test";

/** Al Safa, between Business Bay and Jumeirah. */
export const LOCATION_GRANTED = {
  permissions: ["geolocation"],
  geolocation: { latitude: 25.17, longitude: 55.24 },
};

const getMap = (page) => page.getByTestId("preview-map");

/** Makes the browser refuse location, as it does after the user has blocked the site. */
export async function blockLocation(page, origin) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.setPermission", {
    permission: { name: "geolocation" },
    setting: "denied",
    origin,
    browserContextId: targetInfo.browserContextId,
  });
}

/** Removes WebGL, so that the preview's map fails to load. */
export function disableWebGl(page) {
  return page.addInitScript(() => {
    const getContext = HTMLCanvasElement.prototype.getContext;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.startsWith("webgl") ? null : getContext.call(this, type, options);
    };
  });
}

/** Returns null until the map has loaded, and while it moves. */
export function readCamera(page) {
  return getMap(page).evaluate(({ maplibreMap: map }) =>
    map && !map.isMoving() ? { center: map.getCenter().toArray(), zoom: map.getZoom() } : null,
  );
}

/** Waits until the map is fully drawn and returns its camera. Needs Reduce Motion: a pulse never ends. */
export async function waitForMap(page) {
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await expect
    .poll(() =>
      getMap(page).evaluate(
        ({ maplibreMap: map }) =>
          Boolean(map?.getSource("sahra-user")) && map.loaded() && !map.isMoving(),
      ),
    )
    .toBe(true);
  return readCamera(page);
}

/** Returns the position and properties of each uncovered feature that layerId draws. */
export function listDrawnFeatures(page, layerId) {
  return getMap(page).evaluate(
    ({ maplibreMap: map }, id) =>
      map
        .queryRenderedFeatures({ layers: [id] })
        .map(({ geometry, properties }) => ({
          ...map.project(geometry.coordinates),
          ...properties,
        }))
        .filter(({ x, y }) => document.elementFromPoint(x, y) === map.getCanvas()),
    layerId,
  );
}

/** Taps the first feature of layerId that matches, once one is drawn, and returns it. */
export async function tapFeature(page, layerId, isMatch = () => true) {
  await waitForMap(page);
  let feature;
  await expect
    .poll(async () => (feature = (await listDrawnFeatures(page, layerId)).find(isMatch)))
    .toBeDefined();
  await page.mouse.click(feature.x, feature.y);
  return feature;
}

/** Moves the camera as a gesture would: without the app having asked for it. */
export async function moveMap(page, { lat, lng }, zoom) {
  await waitForMap(page);
  await getMap(page).evaluate(({ maplibreMap: map }, camera) => void map.jumpTo(camera), {
    center: [lng, lat],
    zoom,
  });
}

export async function dragMap(page, { fromY, toY }) {
  const x = 60;
  await waitForMap(page);
  await page.mouse.move(x, fromY);
  await page.mouse.down();
  await page.mouse.move(x, toY, { steps: 4 });
  await page.mouse.up();
}

export function getCards(page, name = /,/) {
  return page.getByTestId("map-pager").getByRole("button", { name });
}
