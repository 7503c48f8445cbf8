import { requestTable } from "../support/bookings";
import { expect, LOGINS, test } from "../support/fixtures";
import { findTonightEvent } from "../support/listings";
import { captureScreen } from "../support/screens";

test("not found", async ({ page, openApp }) => {
  await openApp("/no-such-page");
  await expect(page.getByText("We can’t find that page")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("error boundary", async ({ page, api, openApp, pageErrors }) => {
  const event = await findTonightEvent(api, "Oud After Dark");
  await page.route(`${api.url}/events/${event.id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...event, venue: null } }),
  );
  await openApp(`/event/${event.id}`);
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await captureScreen(page, "error");

  // React logs the render error that this test causes.
  expect(pageErrors.splice(0).join()).toContain("TypeError");
});

test("notification prompt", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.guest);
  const booking = await requestTable(api, token);
  await openApp(`/booking/${booking.id}`, { token, notificationPermission: "undetermined" });
  await expect(page.getByText("Hear when the venue replies")).toBeVisible();
  await captureScreen(page, "notification-prompt");
});

test("profile with notifications denied", async ({ page, openApp }) => {
  await openApp("/profile", { signedInAs: LOGINS.guest, notificationPermission: "denied" });
  await expect(page.getByText("Notifications are off")).toBeVisible();
  await captureScreen(page, "profile-notifications-denied");
});
