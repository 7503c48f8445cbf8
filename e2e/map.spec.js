import { expect, LOGINS, test } from "./support/fixtures";
import {
  blockLocation,
  disableWebGl,
  dragMap,
  getCards,
  listDrawnFeatures,
  LOCATION_GRANTED,
  moveMap,
  readCamera,
  tapFeature,
  waitForMap,
} from "./support/map";

// Without the pulse of live pins, the software renderer is idle between steps.
test.use({ contextOptions: { reducedMotion: "reduce" } });

const PIN_LAYER = "sahra-pin";
const CLUSTER_LAYER = "sahra-cluster";
const FULLY_VISIBLE = { ratio: 1 };

const getPinId = ({ lat, lng }) => `${lat.toFixed(4)},${lng.toFixed(4)}`;

async function findVenue(queryDatabase, name) {
  const [venue] = await queryDatabase("SELECT lat, lng FROM venues WHERE name = $1", [name]);
  return venue;
}

/** Zooms in on a venue's area and taps its pin. */
async function tapVenuePin(page, venue, zoom) {
  await moveMap(page, venue, zoom);
  return tapFeature(page, PIN_LAYER, ({ pinId }) => pinId === getPinId(venue));
}

function scrollPager(page, pageCount) {
  return page.getByTestId("map-pager").evaluate((pager, count) => {
    pager.scrollBy(count * (pager.clientWidth - 46), 0);
  }, pageCount);
}

async function expectMapCenter(page, { lat, lng }) {
  await expect
    .poll(async () => (await readCamera(page))?.center)
    .toEqual([expect.closeTo(lng, 4), expect.closeTo(lat, 4)]);
}

