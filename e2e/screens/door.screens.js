import {
  buildDoorPhone,
  createCodeSource,
  fillNewPin,
  openDoorSession,
  pairDoorDevice,
  pressPin,
  scanQr,
  typeCode,
} from "../support/door";
import { expect, LOGINS, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { captureScreen, captureWithText } from "../support/screens";

const WRONG_PIN = "905172";

test("door keypad", async ({ page, openApp, api }) => {
  await openApp("/door", buildDoorPhone(await pairDoorDevice(api)));
  await captureWithText(page, "Enter the door PIN", "door-keypad");
  await pressPin(page, WRONG_PIN);
  await captureWithText(page, "4 tries left", "door-keypad-wrong");
  for (let count = 0; count < 4; count += 1) await pressPin(page, WRONG_PIN);
  await captureWithText(page, "Locked for 5 minutes", "door-keypad-locked");
  await getButton(page, "Forgot PIN").click();
  await captureWithText(page, "Ask a manager", "door-forgot-pin");
});

test("door scanner and results", async ({ page, openApp, api, queryDatabase }) => {
  const token = await api.signIn(LOGINS.guest);
  const getCode = await createCodeSource({ api, queryDatabase }, token, "25% off food");
  await openApp("/door", (await openDoorSession(api)).doorPhone);
  await captureWithText(page, "Point at the guest", "door-scanner");

  const { code, qrText } = await getCode();
  await scanQr(page, qrText);
  await captureWithText(page, "Valid –", "door-result-valid");
  await typeCode(page, code.slice(0, 4));
  await captureScreen(page, "door-typed");
  await page.getByRole("textbox", { name: "Offer code" }).fill(code);
  await captureWithText(page, "Already used", "door-result-used");
  await typeCode(page, "AAAAAA");
  await captureWithText(page, "Not recognised", "door-result-unknown");

  await page.context().setOffline(true);
  await typeCode(page, (await getCode()).code);
  await captureWithText(page, "Saved, not checked yet", "door-result-pending");
  await page.context().setOffline(false);
  await expect(page.getByText("1 refused")).toBeVisible();
  await getButton(page, "Review").click();
  await captureWithText(page, "Saved on this phone", "door-queue");
});

test("door long text", async ({ page, openApp, api, queryDatabase }) => {
  const offerTitle = "Two-for-one on every signature cocktail and sharing platter";
  await queryDatabase(
    "UPDATE offers SET title = $1, terms = repeat(terms || ' ', 3) WHERE title = '25% off food'",
    [offerTitle],
  );
  await queryDatabase("UPDATE profiles SET display_name = $1 WHERE display_name = 'Nadia Halabi'", [
    "Anastasia-Wilhelmina Al Habtoor-Featherstonehaugh",
  ]);
  const token = await api.signIn(LOGINS.guest);
  const getCode = await createCodeSource({ api, queryDatabase }, token, offerTitle);
  await openApp("/door", (await openDoorSession(api)).doorPhone);
  await expect(page.getByText("Point at the guest")).toBeVisible();
  await scanQr(page, (await getCode()).qrText);
  await captureWithText(page, "Valid –", "door-result-long");
  await page.getByRole("tab", { name: /Arrivals/ }).click();
  await page.getByRole("textbox", { name: "Search by name" }).fill("ana");
  await captureScreen(page, "door-arrivals-search");
});

test("door arrivals", async ({ page, openApp, api, queryDatabase }) => {
  const { doorPhone } = await openDoorSession(api);
  await openApp("/door", {
    storageItems: { ...doorPhone.storageItems, "preview.cameraPermission": "denied" },
  });
  await captureWithText(page, "The camera is off", "door-camera-denied");
  await page.getByRole("tab", { name: /Arrivals/ }).click();
  await captureWithText(page, "Expected", "door-arrivals");

  await page.context().setOffline(true);
  await getButton(page, "Mark arrived: Karim Odell").click();
  await captureWithText(page, "Undo", "door-arrivals-undo");
  await captureWithText(page, "1 waiting to sync", "door-arrivals-offline");
  await page.context().setOffline(false);
  await expect(page.getByText("1 item synced")).toBeVisible();

  await api.setClock("2027-03-20T21:00:00+04:00");
  await queryDatabase("UPDATE door_sessions SET expires_at = '2028-01-01'");
  await page.reload();
  await page.getByRole("tab", { name: /Arrivals/ }).click();
  await captureWithText(page, "No tables booked tonight", "door-arrivals-empty");
});

test("door list loading, failure and unpairing", async ({ page, openApp, api, queryDatabase }) => {
  const { doorPhone } = await openDoorSession(api);
  const heldRoute = new Promise((resolve) => page.route(`${api.url}/door/bookings`, resolve));
  await openApp("/door", doorPhone);
  await page.getByRole("tab", { name: "Arrivals" }).click();
  await captureScreen(page, "door-arrivals-loading");
  await page.route(`${api.url}/door/bookings`, (route) => route.abort());
  await (await heldRoute).abort();
  await captureWithText(page, "couldn’t reach Sahra", "door-arrivals-error");

  await queryDatabase("DELETE FROM door_devices");
  await getButton(page, "Exit").click();
  await captureWithText(page, "Enter the PIN to exit", "door-exit");
  await pressPin(page, WRONG_PIN);
  await captureWithText(page, "isn’t paired", "door-unpaired");
});

test("door PIN settings", async ({ page, openApp, api }) => {
  await pairDoorDevice(api, "Terrace iPad");
  await openApp("/venue/door-pin", {
    ...buildDoorPhone(await pairDoorDevice(api)),
    signedInAs: LOGINS.manager,
  });
  await captureWithText(page, "Terrace iPad", "door-pin-settings");
  await page.getByRole("button", { name: "Change PIN" }).click();
  await fillNewPin(page, "123456");
  await captureWithText(page, "too easy to guess", "door-pin-change");
  await page.goto("/venue/door-pin/setup");
  await captureWithText(page, "Use it at the door", "door-pairing");
});
