import { expect, LOGINS, test } from "../support/fixtures";
import {
  disconnectApi,
  findTonightEvent,
  getListingCard,
  waitForStoredQuery,
} from "../support/listings";
import { captureScreen } from "../support/screens";

const LONG_TITLE = "An Extraordinarily Long Evening of Oud, Qanun and Stories ليلة العود";
const LONG_VENUE_NAME = "The Copper Heron Rooftop Terrace and Listening Room at Marasi";

test("Tonight", async ({ page, openApp }) => {
  await openApp("/");
  await expect(getListingCard(page, "Dune Frequency")).toBeVisible();
  await captureScreen(page, "tonight");
  await page.getByRole("tab", { name: "Weekend" }).click();
  await captureScreen(page, "tonight-weekend");
  await page.getByRole("tab", { name: "Live now" }).click();
  await captureScreen(page, "tonight-live");
  await page.getByRole("checkbox", { name: "Brunch" }).click();
  await captureScreen(page, "tonight-empty");
});

test("calendar", async ({ page, openApp }) => {
  await openApp("/");
  await page.getByRole("button", { name: "Pick a night" }).click();
  await captureScreen(page, "tonight-calendar");
  await page.getByRole("radio", { name: "Saturday 23 January" }).click();
  await expect(getListingCard(page, "Bakers' Table")).toBeVisible();
  await captureScreen(page, "tonight-later-night");
});

test("Tonight while loading", async ({ page, api, openApp }) => {
  await page.route(`${api.url}/events*`, () => {});
  await openApp("/");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "tonight-loading");
});

test("Tonight offline", async ({ page, api, openApp }) => {
  await openApp("/");
  await waitForStoredQuery(page, "tonight");
  await disconnectApi(page, api);
  await page.reload();
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await captureScreen(page, "tonight-offline");
});

test("Tonight offline without a cache", async ({ page, api, openApp }) => {
  await disconnectApi(page, api);
  await openApp("/");
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "tonight-no-cache");
});

test("Event detail and venue page", async ({ page, api, openApp }) => {
  const event = await findTonightEvent(api, "Oud After Dark");
  await openApp(`/event/${event.id}`, { signedInAs: LOGINS.guest });
  await expect(page.getByRole("heading", { name: event.title })).toBeVisible();
  await captureScreen(page, "event");
  await page.getByRole("button", { name: /^More at/ }).click();
  await expect(page.getByRole("heading", { name: "Coming nights" })).toBeVisible();
  await captureScreen(page, "event-venue");
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 400);
  await captureScreen(page, "event-venue-scrolled");
});

test("long text and photos", async ({ page, api, openApp, queryDatabase }) => {
  const event = await findTonightEvent(api, "Brass on the Creek");
  await queryDatabase("UPDATE events SET title = $1, performer = $1 WHERE id = $2", [
    LONG_TITLE,
    event.id,
  ]);
  await queryDatabase("UPDATE venues SET name = $1, photos = $2 WHERE id = $3", [
    LONG_VENUE_NAME,
    ["/photos/1", "/photos/2"],
    event.venueId,
  ]);
  await page.route(`${api.url}/photos/**`, (route) =>
    route.fulfill({ path: "assets/covers/brunch_15.webp" }),
  );
  await openApp(`/event/${event.id}`);
  await expect(page.getByText("1 of 2")).toBeVisible();
  await captureScreen(page, "event-long");
  await page.getByRole("button", { name: /^More at/ }).click();
  await expect(page.getByRole("heading", { name: "Coming nights" })).toBeVisible();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 400);
  await captureScreen(page, "event-venue-long");
});

test("cancelled event", async ({ page, api, openApp, queryDatabase }) => {
  const event = await findTonightEvent(api, "Oud After Dark");
  await queryDatabase("UPDATE events SET status = 'cancelled' WHERE id = $1", [event.id]);
  await openApp(`/event/${event.id}`);
  await expect(page.getByText("This night has been cancelled.")).toBeVisible();
  await captureScreen(page, "event-cancelled");
});

test("Event detail offline, from its listing", async ({ page, api, openApp }) => {
  await openApp("/");
  await waitForStoredQuery(page, "tonight");
  await disconnectApi(page, api);
  await getListingCard(page, "Dune Frequency").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "event-from-listing");
});

test("Event detail while loading", async ({ page, api, openApp }) => {
  const event = await findTonightEvent(api, "Oud After Dark");
  await page.route(`${api.url}/events/*`, () => {});
  await openApp(`/event/${event.id}`);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "event-loading");
});
