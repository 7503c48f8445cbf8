import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

/** Returns the card of the listing with this title. */
export function getListingCard(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title},`) });
}

/** Returns the detail of tonight's or a running event, with its venue and offers. */
export async function findTonightEvent(api, title) {
  const { items } = await api.request("GET", "/events?slot=tonight&includeLive=true");
  return api.request("GET", `/events/${items.find((item) => item.title === title).id}`);
}

export function getOfferPath(event, offerTitle) {
  const offer = event.offers.find(({ title }) => title === offerTitle);
  return `/offer/${offer.id}?eventId=${event.id}`;
}

export async function readOfferCode(page) {
  const code = page.getByTestId("offer-code");
  await expect(code).toHaveText(/^[A-Z2-7]{6}$/);
  return code.textContent();
}

/** Waits until the app has stored a response whose query key includes keyPart. */
export function waitForStoredQuery(page, keyPart) {
  return page.waitForFunction(
    (part) => Object.keys(localStorage).some((key) => key.includes("Query") && key.includes(part)),
    keyPart,
  );
}

/** Makes the API unreachable, while the app itself still loads, as it does on a phone. */
export async function disconnectApi(page, api) {
  await page.route(`${api.url}/**`, (route) => route.abort("internetdisconnected"));
}

/** Submits code as the door does, and returns the result. */
export function redeemCode(api, doorToken, code, secretId) {
  const body = { id: randomUUID(), code, secretId };
  return api.request("POST", "/redemptions", { token: doorToken, body });
}
