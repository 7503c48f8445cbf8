import { expect, LOGINS, test } from "../support/fixtures";
import {
  blockLocation,
  disableWebGl,
  LOCATION_GRANTED,
  moveMap,
  tapFeature,
  waitForMap,
} from "../support/map";
import { captureScreen } from "../support/screens";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function captureMap(page, screenName) {
  await waitForMap(page);
  await captureScreen(page, screenName);
}

test.describe("with location", () => {
  test.use(LOCATION_GRANTED);

  test("map", async ({ page, openApp, queryDatabase }) => {
    await openApp("/map");
    await captureMap(page, "map-nearby");

    const [hotel] = await queryDatabase("SELECT lat, lng FROM venues WHERE name = 'Lantern Room'");
    await moveMap(page, hotel, 12.5);
    await captureMap(page, "map-shared-pin");

    await moveMap(page, { lat: 25.0, lng: 55.4 }, 12);
    await expect(page.getByText("Nothing in this area")).toBeVisible();
    await captureMap(page, "map-empty-area");

    await page.getByRole("button", { name: "Show all" }).click();
    await page.getByRole("tab", { name: "Weekend" }).click();
    await tapFeature(page, "sahra-cluster");
    await captureMap(page, "map-weekend");

    await page.context().setOffline(true);
    await expect(page.getByText("You're offline")).toBeVisible();
    await captureScreen(page, "map-offline");
  });

  test("map with long text", async ({ page, openApp, queryDatabase }) => {
    await queryDatabase(
      "UPDATE events SET title = 'An Evening of Oud, Qanun and Hand Drums by the Canal'",
    );
    await queryDatabase("UPDATE offers SET title = 'Two for one on every signature cocktail'");
    await queryDatabase("UPDATE venues SET name = name || ' Rooftop Bar and Kitchen'");
    await openApp("/map");
    await captureMap(page, "map-long-text");
  });

  for (const [screenName, locationAccess, noticeTitle] of [
    ["map-approximate", { isApproximate: true }, "Approximate location"],
    ["map-services-off", { areServicesEnabled: false }, "Location services are off"],
    ["map-denied", { permission: "denied" }, "Location is off"],
  ]) {
    test(screenName, async ({ page, openApp }) => {
      await openApp("/map", { previewConfig: { locationAccess } });
      await expect(page.getByText(noticeTitle)).toBeVisible();
      await captureMap(page, screenName);
    });
  }

  test("map without a position fix", async ({ page, openApp }) => {
    await page.context().setGeolocation(null);
    await openApp("/map");
    await expect(page.getByText(/^We can.t find you/)).toBeVisible();
    await captureMap(page, "map-no-fix");
  });

  test("map unavailable", async ({ page, openApp }) => {
    await disableWebGl(page);
    await openApp("/map");
    await expect(page.getByText("The map isn't available")).toBeVisible();
    await captureScreen(page, "map-unavailable");
  });

  test("map loading and failed", async ({ page, openApp, api }) => {
    await page.route(`${api.url}/events*`, () => {});
    await openApp("/map");
    await expect(page.getByRole("progressbar", { name: "Loading nights" })).toBeVisible();
    await captureScreen(page, "map-loading");

    await page.route(`${api.url}/events*`, (route) => route.abort());
    await page.reload();
    await expect(page.getByText("The listings didn't load")).toBeVisible();
    await captureMap(page, "map-failed");
  });
});

test("map before the location prompt, and with an empty slot", async ({ page, openApp }) => {
  await openApp("/map");
  await expect(page.getByText("See what's near you")).toBeVisible();
  await captureMap(page, "map-not-asked");

  await page.getByRole("tab", { name: "Live now" }).click();
  await page.getByRole("checkbox", { name: "Brunch" }).click();
  await expect(page.getByText("Nothing listed for this slot yet.")).toBeVisible();
  await captureMap(page, "map-empty-slot");
});

test("map with location blocked", async ({ page, openApp, baseURL }) => {
  await blockLocation(page, baseURL);
  await openApp("/map");
  await expect(page.getByText("Location is off")).toBeVisible();
  await captureMap(page, "map-blocked");
});

test.describe("in London", () => {
  test.use({ ...LOCATION_GRANTED, geolocation: { latitude: 51.5, longitude: -0.12 } });

  test("map far from Dubai", async ({ page, openApp }) => {
    await openApp("/map");
    await expect(page.getByText("You're not in Dubai right now")).toBeVisible();
    await captureMap(page, "map-far-away");
  });
});

test("pin picker", async ({ page, openApp }) => {
  await openApp("/venue/profile", { signedInAs: LOGINS.manager });
  await page.getByRole("button", { name: /^Pin on the map/ }).click();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await captureScreen(page, "pin-picker");

  await page.getByRole("button", { name: "Type the coordinates" }).click();
  await page.getByLabel("Latitude and longitude").fill("55.264, 25.186");
  await page.getByRole("button", { name: "Set pin here" }).click();
  await captureScreen(page, "pin-picker-typed");
});
