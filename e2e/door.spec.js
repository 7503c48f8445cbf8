import { enterEmailedCode } from "./support/accounts";
import {
  buildDoorPhone,
  createCodeSource,
  DOOR_PIN,
  fillNewPin,
  openDoorSession,
  pairDoorDevice,
  pressPin,
  scanQr,
  typeCode,
} from "./support/door";
import { expect, LOGINS, test } from "./support/fixtures";
import { getButton, getHeading } from "./support/locators";

const OFFER_TITLE = "25% off food";
const NEW_PIN = "730584";

test("acceptance check 6: entering a redeemed code again shows Already used", async ({
  page,
  openApp,
  api,
  queryDatabase,
}) => {
  const guestToken = await api.signIn(LOGINS.guest);
  const getCode = await createCodeSource({ api, queryDatabase }, guestToken, OFFER_TITLE);
  await openApp("/door", (await openDoorSession(api)).doorPhone);
  await expect(getHeading(page, "Door mode")).toBeVisible();
  const { code } = await getCode();

  await typeCode(page, code.toLowerCase());
  await expect(getHeading(page, "Valid – 25% off food")).toBeVisible();
  await typeCode(page, code);

  await expect(getHeading(page, "Already used")).toBeVisible();
  await expect(page.getByText(/^Redeemed at 21:4\d\.$/)).toBeVisible();
});

test("acceptance check 7: 25% of AED 200 raises the savings total by AED 50", async ({
  page,
  openApp,
  openAppOnOtherDevice,
  api,
  queryDatabase,
}) => {
  const { token } = await openApp("/savings", { signedInAs: LOGINS.guest });
  const getCode = await createCodeSource({ api, queryDatabase }, token, OFFER_TITLE);
  const { totalSavedAmount } = await api.request("GET", "/me/savings", { token });
  const getTotal = (increase) =>
    page.getByText(`AED ${(Number(totalSavedAmount) + increase).toLocaleString("en-GB")}`).first();
  await expect(getTotal(0)).toBeVisible();
  const { doorPhone } = await openDoorSession(api);
  const { page: doorPage } = await openAppOnOtherDevice("/door", doorPhone);
  await expect(getHeading(doorPage, "Door mode")).toBeVisible();

  await scanQr(doorPage, (await getCode()).qrText);

  await expect(getHeading(doorPage, "Valid – 25% off food")).toBeVisible();
  await expect(getTotal(50)).toBeVisible();
});

test("acceptance check 8: 123456 is rejected with a reason and 482917 is accepted", async ({
  page,
  openApp,
  queryDatabase,
}) => {
  await queryDatabase("UPDATE venues SET door_pin_hash = NULL, pin_updated_at = NULL");
  await openApp("/venue/door-pin", { signedInAs: LOGINS.manager });

  await fillNewPin(page, "123456");
  await expect(
    page.getByText("That PIN is too easy to guess. Avoid runs like 123456."),
  ).toBeVisible();
  await fillNewPin(page, "482917");

  await expect(getHeading(page, "PIN is set")).toBeVisible();
  const venues = await queryDatabase("SELECT name FROM venues WHERE door_pin_hash IS NOT NULL");
  expect(venues).toEqual([{ name: "Copper Heron" }]);
});

test("acceptance check 9: Forgot PIN needs a fresh second factor", async ({
  page,
  openApp,
  api,
}) => {
  const pairing = await pairDoorDevice(api);
  const { token } = await openApp("/venue/door-pin", { signedInAs: LOGINS.manager });

  await page.getByRole("button", { name: /Forgot PIN/ }).click();
  await expect(getHeading(page, "Confirm it’s you")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "New PIN" })).toBeHidden();
  await expect(
    api.request("PUT", `/venues/${pairing.venueId}/door-pin`, { token, body: { pin: NEW_PIN } }),
  ).rejects.toThrow("fresh_mfa_required");

  await enterEmailedCode(page, api, LOGINS.manager);
  await fillNewPin(page, NEW_PIN);

  await expect(getHeading(page, "PIN is set")).toBeVisible();
  const body = { deviceToken: pairing.deviceToken, pin: NEW_PIN };
  expect(await api.request("POST", "/door/sessions", { body })).toHaveProperty("token");
});

