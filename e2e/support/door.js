import { createHmac } from "node:crypto";

import { expect, LOGINS } from "./fixtures";

export const DOOR_PIN = "482917";
const BASE32_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567";

/** Pairs a device with the seeded manager's venue, and returns the app's stored pairing. */
export async function pairDoorDevice(api, name = "Front door") {
  const token = await api.signIn(LOGINS.manager);
  const [venue] = (await api.request("GET", "/me/venues", { token })).items;
  const path = `/venues/${venue.id}/door-devices`;
  const { id, deviceToken } = await api.request("POST", path, { token, body: { name } });
  return { deviceId: id, deviceToken, venueId: venue.id, venueName: venue.name };
}

/** Returns the openApp options of a paired phone. */
export function buildDoorPhone(pairing, doorToken = null) {
  const state = { pairing, doorToken, lockedUntil: null };
  return { storageItems: { "secureStore:sahra.door.v1": JSON.stringify(state) } };
}

/** Returns a door token, and the openApp options of a signed-out phone that is in door mode. */
export async function openDoorSession(api) {
  const pairing = await pairDoorDevice(api);
  const body = { deviceToken: pairing.deviceToken, pin: DOOR_PIN };
  const { token } = await api.request("POST", "/door/sessions", { body });
  return { doorToken: token, doorPhone: buildDoorPhone(pairing, token) };
}

/** Returns getCode(), which gives { code, qrText } as the guest's screen shows them now. */
export async function createCodeSource({ api, queryDatabase }, guestToken, offerTitle) {
  const [offer] = await queryDatabase(
    `SELECT offers.id FROM offers JOIN venues ON venues.id = venue_id
     WHERE name = 'Copper Heron' AND title = $1 AND $2 BETWEEN valid_from AND valid_to`,
    [offerTitle, new Date(await api.readServerTime())],
  );
  const path = `/offers/${offer.id}/secret`;
  const { id, secret } = await api.request("POST", path, { token: guestToken });

  return async function getCode() {
    const window = Buffer.alloc(8);
    window.writeBigUInt64BE(BigInt(Math.floor((await api.readServerTime()) / 10_000)));
    const digest = createHmac("sha256", Buffer.from(secret, "base64")).update(window).digest();
    const bits = digest.readUInt32BE(0);
    const code = [27, 22, 17, 12, 7, 2].map((shift) => BASE32_ALPHABET[(bits >>> shift) & 31]);
    return { code: code.join(""), qrText: `SAHRA:${id}:${code.join("")}` };
  };
}

export async function pressPin(page, pin) {
  await expect(page.getByRole("img", { name: "0 of 6 digits entered" })).toBeVisible();
  for (const digit of pin) await page.getByRole("button", { name: digit, exact: true }).click();
}

export async function scanQr(page, qrText) {
  await page.getByRole("textbox", { name: "QR text" }).fill(qrText);
}

export async function typeCode(page, code) {
  await page.getByRole("button", { name: "Type a code" }).click();
  await page.getByRole("textbox", { name: "Offer code" }).fill(code);
}

export async function fillNewPin(page, pin) {
  await page.getByRole("textbox", { name: "New PIN" }).fill(pin);
  await page.getByRole("textbox", { name: "Repeat PIN" }).fill(pin);
  await page.getByRole("button", { name: "Save PIN" }).click();
}
