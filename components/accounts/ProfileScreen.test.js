import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";

import {
  advanceTime,
  mockApi,
  renderWithProviders,
  setOnline,
  TEST_TOKEN,
} from "../../dev/testing";
import { buildProfile, listRequestBodies, pressButton, typeInto } from "../../dev/testing/accounts";
import { useAccountStore } from "../../lib/session/account";
import { saveOfferSecret } from "../../lib/session/offerSecrets";
import { useAppearanceStore } from "../../lib/theme/appearance";
import ProfileScreen from "./ProfileScreen";
import SessionGuard from "./SessionGuard";

function renderSignedIn() {
  return renderWithProviders(<ProfileScreen />, { isSignedIn: true });
}

function getMessagesSwitch() {
  return screen.getByRole("switch", { name: "Messages from venues" });
}

function listRevokedTokens() {
  return mockApi.history.post
    .filter((request) => request.url === "/auth/sign-out")
    .map((request) => request.headers.Authorization);
}

async function confirmDeletion() {
  await pressButton("Delete my data");
  await pressButton("Delete my data");
}

beforeEach(() => {
  mockApi.onGet("/me").reply(200, buildProfile());
  mockApi.onPatch("/me").reply(({ data }) => [200, buildProfile(JSON.parse(data))]);
  mockApi.onPost("/auth/sign-out").reply(204);
  mockApi.onDelete("/me").reply(204);
});

test.each([
  ["Sign in", "/sign-in"],
  ["Privacy notice", "/legal/privacy"],
  ["Terms of use", "/legal/terms"],
])("signed out, %s opens %s", async (label, expectedPathname) => {
  await renderWithProviders(<ProfileScreen />);

  await pressButton(label);

  expect(screen).toHavePathname(expectedPathname);
});

test("the appearance can be chosen signed out", async () => {
  await renderWithProviders(<ProfileScreen />);

  fireEvent.press(screen.getByRole("tab", { name: "Light" }));

  expect(useAppearanceStore.getState().preference).toBe("light");
});

test("a guest sees no venue mode switch", async () => {
  await renderSignedIn();

  expect(screen.getByText("Nadia Halabi")).toBeVisible();
  expect(screen.queryByRole("switch", { name: /Venue mode/ })).toBeNull();
});

test("a failed load offers Retry", async () => {
  mockApi.onGet("/me").networkError();
  await renderSignedIn();

  mockApi.onGet("/me").reply(200, buildProfile());
  await pressButton("Retry");

  expect(screen.getByText("Nadia Halabi")).toBeVisible();
});

test("a new name is saved and shown", async () => {
  await renderSignedIn();
  await pressButton("Edit name");
  await typeInto("Name", " Nadia H ");

  await pressButton("Save name");

  expect(listRequestBodies("/me", "patch")).toEqual([{ displayName: "Nadia H" }]);
  expect(screen.getByText("Nadia H", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a switch moves at once, and moves back when the save fails", async () => {
  let sendResponse;
  mockApi.onPatch("/me").reply(() => new Promise((resolve) => (sendResponse = resolve)));
  await renderSignedIn();

  fireEvent.press(getMessagesSwitch());
  await advanceTime();
  expect(getMessagesSwitch()).not.toBeChecked();
  sendResponse([500]);
  await advanceTime();

  expect(getMessagesSwitch()).toBeChecked();
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

test("sign-out clears the account's cache, secrets and reminders", async () => {
  const { adapters } = await renderSignedIn();
  const offer = { id: "1", validTo: "2027-01-16T01:00:00+04:00" };
  await saveOfferSecret(adapters.secureStore, offer, { id: "2", secret: "c2VjcmV0" });
  await adapters.notifications.schedule({ id: "booking-reminder-1" });

  await pressButton("Sign out");

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/Nadia|offerSecret/);
  expect([...adapters.secureStore.items.keys()]).toEqual(["sahra.pendingRevocation.v1"]);
  expect(adapters.notifications.scheduled.size).toBe(0);
  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("an offline sign-out reaches the server on reconnecting", async () => {
  const { adapters } = await renderWithProviders(
    <>
      <ProfileScreen />
      <SessionGuard />
    </>,
    { isSignedIn: true },
  );
  await setOnline(false);
  await pressButton("Sign out");

  await setOnline(true);

  expect(listRevokedTokens()).toEqual([`Bearer ${TEST_TOKEN}`]);
  expect(adapters.secureStore.items.size).toBe(0);
});

test("Keep my account deletes nothing", async () => {
  await renderSignedIn();
  await pressButton("Delete my data");

  await pressButton("Keep my account");

  expect(mockApi.history.delete).toEqual([]);
});

test("a confirmed deletion signs out", async () => {
  await renderSignedIn();

  await confirmDeletion();

  expect(mockApi.history.delete).toHaveLength(1);
  expect(screen.getByText(/Your account is closed/)).toBeOnTheScreen();
  expect(useAccountStore.getState().token).toBeNull();
});

test("a failed deletion is shown and keeps the session", async () => {
  mockApi.onDelete("/me").networkError();
  await renderSignedIn();

  await confirmDeletion();

  expect(screen.getByText(/couldn’t reach Sahra/)).toBeVisible();
  expect(useAccountStore.getState().token).toBe(TEST_TOKEN);
});
