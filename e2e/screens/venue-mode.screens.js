import { expect, LOGINS, test } from "../support/fixtures";
import { getButton, getField } from "../support/locators";
import { captureScreen } from "../support/screens";
import { addSecondVenue, getCoverPath, pickPhotos } from "../support/venueMode";

const AS_MANAGER = { signedInAs: LOGINS.manager };

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function waitForSnackbarExit(page, message) {
  await page.getByText(message).waitFor();
  await page.getByText(message).waitFor({ state: "hidden" });
}

test("events", async ({ page, openApp }) => {
  await openApp("/venue/events", AS_MANAGER);
  await expect(getButton(page, /^Oud After Dark/).first()).toBeVisible();
  await captureScreen(page, "venue-events");

  await getButton(page, /^Actions for Late Keys/)
    .first()
    .click();
  await captureScreen(page, "venue-event-actions");

  await getButton(page, "Edit").click();
  await expect(getField(page, "Title")).toHaveValue("Late Keys");
  await captureScreen(page, "venue-event-editor");

  await getButton(page, /^(Delete|Cancel) event/).click();
  await captureScreen(page, "venue-event-removal");
});

test("events with long text, offline and empty", async ({ page, openApp, queryDatabase }) => {
  await queryDatabase(
    `UPDATE events SET title = 'An Evening of Oud, Qanun and Hand Drums by the Canal',
       status = CASE WHEN extract(day FROM starts_at) = 16 THEN 'cancelled' ELSE 'published' END`,
  );
  await openApp("/venue/events?view=drafts", AS_MANAGER);
  await expect(page.getByText("No drafts")).toBeVisible();
  await captureScreen(page, "venue-events-empty");

  await page.getByRole("tab", { name: "Upcoming" }).click();
  await expect(getButton(page, /^An Evening/).first()).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, "venue-events-offline");

  await page.getByRole("tab", { name: "Past" }).click();
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "venue-events-failed");
});

test("events loading", async ({ page, openApp }) => {
  await page.route(/\/events\?view=upcoming/, () => new Promise(() => {}));
  await openApp("/venue/events", AS_MANAGER);
  await expect(page.getByRole("tab", { name: "Upcoming" })).toBeVisible();
  await captureScreen(page, "venue-events-loading");
});

test("new weekly event with an offer", async ({ page, openApp }) => {
  await openApp("/venue/event/new", AS_MANAGER);
  await page.getByRole("switch", { name: /Repeat weekly/ }).click();
  await getButton(page, "Publish").click();
  await captureScreen(page, "venue-event-invalid");

  await getField(page, "Title").fill("Pink Hour");
  await getButton(page, "Add offer").click();
  await getField(page, "Offer title").fill("25% off food");
  await page.getByRole("radio", { name: "Percent off" }).click();
  await getField(page, "Usual price").fill("200");
  await getField(page, "Discount").fill("25");
  await captureScreen(page, "venue-offer-editor");

  await getButton(page, "Add to event").click();
  await getButton(page, /25% off food/).scrollIntoViewIfNeeded();
  await captureScreen(page, "venue-event-weekly");

  await getButton(page, "Publish").click();
  await waitForSnackbarExit(page, "4 nights published");
  await getButton(page, /^Pink Hour/)
    .first()
    .click();
  await getField(page, "Performer").fill("DJ Mina Orlane");
  await getButton(page, "Save changes").click();
  await page.getByRole("radio", { name: "This and following" }).click();
  await captureScreen(page, "venue-event-scope");
});

test("venue offers", async ({ page, openApp, queryDatabase }) => {
  await queryDatabase(
    "UPDATE offers SET deleted_at = now(), active = false WHERE event_id IS NULL",
  );
  await openApp("/venue/offer", AS_MANAGER);
  await expect(page.getByText("No venue offers yet")).toBeVisible();
  await captureScreen(page, "venue-offers-empty");

  await getButton(page, "New offer").click();
  await page.getByRole("radio", { name: "Set price" }).click();
  await getField(page, "Offer title").fill("Three courses and a glass of something, before nine");
  await getField(page, "Usual price").fill("1,200");
  await getField(page, "Offer price").fill("49,5");
  await getButton(page, "Save offer").click();
  await captureScreen(page, "venue-offer-invalid");

  await getField(page, "Offer price").fill("849");
  await getButton(page, "Save offer").click();
  await waitForSnackbarExit(page, "Offer saved");
  await expect(getButton(page, /^Pause Three courses/)).toBeVisible();
  await captureScreen(page, "venue-offers");
});

test("settings, profile and venues", async ({ page, openApp, queryDatabase }) => {
  await addSecondVenue(queryDatabase, LOGINS.manager);
  await openApp("/venue/settings", AS_MANAGER);
  await getButton(page, /Switch venue/).click();
  await captureScreen(page, "venue-switcher");

  await page.getByRole("radio", { name: /^Copper Heron/ }).click();
  await captureScreen(page, "venue-settings");

  await getButton(page, /Profile and photos/).click();
  await pickPhotos(page, ["brunch_01", "dj_02", "live_music_03"].map(getCoverPath));
  await expect(getButton(page, "Photo 3")).toBeVisible();
  await pickPhotos(page, { name: "menu.pdf", mimeType: "image/png", buffer: Buffer.from("%PDF") });
  await expect(getButton(page, "Dismiss upload")).toBeVisible();
  await page.route("**/photos", () => new Promise(() => {}));
  await pickPhotos(page, getCoverPath("dj_09"));
  await captureScreen(page, "venue-profile");

  await getButton(page, "Photo 2").click();
  await captureScreen(page, "venue-photo-actions");
});

test("inactive venues", async ({ page, openApp, queryDatabase }) => {
  await openApp("/venue/dashboard", { signedInAs: LOGINS.pendingManager });
  await expect(page.getByRole("heading", { name: "Pending approval" })).toBeVisible();
  await captureScreen(page, "venue-pending");

  await queryDatabase("UPDATE venues SET status = 'suspended' WHERE status = 'pending'");
  await getButton(page, "Check again").click();
  await expect(page.getByRole("heading", { name: "Venue suspended" })).toBeVisible();
  await captureScreen(page, "venue-suspended");
});
