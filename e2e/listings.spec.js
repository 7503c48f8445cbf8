import { signInThroughUi } from "./support/accounts";
import { expect, LOGINS, test } from "./support/fixtures";
import {
  disconnectApi,
  findTonightEvent,
  getListingCard,
  waitForStoredQuery,
} from "./support/listings";

const INSERT_THOUSAND_EVENTS = `
  INSERT INTO events (venue_id, title, kind, starts_at, ends_at, status)
  SELECT venues.id, 'Night ' || number, (ARRAY['dj', 'live_music'])[1 + number % 2],
         timestamptz '2027-01-15 23:00+04' + number * interval '10 seconds',
         timestamptz '2027-01-16 05:00+04', 'published'
  FROM venues, generate_series(1, 1000) AS number
  WHERE venues.name = 'Copper Heron'`;

test.describe("at 21:00", () => {
  test.use({ now: "2027-01-15T21:00:00+04:00" });

  test("acceptance check 2: an event from 20:00 to 02:00 is under Live now with the Live badge", async ({
    page,
    api,
    openApp,
  }) => {
    const { startsAt, endsAt } = await findTonightEvent(api, "Rosé Hour");
    expect([startsAt, endsAt]).toEqual(["2027-01-15T16:00:00Z", "2027-01-15T22:00:00Z"]);
    await openApp("/");

    await page.getByRole("tab", { name: "Live now" }).click();
    await page.getByRole("checkbox", { name: "Ladies night" }).click();

    await expect(
      getListingCard(page, "Rosé Hour").getByText("Live", { exact: true }),
    ).toBeVisible();
    await expect(getListingCard(page, "Skyline Social")).toBeHidden();
  });
});

test("acceptance check 11: offline, Tonight shows the cached list and when it was updated", async ({
  page,
  api,
  openApp,
}) => {
  await openApp("/");
  await waitForStoredQuery(page, "tonight");

  await disconnectApi(page, api);
  await page.reload();

  await expect(page.getByText(/^Last updated 21:4\d$/)).toBeVisible();
  await expect(getListingCard(page, "Oud After Dark")).toBeVisible();
});

test("the offline notice goes away by itself on reconnecting", async ({ page, openApp }) => {
  await openApp("/");
  await expect(getListingCard(page, "Oud After Dark")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();

  const refetch = page.waitForResponse(/\/events\?slot=tonight/);
  await page.context().setOffline(false);

  await refetch;
  await expect(page.getByText("You're offline")).toBeHidden();
});

test("an event that was opened before opens offline", async ({ page, api, openApp }) => {
  const event = await findTonightEvent(api, "Oud After Dark");
  await openApp(`/event/${event.id}`);
  await waitForStoredQuery(page, event.id);

  await disconnectApi(page, api);
  await page.reload();

  await expect(page.getByText(event.description)).toBeVisible();
  await expect(page.getByRole("status").getByText(/^Last updated/)).toBeVisible();
});

test.describe("on a phone set to London", () => {
  test.use({ timezoneId: "Europe/London" });

  test("a start at 20:30 UTC reads Saturday 00:30, Dubai time", async ({ page, api, openApp }) => {
    const event = await findTonightEvent(api, "Warehouse Hours");
    expect(event.startsAt).toBe("2027-01-15T20:30:00Z");

    await openApp(`/event/${event.id}`);

    await expect(page.getByText("Fri night, Sat 00:30–05:30")).toBeVisible();
    await expect(page.getByText(/^Starts in .* Dubai time$/)).toBeVisible();
  });
});

test("the calendar leads to a later night, its event and its venue", async ({ page, openApp }) => {
  await openApp("/");

  await page.getByRole("button", { name: "Pick a night" }).click();
  await page.getByRole("radio", { name: "Friday 5 February" }).click();
  await page.getByRole("button", { name: "Next night" }).click();
  await page.getByRole("button", { name: /^Late Keys,.*Sat 6 Feb, 18:00/ }).click();
  await page.getByRole("button", { name: /^More at Copper Heron/ }).click();

  await expect(page.getByText("Lounge · Business Bay")).toBeVisible();
});

test("the venue row opens the map on that venue", async ({ page, openApp }) => {
  await openApp("/");
  await getListingCard(page, "Dune Frequency").click();

  await page.getByRole("button", { name: /^Ninth Dune,.*Show on the map$/ }).click();

  await expect(page.getByRole("tab", { name: "Map" })).toHaveAttribute("aria-selected", "true");
  await expect(getListingCard(page, "Dune Frequency")).toBeInViewport();
});

test("with 1,000 listings only rows near the screen are mounted, and a chip sends no request", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await queryDatabase(INSERT_THOUSAND_EVENTS);
  const cards = page.getByRole("button", { name: /, (Live since|Tonight,|Fri night,) / });
  await openApp("/");
  await waitForStoredQuery(page, "weekend");
  await expect(getListingCard(page, "Dune Frequency")).toBeVisible();
  const requestUrls = [];
  page.on(
    "request",
    (request) => request.url().startsWith(api.url) && requestUrls.push(request.url()),
  );

  await page.getByRole("checkbox", { name: "Live music" }).click();
  await expect(getListingCard(page, "Dune Frequency")).toBeHidden();
  await page.getByRole("heading", { name: "Starting later" }).hover();
  await page.mouse.wheel(0, 300);

  await expect(getListingCard(page, "Night 1")).toBeInViewport();
  expect(await cards.count()).toBeLessThan(40);
  expect(requestUrls).toEqual([]);
});

test("Add to a plan opens its sheet after sign-in", async ({ page, api, openApp }) => {
  await openApp("/");
  await getListingCard(page, "Dune Frequency").click();

  await page.getByRole("button", { name: "Add to a plan" }).click();
  await signInThroughUi(page, api, LOGINS.guest);

  await expect(page.getByRole("dialog", { name: "Add to a plan" })).toBeVisible();
});
