import { readdirSync } from "node:fs";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { createNotificationsFake } from "../../dev/fakes/notifications";
import { createSecureStoreFake } from "../../dev/fakes/secureStore";
import { WebSocketFake } from "../../dev/fakes/WebSocketFake";
import { advanceTime, mockApi, renderApp, TEST_NOW } from "../../dev/testing";
import { pressButton, submitBirthDate } from "../../dev/testing/accounts";
import { PAIRING } from "../../dev/testing/door";
import { useAccountStore } from "../../lib/session/account";
import { useDoorStore } from "../../lib/session/door";
import { enqueueItem } from "../../lib/session/doorQueue";

const BLOCKED_TITLE = "Sahra is for guests aged 21 and over";
const ROUTE_URLS = readdirSync("app", { recursive: true })
  .filter((path) => path.endsWith(".js") && !/_layout|\+/.test(path))
  .map((path) => `/${path}`.replace(/\/\(\w+\)|(index)?\.js$/g, "").replace(/\[\w+\]/g, "1"));

function renderFreshInstall(options) {
  return renderApp({ isAgeConfirmed: false, ...options });
}

function listButtonLabels() {
  return screen.queryAllByRole("button").map((button) => button.props.accessibilityLabel);
}

function createPreviousInstallKeychain() {
  return createSecureStoreFake({
    "sahra.account.v1": JSON.stringify({ token: "old-token", mfaRequired: false }),
    "sahra.door.v1": JSON.stringify({ doorToken: "door_old" }),
  });
}

test.each([...ROUTE_URLS, "/no-such-route"])("a link to %s shows only the gate", async (url) => {
  await renderFreshInstall({ url });

  expect(screen.getByText("Dubai, after dark.")).toBeVisible();
  expect(listButtonLabels()).toEqual(["Continue"]);
  expect(mockApi.history).toHaveLength(0);
});

test("under 21 nothing is written and no request is sent", async () => {
  const { adapters } = await renderFreshInstall();

  await submitBirthDate("16/01/2006");

  expect(screen.getByText(BLOCKED_TITLE)).toBeVisible();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(adapters.secureStore.setItem).not.toHaveBeenCalled();
  expect(mockApi.history).toHaveLength(0);
  expect(WebSocketFake.instances).toEqual([]);
});

test("under 21 neither a link nor a notification tap leads on", async () => {
  const { adapters } = await renderFreshInstall();
  await submitBirthDate("16/01/2006");

  act(() => router.navigate("/profile"));
  act(() => adapters.notifications.tap("/booking/1"));
  await advanceTime();

  expect(screen.getByText(BLOCKED_TITLE)).toBeVisible();
  expect(listButtonLabels()).toEqual([]);
});

test("31 February gets a correction, not a block", async () => {
  await renderFreshInstall();

  await submitBirthDate("31/02/2010");

  expect(screen.getByText("February 2010 has 28 days. Check the day.")).toBeVisible();
});

test("passing stores only ageConfirmedAt and opens Tonight", async () => {
  await renderFreshInstall();

  await submitBirthDate("15/01/2006");

  expect(screen.getByRole("tab", { name: "My nights" })).toBeVisible();
  expect(AsyncStorage.setItem.mock.calls).toEqual([
    ["ageConfirmedAt", new Date(TEST_NOW).toISOString()],
  ]);
});

test("a failed write is reported and can be repeated", async () => {
  await renderFreshInstall();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

  await submitBirthDate("14/03/1994");
  expect(screen.getByText(/couldn’t save that/)).toBeVisible();
  await pressButton("Continue");

  expect(screen.getByRole("tab", { name: "My nights" })).toBeVisible();
});

test("the link that launched the app opens after the gate, above Tonight", async () => {
  await renderFreshInstall({ url: "/legal/terms" });

  await submitBirthDate("14/03/1994");
  expect(screen).toHavePathname("/legal/terms");
  await pressButton("Back");

  expect(screen).toHavePathname("/");
});

test("a link that arrives while the gate is shown opens after it", async () => {
  await renderFreshInstall();
  act(() => router.navigate("/legal/terms"));

  await submitBirthDate("14/03/1994");

  expect(screen).toHavePathname("/legal/terms");
});

test("a notification tap that launched the app continues to sign-in after the gate", async () => {
  const notifications = createNotificationsFake({ launchUrl: "/booking/1" });
  await renderFreshInstall({ adapters: { notifications } });

  await submitBirthDate("14/03/1994");

  expect(screen).toHavePathname("/sign-in");
});

test("a reinstall starts signed out and deletes the previous keychain values", async () => {
  const secureStore = createPreviousInstallKeychain();
  await renderFreshInstall({ adapters: { secureStore } });

  await submitBirthDate("14/03/1994");

  expect(useAccountStore.getState().token).toBeNull();
  expect(useDoorStore.getState().doorToken).toBeNull();
  expect([...secureStore.items.keys()]).toEqual([]);
});

test("passing the gate again keeps the pairing of a phone with unsent scans", async () => {
  await enqueueItem({ type: "scan", id: "scan-1", venueId: PAIRING.venueId });
  const doorState = JSON.stringify({ pairing: PAIRING, doorToken: null });
  const secureStore = createSecureStoreFake({ "sahra.door.v1": doorState });
  await renderFreshInstall({ adapters: { secureStore } });

  await submitBirthDate("14/03/1994");

  expect(useDoorStore.getState().pairing).toEqual(PAIRING);
});
