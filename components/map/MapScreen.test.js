import { act, fireEvent, screen } from "expo-router/testing-library";
import { FlatList } from "react-native";

import { advanceTime, mockApi } from "../../dev/testing";
import {
  buildMapListing,
  getCard,
  getSelectedListingId,
  listCardTitles,
  MARINA,
  PAGE_WIDTH,
  panMap,
  pressPin,
  renderMapScreen,
  scrollPager,
  USER_POSITION,
} from "../../dev/testing/map";
import { MINUTE_MS } from "../../lib/domain/dubaiTime";
import { isInViewport } from "../../lib/domain/mapCamera";
import { useListingFilterStore } from "../../lib/hooks/listingFilters";

const NEAR = buildMapListing("Near Night", 0.5);
const MIDDLE = buildMapListing("Middle Night", 2, { kind: "live_music" });
const FAR = buildMapListing("Far Night", 4);
const LISTINGS = [FAR, NEAR, MIDDLE];

const getCenter = ({ lat, lng }) => ({ lat, lng });

describe("the first view", () => {
  test("lists the cards nearest first", async () => {
    await renderMapScreen({ listings: LISTINGS });

    expect(listCardTitles()).toEqual(["Near Night", "Middle Night", "Far Night"]);
  });

  test("shows the distance on a card", async () => {
    await renderMapScreen({ listings: LISTINGS });

    expect(getCard("Far Night")).toHaveTextContent(/4\.0 km/);
  });

  test("frames the user and the five nearest pins", async () => {
    const listings = [1, 2, 3, 4, 5, 20].map((km) => buildMapListing(`Night ${km}`, km));
    const { map } = await renderMapScreen({ listings });

    const isVisible = (coordinate) =>
      isInViewport(coordinate, map.props.camera, { width: 390, height: 636 });
    expect([USER_POSITION, listings[4], listings[5]].map(isVisible)).toEqual([true, true, false]);
  });
});

describe("pins and cards", () => {
  test("pressing a pin selects its listing and centres it", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });

    pressPin(map, MIDDLE);

    expect(getSelectedListingId(map)).toBe(MIDDLE.id);
    expect(map.props.camera.center).toEqual(getCenter(MIDDLE));
  });

  test("pressing a pin scrolls to its card", async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
    const { map } = await renderMapScreen({ listings: LISTINGS });

    pressPin(map, MIDDLE);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: PAGE_WIDTH, animated: false });
  });

  test("an offset on the way to a pressed pin's card selects nothing", async () => {
    const sibling = buildMapListing("Sibling Night", 2.2);
    const { map } = await renderMapScreen({ listings: [...LISTINGS, sibling] });

    pressPin(map, sibling);
    scrollPager(1);

    expect(getSelectedListingId(map)).toBe(sibling.id);
  });

  test("swiping to a card selects its pin and centres it", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });

    scrollPager(2);

    expect(getSelectedListingId(map)).toBe(FAR.id);
    expect(map.props.camera.center).toEqual(getCenter(FAR));
  });

  test("the camera move of a swipe leaves the cards unchanged", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });

    scrollPager(2);
    panMap(map, map.props.camera.center, map.props.camera.zoom);

    expect(listCardTitles()).toEqual(["Near Night", "Middle Night", "Far Night"]);
  });

  test("three events in two bars at one coordinate share one pin that leads to all three", async () => {
    const hotelListings = [
      buildMapListing("Lantern Jazz", 3, { venueId: "lantern" }),
      buildMapListing("Lantern Late", 3, { venueId: "lantern" }),
      buildMapListing("Deck Disco", 3, { venueId: "deck" }),
    ];
    const { map } = await renderMapScreen({ listings: hotelListings });

    pressPin(map, hotelListings[0]);

    expect(map.props.pins.collection.features).toHaveLength(1);
    hotelListings.forEach(({ title }, index) => {
      expect(getCard(title)).toHaveTextContent(new RegExp(`${index + 1} of 3 here`));
    });
  });

  test("pressing a cluster zooms in past its expansion zoom", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });

    await act(() => map.props.pins.onClusterPress(getCenter(FAR), Promise.resolve(15)));

    expect(map.props.camera.center).toEqual(getCenter(FAR));
    expect(map.props.camera.zoom).toBeGreaterThan(15);
  });

  test("a pin becomes live when its night starts", async () => {
    const { map } = await renderMapScreen({ listings: [NEAR], now: "2027-01-15T21:59:59+04:00" });
    const isPinLive = () => map.props.pins.collection.features[0].properties.isLive;
    expect(isPinLive()).toBe(false);

    await advanceTime(1000);

    expect(isPinLive()).toBe(true);
  });

  test("a card opens Event detail", async () => {
    await renderMapScreen({ listings: LISTINGS });

    fireEvent.press(getCard("Middle Night"));

    expect(screen).toHavePathname(`/event/${MIDDLE.id}`);
  });

  test("the chips share their selection with Tonight", async () => {
    await renderMapScreen({ listings: LISTINGS });

    act(() => useListingFilterStore.getState().toggleKind("live_music"));

    expect(listCardTitles()).toEqual(["Middle Night"]);
  });
});

