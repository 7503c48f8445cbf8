import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { advanceTime, mockApi, renderApp, TEST_NOW, TEST_TOKEN } from "../../dev/testing";
import { buildDoorBooking, DOOR_TOKEN, listPostedBodies, pairPhone } from "../../dev/testing/door";
import { useAccountStore } from "../../lib/session/account";
import { useDoorStore } from "../../lib/session/door";
import { holdArrival } from "../../lib/session/doorSync";

async function launchPairedPhone({ doorState, url = "/door", isSignedIn = false } = {}) {
  const secureStore = await pairPhone(doorState);
  useDoorStore.setState(useDoorStore.getInitialState());
  await renderApp({ url, isSignedIn, adapters: { secureStore } });
  await advanceTime(10);
  return secureStore;
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

async function pressPin(pin) {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await advanceTime(10);
}

beforeEach(() => {
  mockApi.onGet("/door/bookings").reply(200, { items: [] });
});

test("the PIN opens door mode and marks the manager's second factor as due", async () => {
  mockApi.onPost("/door/sessions").reply(200, { token: DOOR_TOKEN });
  await launchPairedPhone({ doorState: { doorToken: null }, isSignedIn: true });

  await pressPin("482917");

  expect(listPostedBodies("/door/sessions")).toEqual([
    { deviceToken: "device_token", pin: "482917" },
  ]);
  expect(mockApi.history.post.at(-1).headers.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
  expect(useAccountStore.getState().mfaRequired).toBe(true);
  expect(screen.getByRole("tab", { name: "Scanner" })).toBeOnTheScreen();
});

test("a lockout is stored, counts down and then releases the keys", async () => {
  mockApi.onPost("/door/sessions").reply(429, { code: "pin_locked", retryAfterSeconds: 3 });
  const secureStore = await launchPairedPhone({ doorState: { doorToken: null } });

  await pressPin("905172");
  expect(screen.getByText("Locked for 5 minutes")).toBeOnTheScreen();
  expect(screen.getByLabelText("1")).toBeDisabled();
  expect(JSON.parse(await secureStore.getItem("sahra.door.v1")).lockedUntil).toBeGreaterThan(0);
  await advanceTime(4000);

  expect(screen.getByLabelText("1")).toBeEnabled();
});

test("an offline restart on another route returns to door mode", async () => {
  mockApi.onGet("/door/bookings").networkError();

  await launchPairedPhone({ url: "/profile" });

  expect(screen.getByRole("tab", { name: "Scanner" })).toBeOnTheScreen();
});

test("a link does not leave door mode", async () => {
  await launchPairedPhone();

  act(() => router.push("/legal/terms"));

  expect(screen).toHavePathname("/door");
});

test("the back button is consumed on Android", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await launchPairedPhone();

  const isConsumed = addEventListener.mock.calls.some(([, listener]) => listener());

  expect(isConsumed).toBe(Platform.OS === "android");
});

test("an ended session shows the keypad and stays in door mode", async () => {
  mockApi.onGet("/door/bookings").reply(401, { code: "door_session_ended" });

  await launchPairedPhone();

  expect(screen.getByText("Enter the door PIN")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
});

test("a PIN reset on another phone releases the mirrored lockout", async () => {
  mockApi.onGet("/door/bookings").reply(401, { code: "door_session_ended" });

  await launchPairedPhone({ doorState: { lockedUntil: Date.parse(TEST_NOW) + 200_000 } });

  expect(screen.getByLabelText("1")).toBeEnabled();
});

test("a wrong PIN does not exit", async () => {
  const refusal = { code: "wrong_pin", detail: "Wrong PIN. 4 tries left." };
  mockApi.onPost("/door/sessions/close").reply(403, refusal);
  await launchPairedPhone();
  await press("Exit");

  await pressPin("905172");

  expect(screen.getByText(refusal.detail)).toBeOnTheScreen();
  expect(useDoorStore.getState().doorToken).toBe(DOOR_TOKEN);
});

test("the correct PIN exits and keeps the pairing", async () => {
  mockApi.onPost("/door/sessions/close").reply(204);
  await launchPairedPhone();
  await press("Exit");

  await pressPin("482917");

  expect(screen).toHavePathname("/");
  expect(useDoorStore.getState()).toMatchObject({ doorToken: null, pairing: expect.any(Object) });
});

test("an unpaired device can leave without the PIN", async () => {
  mockApi.onPost("/door/sessions/close").reply(403, { code: "device_not_paired" });
  await launchPairedPhone();
  await press("Exit");
  await pressPin("482917");

  await press("Leave door mode");

  expect(screen).toHavePathname("/");
});

test("an unpaired device outside door mode goes back to the app", async () => {
  mockApi.onPost("/door/sessions").reply(403, { code: "device_not_paired" });
  await launchPairedPhone({ doorState: { doorToken: null } });
  await pressPin("482917");

  await press("Go back");

  expect(screen).toHavePathname("/");
  expect(useDoorStore.getState().pairing).toBeNull();
});

test("exiting sends an arrival that is still in its undo period first", async () => {
  mockApi.onPost("/door/bookings/booking-1/arrival").reply(200, buildDoorBooking());
  mockApi.onPost("/door/sessions/close").reply(204);
  await launchPairedPhone();
  await act(() => holdArrival(buildDoorBooking()));
  await press("Exit");

  await pressPin("482917");

  const urls = mockApi.history.post.map(({ url }) => url);
  expect(urls).toEqual(["/door/bookings/booking-1/arrival", "/door/sessions/close"]);
});

test("Forgot PIN keeps door mode on for an account that does not manage the venue", async () => {
  mockApi.onGet("/me/venues").reply(200, { items: [{ id: "venue-2" }] });
  await launchPairedPhone({ url: "/door/forgot-pin", isSignedIn: true });

  await press("Continue as a manager");

  expect(await screen.findByText("It doesn’t manage Copper Heron.")).toBeOnTheScreen();
  expect(useDoorStore.getState().doorToken).toBe(DOOR_TOKEN);
});
