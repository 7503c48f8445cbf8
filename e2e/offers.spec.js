import { createHmac } from "node:crypto";

import jsQR from "jsqr";
import { PNG } from "pngjs";

import { encodeBase32 } from "../lib/domain/base32";
import { signInThroughUi } from "./support/accounts";
import { openDoorSession } from "./support/door";
import { expect, LOGINS, test } from "./support/fixtures";
import {
  disconnectApi,
  findTonightEvent,
  getOfferPath,
  readOfferCode,
  redeemCode,
  waitForStoredQuery,
} from "./support/listings";

const OFFER_TITLE = "25% off food";
const WINDOW_MS = 10_000;

/** Returns the window near the server's time in which the guest's secret gives code. */
async function findCodeWindow(api, token, event, code) {
  const offer = event.offers.find(({ title }) => title === OFFER_TITLE);
  const { secret } = await api.request("POST", `/offers/${offer.id}/secret`, { token });
  const serverWindow = Math.floor((await api.readServerTime()) / WINDOW_MS);

  return Array.from({ length: 20 }, (_, index) => serverWindow + 5 - index).find((codeWindow) => {
    const message = Buffer.alloc(8);
    message.writeBigUInt64BE(BigInt(codeWindow));
    const digest = createHmac("sha256", Buffer.from(secret, "base64")).update(message).digest();
    return encodeBase32(digest).startsWith(code);
  });
}

function setServerWindow(api, codeWindow) {
  return api.setClock(new Date(codeWindow * WINDOW_MS).toISOString());
}

let event;

test.beforeEach(async ({ api }) => {
  event = await findTonightEvent(api, "Oud After Dark");
});

test("acceptance check 5: the code changes, and the earlier one validates for one more window only", async ({
  page,
  api,
  openApp,
}) => {
  const { doorToken } = await openDoorSession(api);
  const { token } = await openApp(getOfferPath(event, OFFER_TITLE), { signedInAs: LOGINS.guest });
  const earlierCode = await readOfferCode(page);
  const codeWindow = await findCodeWindow(api, token, event, earlierCode);

  await expect(page.getByTestId("offer-code")).not.toHaveText(earlierCode);

  // The later window is tried first, because a confirmed code reads "already_used" from then on.
  await setServerWindow(api, codeWindow + 2);
  expect(await redeemCode(api, doorToken, earlierCode)).toMatchObject({ reason: "expired" });
  await setServerWindow(api, codeWindow + 1);
  expect(await redeemCode(api, doorToken, earlierCode)).toMatchObject({ status: "confirmed" });
});

test("in the dark theme a screenshot of the QR decodes to a code that the door confirms", async ({
  page,
  api,
  openApp,
}) => {
  const { doorToken } = await openDoorSession(api);
  const { token } = await openApp(getOfferPath(event, OFFER_TITLE), { signedInAs: LOGINS.guest });
  await readOfferCode(page);
  // The countdown has stepped, so the screen's entering transition is over.
  await expect(page.getByText(/^New code in [2-8] seconds$/)).toBeVisible();

  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const qrText = jsQR(data, width, height, { inversionAttempts: "dontInvert" }).data;

  expect(qrText).toMatch(/^SAHRA:[0-9a-f-]{36}:[A-Z2-7]{6}$/);
  const [, secretId, code] = qrText.split(":");
  await setServerWindow(api, (await findCodeWindow(api, token, event, code)) + 1);
  expect(await redeemCode(api, doorToken, code, secretId)).toMatchObject({ status: "confirmed" });
  await expect(page.getByRole("heading", { name: "Redeemed" })).toBeVisible();
});

test("with a clock 25 seconds fast and no signal, the code of an opened event validates", async ({
  page,
  api,
  openApp,
}) => {
  const { doorToken } = await openDoorSession(api);
  const offer = event.offers.find(({ title }) => title === OFFER_TITLE);
  await page.clock.install({ time: (await api.readServerTime()) + 25_000 });
  await openApp(`/event/${event.id}`, {
    signedInAs: LOGINS.guest,
    storageItems: { "sahra.clock": JSON.stringify({ state: { offsetMs: null }, version: 1 }) },
  });
  await waitForStoredQuery(page, offer.id);
  await page.waitForFunction((id) => `sahra.offerSecret.v1.${id}` in localStorage, offer.id);
  await disconnectApi(page, api);
  await page.reload();

  await page.getByRole("button", { name: `Use offer: ${OFFER_TITLE}` }).click();

  await expect(page.getByText("You're offline. Your code still works.")).toBeVisible();
  await expect(page.getByText(/^New code in [3-9] seconds$/)).toBeVisible();
  const result = await redeemCode(api, doorToken, await readOfferCode(page));
  expect(result).toMatchObject({ status: "confirmed" });
});

test("Use offer continues to the code after sign-in, and closing restores the brightness", async ({
  page,
  api,
  openApp,
}) => {
  await openApp(`/event/${event.id}`);

  await page.getByRole("button", { name: `Use offer: ${OFFER_TITLE}` }).click();
  await signInThroughUi(page, api, LOGINS.guest);
  await readOfferCode(page);
  await expect(page.locator("html")).toHaveAttribute("data-brightness", "raised");
  await page.getByRole("button", { name: "Close" }).click();

  await expect(page.getByRole("heading", { name: event.title })).toBeVisible();
  await expect(page.locator("html")).not.toHaveAttribute("data-brightness");
});
