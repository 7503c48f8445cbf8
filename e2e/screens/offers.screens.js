import { openDoorSession } from "../support/door";
import { expect, LOGINS, test } from "../support/fixtures";
import { findTonightEvent, getOfferPath, readOfferCode, redeemCode } from "../support/listings";
import { captureScreen } from "../support/screens";

const AS_GUEST = { signedInAs: LOGINS.guest };

test("offer code, from shown to used", async ({ page, api, openApp }) => {
  const { doorToken } = await openDoorSession(api);
  const event = await findTonightEvent(api, "Oud After Dark");
  await openApp(getOfferPath(event, "25% off food"), AS_GUEST);
  await readOfferCode(page);
  await captureScreen(page, "offer");

  await page.context().setOffline(true);
  await expect(page.getByText("Your code still works")).toBeVisible();
  await captureScreen(page, "offer-offline");

  await redeemCode(api, doorToken, await readOfferCode(page));
  await page.context().setOffline(false);
  await expect(page.getByText("All time")).toBeVisible();
  await captureScreen(page, "offer-redeemed");

  await page.reload();
  await expect(page.getByText("Already used tonight")).toBeVisible();
  await captureScreen(page, "offer-used");
});

test("offer that is not valid yet, then ended", async ({ page, api, openApp }) => {
  const event = await findTonightEvent(api, "Brass on the Creek");
  await openApp(getOfferPath(event, "Set menu AED 149"), AS_GUEST);
  await expect(page.getByText("Not valid yet")).toBeVisible();
  await captureScreen(page, "offer-upcoming");

  await api.setClock("2027-01-16T02:00:00+04:00");
  await page.reload();
  await expect(page.getByText("This offer has ended")).toBeVisible();
  await captureScreen(page, "offer-ended");
});

test("offer offline without a secret", async ({ page, api, openApp }) => {
  const event = await findTonightEvent(api, "Oud After Dark");
  await page.route(`${api.url}/offers/**`, (route) => route.abort());
  await openApp(getOfferPath(event, "25% off food"), AS_GUEST);
  await expect(page.getByText("Connect once to get your code")).toBeVisible();
  await captureScreen(page, "offer-no-secret");
});

test("savings", async ({ page, openApp }) => {
  await openApp("/savings", AS_GUEST);
  await expect(page.getByText("Saved this month")).toBeVisible();
  await captureScreen(page, "savings");
});

test("savings of a new guest", async ({ page, api, openApp }) => {
  const signUpFields = { displayName: "Maya", birthDate: "1995-04-02" };
  await openApp("/savings", { token: await api.signIn("maya@example.com", signUpFields) });
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await captureScreen(page, "savings-empty");
});