describe("the visible area", () => {
  test("the cards follow a pan", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });

    panMap(map, getCenter(FAR), 15);

    expect(listCardTitles()).toEqual(["Far Night"]);
  });

  test("a new position does not move a map that the user has moved", async () => {
    const { map, location } = await renderMapScreen({ listings: LISTINGS });
    panMap(map, getCenter(FAR));

    act(() => location.emitPosition(MARINA));

    expect(map.props.camera).toBeNull();
  });

  test("the recenter button restores the first view", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });
    const firstCamera = map.props.camera;
    panMap(map, MARINA);

    fireEvent.press(screen.getByRole("button", { name: "Show what's near me" }));

    expect(map.props.camera).toEqual(firstCamera);
  });

  test("an empty area leads back to every listing", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });
    panMap(map, MARINA);
    expect(screen.getByText("Nothing in this area")).toBeVisible();

    fireEvent.press(screen.getByRole("button", { name: "Show all" }));

    expect(listCardTitles()).toHaveLength(3);
  });

  test("the last card leads a screen reader to the listings outside the area", async () => {
    const { map } = await renderMapScreen({ listings: LISTINGS });
    panMap(map, getCenter(FAR), 15);
    expect(screen.getByText("2 more nights elsewhere in Dubai.")).toBeVisible();

    fireEvent.press(screen.getByRole("button", { name: "Show all" }));

    expect(listCardTitles()).toHaveLength(3);
  });
});

describe("with 1,000 listings", () => {
  const listings = Array.from({ length: 1000 }, (_, index) =>
    buildMapListing(`Night ${index}`, index / 50, { kind: index % 2 ? "dj" : "brunch" }),
  );

  test("mounts only the cards near the screen", async () => {
    const { map } = await renderMapScreen({ listings });

    panMap(map, USER_POSITION, 9);

    expect(screen.getByTestId("map-pager").props.data).toHaveLength(1000);
    expect(listCardTitles().length).toBeLessThanOrEqual(6);
  });

  test("a chip and a pan send no request", async () => {
    const { map } = await renderMapScreen({ listings });
    mockApi.resetHistory();

    fireEvent.press(screen.getByRole("checkbox", { name: "DJ" }));
    panMap(map, getCenter(listings[600]));
    await advanceTime(1000);

    expect(map.props.pins.collection.features).toHaveLength(500);
    expect(mockApi.history.get).toHaveLength(0);
  });

  test("selecting, panning and clock ticks do not rebuild the source", async () => {
    const { map } = await renderMapScreen({ listings });
    map.renderedProps.splice(0, map.renderedProps.length - 1);

    scrollPager(1);
    pressPin(map, listings[40]);
    panMap(map, getCenter(listings[600]));
    await advanceTime(MINUTE_MS);

    const countVersions = (name) => new Set(map.renderedProps.map(({ pins }) => pins[name])).size;
    expect(["collection", "onPinPress", "onClusterPress"].map(countVersions)).toEqual([1, 1, 1]);
  });
});
