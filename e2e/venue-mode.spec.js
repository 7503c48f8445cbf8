import { enterEmailedCode, signInThroughUi } from "./support/accounts";
import { expect, LOGINS, test } from "./support/fixtures";
import { getButton, getField } from "./support/locators";
import { getCards } from "./support/map";
import { addSecondVenue, getCoverPath, pickDateTime, pickPhotos } from "./support/venueMode";

const AS_MANAGER = { signedInAs: LOGINS.manager };

test("a manager publishes a weekly ladies night, and a signed-out guest finds it", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
  queryDatabase,
}) => {
  await openApp("/profile");
  await getButton(page, "Sign in").click();
  await signInThroughUi(page, api, LOGINS.manager);
  const [{ address }] = await queryDatabase(
    "SELECT coalesce(mfa_email, email) AS address FROM profiles WHERE email = $1",
    [LOGINS.manager],
  );
  await expect(page.getByRole("heading", { name: "Confirm it’s you" })).toBeVisible();
  await enterEmailedCode(page, api, address);
  await page.getByRole("switch", { name: /Venue mode/ }).click();

  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, /Profile and photos/).click();
  await pickPhotos(page, getCoverPath("ladies_night_03"));
  await expect(getButton(page, "Photo 1, cover")).toBeVisible();
  await getButton(page, "Back").click();

  await page.getByRole("tab", { name: "Events" }).click();
  await getButton(page, "New event").click();
  await getField(page, "Title").fill("Pink Hour");
  await page.getByRole("radio", { name: "Ladies night" }).click();
  await pickDateTime(page, "Starts", "2027-01-15T21:50");
  await pickDateTime(page, "Ends", "02:00");
  await expect(getButton(page, "Ends, Sat 16 Jan, 02:00")).toBeVisible();
  await page.getByRole("switch", { name: /Repeat weekly/ }).click();
  await getButton(page, "Add offer").click();
  await getField(page, "Offer title").fill("2 for 1 spritzes");
  await getField(page, "Usual price").fill("٤٩٫٥");
  await expect(page.getByText("Save AED 49.50")).toBeVisible();
  await getButton(page, "Add to event").click();
  await getButton(page, "Publish").click();
  await expect(page.getByText("4 nights published")).toBeVisible();
  await expect(getButton(page, /^Pink Hour, Tonight, 21:50–02:00/)).toBeVisible();

  const { page: guestPage } = await openAppOnOtherDevice("/", {
    contextOptions: { reducedMotion: "reduce" },
  });
  const card = getButton(guestPage, /^Pink Hour, Copper Heron.*2 for 1 spritzes/);
  await expect(card.locator("img[src*='/photos/']")).toBeVisible();

  await guestPage.getByRole("checkbox", { name: "Ladies night" }).click();
  await guestPage.getByRole("tab", { name: "Map" }).click();
  await expect(getCards(guestPage, /^Pink Hour, Copper Heron/)).toBeVisible();
});

test("a cancelled night stays cancelled when its series is renamed", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  const venueId = await addSecondVenue(queryDatabase, LOGINS.manager);
  const token = await api.signIn(LOGINS.manager);
  const times = { startsAt: "2027-01-16T21:00+04:00", endsAt: "2027-01-17T01:00+04:00" };
  const body = { title: "Side A", kind: "dj", status: "published", weekCount: 4, ...times };
  await api.request("POST", `/venues/${venueId}/events`, { token, body });
  await openApp(`/venue/events?venueId=${venueId}`, { token });

  await getButton(page, /^Actions for Side A, Sat 23 Jan/).click();
  await getButton(page, "Cancel event").click();
  await expect(page.getByRole("heading", { name: "Cancel Side A?" })).toBeVisible();
  await getButton(page, "Cancel event").click();
  await getButton(page, /^Side A, Sat 16 Jan/).click();
  await getField(page, "Title").fill("Side B");
  await getButton(page, "Save changes").click();
  await page.getByRole("radio", { name: "This and following" }).click();
  await getButton(page, "Save 3 nights").click();

  await expect(getButton(page, /^Side B, /)).toHaveCount(3);
  await expect(getButton(page, /^Side A, Sat 23 Jan.*Cancelled$/)).toBeVisible();
});

test("leaving an edited event asks first", async ({ page, openApp }) => {
  await openApp("/venue/events", AS_MANAGER);
  await getButton(page, "New event").click();
  await getField(page, "Title").fill("Half an idea");

  await getButton(page, "Close").click();
  await getButton(page, "Keep editing").click();
  await expect(getField(page, "Title")).toHaveValue("Half an idea");

  await getButton(page, "Close").click();
  await getButton(page, "Discard changes").click();
  await expect(page.getByRole("tab", { name: "Upcoming" })).toBeVisible();
});

test("venue mode survives a restart until it is turned off", async ({ page, openApp }) => {
  await openApp("/profile", AS_MANAGER);
  await page.getByRole("switch", { name: /Venue mode/ }).click();
  await expect(page.getByRole("tab", { name: "Dashboard" })).toBeVisible();

  await page.goto("/");
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: /Venue mode/ }).click();
  await expect(page.getByRole("tab", { name: "Profile", selected: true })).toBeVisible();

  await page.goto("/");
  await expect(page.getByRole("tab", { name: "My nights" })).toBeVisible();
});

test("a venue suspended in the console closes at the next request", async ({
  page,
  openApp,
  queryDatabase,
}) => {
  await openApp("/venue/events", AS_MANAGER);
  await expect(getButton(page, /^Oud After Dark/).first()).toBeVisible();

  await queryDatabase("SELECT suspend_venue(id) FROM venues WHERE name = 'Copper Heron'");
  await page.getByRole("tab", { name: "Past" }).click();

  await expect(page.getByRole("heading", { name: "Venue suspended" })).toBeVisible();
});