test("acceptance check 12: a ticked booking is arrived and the dashboard counts it", async ({
  page,
  openApp,
  openAppOnOtherDevice,
  queryDatabase,
}) => {
  await openApp("/venue/dashboard", { signedInAs: LOGINS.manager });
  await expect(page.getByLabel(/^Arrivals, 9,/)).toBeVisible();
  const { page: doorPage } = await openAppOnOtherDevice("/venue/dashboard", {
    signedInAs: LOGINS.manager,
  });
  await getButton(doorPage, "Door mode").click();
  await getButton(doorPage, "Pair this device").click();
  await pressPin(doorPage, DOOR_PIN);

  await doorPage.getByRole("tab", { name: "Arrivals 9/20" }).click();
  await getButton(doorPage, "Mark arrived: Karim Odell").click();

  await expect(page.getByLabel(/^Arrivals, 10,/)).toBeVisible();
  await expect(doorPage.getByRole("tab", { name: "Arrivals 10/20" })).toBeVisible();
  const bookings = await queryDatabase(
    `SELECT status FROM bookings JOIN profiles ON profiles.id = profile_id
     WHERE display_name = 'Karim Odell' AND night = '2027-01-15'`,
  );
  expect(bookings).toEqual([{ status: "arrived" }]);
});

test("an offline scan survives a restart and is confirmed on reconnecting", async ({
  page,
  openApp,
  api,
  queryDatabase,
}) => {
  const token = await api.signIn(LOGINS.secondGuest);
  const getCode = await createCodeSource({ api, queryDatabase }, token, OFFER_TITLE);
  await openApp("/door", (await openDoorSession(api)).doorPhone);
  await expect(page.getByRole("tab", { name: "Arrivals 9/20" })).toBeVisible();
  await page.route(`${api.url}/**`, (route) => route.abort());

  await scanQr(page, (await getCode()).qrText);
  await expect(getHeading(page, "Saved, not checked yet")).toBeVisible();
  await page.goto("/profile");
  await expect(page.getByText("1 waiting to sync")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Arrivals 9/20" })).toBeVisible();
  await api.setClock("2027-01-15T22:10:00+04:00");
  await page.unrouteAll();
  await page.reload();

  await expect(page.getByText("1 item synced")).toBeVisible();
  expect((await api.request("GET", "/me/savings", { token })).totalSavedAmount).toBe("50.00");
});

test("leaving door mode needs the PIN, and venue mode a new second factor", async ({
  page,
  openApp,
  api,
}) => {
  const doorPhone = buildDoorPhone(await pairDoorDevice(api));
  await openApp("/profile", { ...doorPhone, signedInAs: LOGINS.manager });
  await page.getByRole("switch", { name: "Venue mode" }).click();
  await getButton(page, "Door mode").click();
  await pressPin(page, DOOR_PIN);

  await getButton(page, "Exit").click();
  await pressPin(page, NEW_PIN);
  await expect(page.getByText("Wrong PIN. 4 tries left.")).toBeVisible();
  await pressPin(page, DOOR_PIN);

  await expect(getHeading(page, "Confirm it’s you")).toBeVisible();
  await page.getByRole("button", { name: /Open door mode/ }).click();
  await pressPin(page, DOOR_PIN);
  await expect(getButton(page, "Type a code")).toBeVisible();
});

test("a manager resets a forgotten PIN from the keypad of a signed-out door phone", async ({
  page,
  openApp,
  api,
}) => {
  await openApp("/door", (await openDoorSession(api)).doorPhone);
  await getButton(page, "Exit").click();
  await getButton(page, "Forgot PIN").click();
  await getButton(page, "Continue as a manager").click();

  await page.getByRole("textbox", { name: "Email" }).fill(LOGINS.manager);
  await getButton(page, "Email me a code").click();
  for (const stepText of [/We sent a 6-digit code/, /sign in with a second code/, /fresh code/]) {
    await expect(page.getByText(stepText)).toBeVisible();
    await enterEmailedCode(page, api, LOGINS.manager);
  }
  await fillNewPin(page, NEW_PIN);

  await expect(getHeading(page, "PIN is set")).toBeVisible();
});

test("changing the PIN locks an open door at once", async ({ page, openApp, api }) => {
  await openApp("/door", (await openDoorSession(api)).doorPhone);
  await expect(page.getByRole("tab", { name: "Arrivals 9/20" })).toBeVisible();
  const token = await api.signIn(LOGINS.manager);
  const [venue] = (await api.request("GET", "/me/venues", { token })).items;

  const body = { pin: NEW_PIN, currentPin: DOOR_PIN };
  await api.request("PUT", `/venues/${venue.id}/door-pin`, { token, body });

  await expect(getHeading(page, "Enter the door PIN")).toBeVisible();
  await pressPin(page, NEW_PIN);
  await expect(getButton(page, "Type a code")).toBeVisible();
});
