import { act, fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, setAppState, setOnline } from "../../dev/testing";
import {
  buildMapListing,
  getCard,
  listCardTitles,
  renderMapScreen,
  USER_POSITION,
} from "../../dev/testing/map";
import { CITY_CORNERS } from "../../lib/domain/mapBounds";
import { isInViewport } from "../../lib/domain/mapCamera";
import { STYLE_TIMEOUT_MS } from "../../lib/hooks/mapStatus";
import { POSITION_TIMEOUT_MS } from "../../lib/hooks/userLocation";

const listings = [buildMapListing("Far Night", 4), buildMapListing("Near Night", 0.5)];
const LONDON = { lat: 51.5, lng: -0.12 };

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

function expectCityView(map) {
  const viewport = { width: 390, height: 636 };
  expect(CITY_CORNERS.every((corner) => isInViewport(corner, map.props.camera, viewport))).toBe(
    true,
  );
  expect(map.props.userCollection.features).toEqual([]);
  expect(getCard("Far Night")).not.toHaveTextContent(/km/);
}

describe("location", () => {
  test("explains before the system prompt", async () => {
    const { location } = await renderMapScreen({ listings, location: {} });

    expect(screen.getByText("See what's near you")).toBeVisible();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test("shows distances once the prompt is accepted", async () => {
    await renderMapScreen({ listings, location: { position: USER_POSITION } });

    await pressButton("Continue");

    expect(getCard("Far Night")).toHaveTextContent(/4\.0 km/);
    expect(screen.queryByText("See what's near you")).toBeNull();
  });

  test("shows Dubai and the banner once the prompt is refused", async () => {
    const { map } = await renderMapScreen({ listings, location: { promptResult: "denied" } });

    await pressButton("Continue");

    expect(screen.getByText("Location is off")).toBeVisible();
    expectCityView(map);
  });

  test("asks again from the banner while the system allows it", async () => {
    const { location } = await renderMapScreen({ listings, location: { permission: "denied" } });

    await pressButton("Turn on");

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("opens Settings when the permission is blocked", async () => {
    const { location } = await renderMapScreen({ listings, location: { permission: "blocked" } });

    await pressButton("Settings");

    expect(location.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("notices a permission granted in Settings on return", async () => {
    const { location } = await renderMapScreen({
      listings,
      location: { permission: "blocked", position: USER_POSITION },
    });
    await setAppState("background");

    location.access.permission = "granted";
    await setAppState("active");

    expect(getCard("Far Night")).toHaveTextContent(/4\.0 km/);
  });

  test("opens the services page when location services are off", async () => {
    const { map, location } = await renderMapScreen({
      listings,
      location: { permission: "granted", areServicesEnabled: false },
    });

    await pressButton("Settings");

    expect(location.openServicesSettings).toHaveBeenCalledTimes(1);
    expectCityView(map);
  });

  test("accepts an approximate position and rounds its distances", async () => {
    await renderMapScreen({
      listings,
      location: { permission: "granted", isApproximate: true, position: USER_POSITION },
    });

    expect(getCard("Far Night")).toHaveTextContent(/About 4 km/);
  });

  test("uses the last known position before the first fix", async () => {
    await renderMapScreen({
      listings,
      location: { permission: "granted", lastKnownPosition: USER_POSITION },
    });

    expect(getCard("Far Night")).toHaveTextContent(/4\.0 km/);
  });

  test("offers Retry when no fix arrives within the timeout", async () => {
    const { map, location } = await renderMapScreen({
      listings,
      location: { permission: "granted" },
    });
    expect(screen.getByLabelText("Finding your location")).toBeVisible();

    await advanceTime(POSITION_TIMEOUT_MS);
    expectCityView(map);
    await pressButton("Retry");

    expect(location.watchPosition).toHaveBeenCalledTimes(2);
  });

  test("recovers when a fix arrives after the timeout", async () => {
    const { location } = await renderMapScreen({ listings, location: { permission: "granted" } });
    await advanceTime(POSITION_TIMEOUT_MS);

    act(() => location.emitPosition(USER_POSITION));

    expect(screen.queryByText("We can't find you")).toBeNull();
    expect(getCard("Far Night")).toHaveTextContent(/4\.0 km/);
  });

  test("shows the city without distances to a user far from Dubai", async () => {
    const { map } = await renderMapScreen({
      listings,
      location: { permission: "granted", position: LONDON },
    });

    expect(screen.getByText("You're not in Dubai right now")).toBeVisible();
    expectCityView(map);
  });

  test("stops watching the position in the background", async () => {
    const { location } = await renderMapScreen({ listings });
    expect(location.listeners.size).toBe(1);

    await setAppState("background");

    expect(location.listeners.size).toBe(0);
  });

  test("sends no position to the server", async () => {
    await renderMapScreen({ listings });

    expect(mockApi.history.map(({ url, params }) => [url, params])).toEqual([
      ["/events", { slot: "tonight", includeLive: true }],
    ]);
  });
});

describe("an unavailable map", () => {
  const queryBanner = () => screen.queryByText("The map isn't available");

  test("without a token, lists the cards and mounts no map", async () => {
    const { map } = await renderMapScreen({ listings, map: { isConfigured: false } });

    expect(queryBanner()).toBeVisible();
    expect(listCardTitles()).toEqual(["Near Night", "Far Night"]);
    expect(map.renderedProps).toEqual([]);
  });

  test("when the style fails, a card still opens Event detail", async () => {
    await renderMapScreen({ listings, map: { loadResult: "error" } });
    expect(queryBanner()).toBeVisible();

    fireEvent.press(getCard("Far Night"));

    expect(screen).toHavePathname("/event/far-night");
  });

  test("falls back when the style does not load within the timeout", async () => {
    await renderMapScreen({ listings, map: { loadResult: "none" } });
    expect(queryBanner()).toBeNull();

    await advanceTime(STYLE_TIMEOUT_MS);

    expect(queryBanner()).toBeVisible();
  });

  test("ignores a tile error after the style has loaded", async () => {
    const { map } = await renderMapScreen({ listings });

    act(() => map.props.onError());

    expect(queryBanner()).toBeNull();
  });

  test("Retry loads the map again", async () => {
    const { map } = await renderMapScreen({ listings, map: { loadResult: "error" } });

    map.loadResult = "load";
    await pressButton("Retry");

    expect(screen.getByTestId("map-pager")).toBeVisible();
  });

  test("loads the map again on reconnecting", async () => {
    const { map } = await renderMapScreen({ listings, map: { loadResult: "error" } });
    await setOnline(false);

    map.loadResult = "load";
    await setOnline(true);

    expect(screen.getByTestId("map-pager")).toBeVisible();
  });
});

describe("listings", () => {
  test("shows a placeholder card while they load", async () => {
    mockApi.onGet("/events").reply(() => new Promise(() => {}));

    await renderMapScreen();

    expect(screen.getByRole("progressbar", { name: "Loading nights" })).toBeVisible();
  });

  test("an empty slot leads to the weekend", async () => {
    await renderMapScreen({ listings: [] });
    expect(screen.getByText("Nothing listed for this slot yet.")).toBeVisible();

    await pressButton("See the weekend");

    expect(screen.getByRole("tab", { name: "Weekend" })).toBeSelected();
  });

  test("a refused request can be retried", async () => {
    mockApi.onGet("/events").reply(429, { code: "rate_limited", detail: "Try again in a minute." });
    await renderMapScreen();
    await advanceTime(10_000);
    expect(screen.getByText("Try again in a minute.")).toBeVisible();

    mockApi.onGet("/events").reply(200, { items: listings });
    await pressButton("Retry");
    await advanceTime(1);

    expect(listCardTitles()).toHaveLength(2);
  });

  test("offline, keeps the cards under the time of the last update", async () => {
    await renderMapScreen({ listings });

    await setOnline(false);

    expect(screen.getByText("Last updated 21:40")).toBeVisible();
    expect(listCardTitles()).toHaveLength(2);
  });
});
