import { expect, LOGINS, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";

const MANAGER = { signedInAs: LOGINS.manager };

test("dashboard", async ({ page, openApp }) => {
  await openApp("/venue/dashboard", MANAGER);
  await expect(page.getByText("bookings tonight")).toBeVisible();
  await captureScreen(page, "dashboard");

  await page.getByRole("tab", { name: "30 days" }).click();
  await page
    .getByRole("heading", { name: "Results" })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "dashboard-month");

  await page
    .getByRole("group", { name: /in savings$/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "dashboard-rankings");

  await page.context().setOffline(true);
  await page
    .getByText(/^Last updated/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "dashboard-offline");
});

test("dashboard of a new venue with a long name", async ({ page, openApp, queryDatabase }) => {
  await queryDatabase(
    "UPDATE venues SET status = 'active', name = 'The Saffron Courtyard Rooftop Bar and Kitchen' WHERE status = 'pending'",
  );
  await openApp("/venue/dashboard", { signedInAs: LOGINS.pendingManager });
  await expect(page.getByText("No results yet")).toBeVisible();
  await captureScreen(page, "dashboard-empty");
});

test("dashboard loading and failed", async ({ page, openApp, api }) => {
  const resultsUrl = `${api.url}/venues/*/results*`;
  await page.route(resultsUrl, () => {});
  await openApp("/venue/dashboard", MANAGER);
  await expect(page.getByRole("progressbar", { name: "Loading the dashboard" })).toBeVisible();
  await captureScreen(page, "dashboard-loading");

  await page.route(resultsUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "dashboard-failed");
});