test.describe("with location granted", () => {
  test.use(LOCATION_GRANTED);

  test("pin, card, Event detail, and back to the same camera and selection", async ({
    page,
    openApp,
    queryDatabase,
  }) => {
    const venue = await findVenue(queryDatabase, "Pearl Static");
    await openApp("/map");

    await tapVenuePin(page, venue, 13.5);
    const card = getCards(page, /^Side B Sessions, Pearl Static/);
    await expect(card).toBeInViewport(FULLY_VISIBLE);
    await expect(card).toContainText(/\d\.\d km/);
    const camera = await waitForMap(page);

    await card.click();
    await expect(page.getByRole("heading", { name: "Side B Sessions" })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();

    await expect(card).toBeInViewport(FULLY_VISIBLE);
    expect(await waitForMap(page)).toEqual(camera);
  });

  test("swiping the cards eases the map to each one's pin, without a request", async ({
    page,
    openApp,
    queryDatabase,
    api,
  }) => {
    await page.emulateMedia({ reducedMotion: "no-preference" });
    await openApp("/map");
    await expect(getCards(page).first()).toContainText("km");
    await expect.poll(() => readCamera(page)).not.toBeNull();
    const requestUrls = [];
    page.on(
      "request",
      (request) => request.url().startsWith(api.url) && requestUrls.push(request.url()),
    );

    for (const index of [1, 2]) {
      const [, venueName] = (await getCards(page).nth(index).getAttribute("aria-label")).split(
        ", ",
      );
      await scrollPager(page, 1);
      await expectMapCenter(page, await findVenue(queryDatabase, venueName));
    }

    expect(requestUrls).toEqual([]);
  });

  test("a distant pin brings its card into view in a long pager", async ({
    page,
    openApp,
    queryDatabase,
  }) => {
    const venue = await findVenue(queryDatabase, "Tamr & Tonic");
    await openApp("/map");
    await page.getByRole("tab", { name: "Weekend" }).click();

    await tapVenuePin(page, venue, 12);

    await expect(getCards(page, /, Tamr & Tonic,/).first()).toBeInViewport(FULLY_VISIBLE);
    await expectMapCenter(page, venue);
  });

  test("three events in two bars at one hotel share a pin that leads to all three", async ({
    page,
    openApp,
    queryDatabase,
  }) => {
    const hotel = await findVenue(queryDatabase, "Lantern Room");
    await openApp("/map");

    const pin = await tapVenuePin(page, hotel, 13);

    expect(pin.listingCount).toBe(3);
    for (const position of [1, 2, 3]) {
      const name = new RegExp(`(Lantern Room|Upper Deck 52).*${position} of 3 here$`);
      await expect(getCards(page, name)).toBeInViewport(FULLY_VISIBLE);
      await scrollPager(page, 1);
    }
  });

  test("dragging the map changes the cards, and the recenter button restores them", async ({
    page,
    openApp,
  }) => {
    await openApp("/map");
    await expect(getCards(page).first()).toContainText("km");
    const nearestName = await getCards(page).first().getAttribute("aria-label");

    await dragMap(page, { fromY: 560, toY: 200 });
    await expect(getCards(page, nearestName)).toHaveCount(0);

    await page.getByRole("button", { name: "Show what's near me" }).click();
    await expect(getCards(page, nearestName)).toBeInViewport(FULLY_VISIBLE);
  });
});

test("with location denied: banner, cluster, pin, card, Event detail", async ({
  page,
  openApp,
  baseURL,
  queryDatabase,
}) => {
  const venue = await findVenue(queryDatabase, "Pearl Static");
  await blockLocation(page, baseURL);
  await openApp("/map");
  await expect(page.getByText("Location is off")).toBeVisible();
  const cityCamera = await waitForMap(page);
  expect(await listDrawnFeatures(page, "sahra-user-dot")).toEqual([]);

  await tapFeature(page, CLUSTER_LAYER);
  await expect.poll(async () => (await waitForMap(page)).zoom).toBeGreaterThan(cityCamera.zoom);

  await tapVenuePin(page, venue, 13.5);
  const card = getCards(page, /^Side B Sessions/);
  await expect(card).toBeInViewport(FULLY_VISIBLE);
  await expect(card).not.toContainText("km");

  await card.click();
  await expect(page.getByRole("heading", { name: "Side B Sessions" })).toBeVisible();
});

test("Event detail's venue row opens the map on that venue, each time", async ({
  page,
  openApp,
  queryDatabase,
}) => {
  const venue = await findVenue(queryDatabase, "Ninth Dune");
  const venueRow = page.getByRole("button", { name: /^Ninth Dune.*map/i });
  const card = getCards(page, /^Dune Frequency/);
  await openApp("/");
  await page.getByRole("button", { name: /^Dune Frequency/ }).click();

  await venueRow.click();
  await expect(card).toBeInViewport(FULLY_VISIBLE);
  await expectMapCenter(page, venue);

  await moveMap(page, { lat: venue.lat + 0.01, lng: venue.lng }, 12);
  await card.click();
  await venueRow.click();
  await expectMapCenter(page, venue);
});

test("when the map cannot load, the cards still lead to Event detail", async ({
  page,
  openApp,
}) => {
  await disableWebGl(page);
  await openApp("/map");
  await expect(page.getByText("The map isn't available")).toBeVisible();

  await page.getByRole("button", { name: /^Oud After Dark/ }).click();

  await expect(page.getByRole("heading", { name: "Oud After Dark" })).toBeVisible();
});

test("a manager moves the venue's pin by dragging the map", async ({
  page,
  openApp,
  queryDatabase,
}) => {
  const oldCoordinate = await findVenue(queryDatabase, "Copper Heron");
  await openApp("/venue/profile", { signedInAs: LOGINS.manager });
  await page.getByRole("button", { name: /^Pin on the map/ }).click();
  const picker = page.getByRole("dialog");
  const oldLatitude = picker.getByText(oldCoordinate.lat.toFixed(5));
  await expect(oldLatitude).toBeVisible();

  await dragMap(page, { fromY: 300, toY: 500 });
  await expect(oldLatitude).toHaveCount(0);
  await picker.getByRole("button", { name: "Set pin here" }).click();
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect
    .poll(async () => (await findVenue(queryDatabase, "Copper Heron")).lat)
    .toBeGreaterThan(oldCoordinate.lat);
});
