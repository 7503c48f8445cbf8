import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import { fireEvent, screen } from "expo-router/testing-library";
import { Linking, Vibration } from "react-native";

import { createScannerFake } from "../../dev/fakes/scanner";
import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import {
  buildRedemptionResult,
  listPostedBodies,
  pairPhone,
  QR_TEXT,
  SECRET_ID,
} from "../../dev/testing/door";
import { useDoorQueueStore } from "../../lib/session/doorQueue";
import ScannerPanel from "./ScannerPanel";

async function renderPanel(scannerOptions) {
  await pairPhone();
  const adapters = { scanner: createScannerFake(scannerOptions) };
  await renderWithProviders(<ScannerPanel />, { adapters });
  await advanceTime(1);
}

async function scan(text) {
  fireEvent(screen.getByTestId("viewfinder"), "scan", text);
  await advanceTime(20);
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(20);
}

async function typeCode(text) {
  fireEvent.changeText(screen.getByLabelText("Offer code"), text);
  await advanceTime(20);
}

function mockResult(fields) {
  mockApi.onPost("/redemptions").reply(200, buildRedemptionResult(fields));
}

test("a valid scan shows the offer, guest and code, with two pulses", async () => {
  const impactAsync = jest.spyOn(Haptics, "impactAsync");
  mockResult();
  await renderPanel();

  await scan(QR_TEXT);
  await advanceTime(200);

  expect(screen.getByLabelText("Valid – 25% off food")).toBeOnTheScreen();
  expect(screen.getByText("Nadia H.")).toBeOnTheScreen();
  expect(listPostedBodies("/redemptions")).toMatchObject([{ code: "K7M2QX", secretId: SECRET_ID }]);
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test("a replay shows Already used with the time, and one long pulse", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate");
  const previouslyRedeemedAt = "2027-01-15T17:12:00Z";
  mockResult({ status: "rejected", reason: "already_used", previouslyRedeemedAt });
  await renderPanel();

  await scan(QR_TEXT);

  expect(screen.getByText("Already used")).toBeOnTheScreen();
  expect(screen.getByText("Redeemed at 21:12.")).toBeOnTheScreen();
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test.each([
  ["ambiguous_code", "Scan instead"],
  ["expired", "Code expired"],
  ["wrong_venue", "Wrong venue"],
  ["offer_not_valid", "Offer not valid"],
  ["limit_reached", "Limit reached"],
  ["not_recognized", "Not recognised"],
])("the reason %s reads %s", async (reason, expectedTitle) => {
  mockResult({ status: "rejected", reason });
  await renderPanel();

  await scan(QR_TEXT);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("a menu's QR gets a reason, then a valid code passes on the same camera", async () => {
  mockResult();
  await renderPanel();
  const viewfinder = screen.getByTestId("viewfinder");

  await scan("https://example.com/menu");
  expect(screen.getByText("Not a Sahra code")).toBeOnTheScreen();
  await press("Scan next");
  await scan(QR_TEXT);

  expect(screen.getByLabelText("Valid – 25% off food")).toBeOnTheScreen();
  expect(screen.getByTestId("viewfinder")).toBe(viewfinder);
  expect(listPostedBodies("/redemptions")).toHaveLength(1);
});

test("one code reported five times in 100 ms sends one request", async () => {
  mockResult();
  await renderPanel();

  for (let count = 0; count < 5; count += 1) await scan(QR_TEXT);

  expect(listPostedBodies("/redemptions")).toHaveLength(1);
  expect(screen.getByLabelText("Valid – 25% off food")).toBeOnTheScreen();
});

test.each([
  [500, 1],
  [2000, 2],
])("a redeemed QR in view %i ms after Scan next makes %i requests", async (delayMs, count) => {
  mockResult();
  await renderPanel();
  await scan(QR_TEXT);
  await press("Scan next");
  await advanceTime(delayMs);

  await scan(QR_TEXT);

  expect(listPostedBodies("/redemptions")).toHaveLength(count);
});

test("without an answer the result is saved, never valid", async () => {
  mockApi.onPost("/redemptions").timeout();
  await renderPanel();

  await scan(QR_TEXT);

  expect(screen.getByText("Saved, not checked yet")).toBeOnTheScreen();
  expect(screen.queryByText(/Valid/)).toBeNull();
});

test("a rate limit shows the server's reason", async () => {
  const detail = "Too many attempts. Try again in 45 seconds.";
  mockApi.onPost("/redemptions").reply(429, { code: "rate_limited", detail });
  await renderPanel();

  await scan(QR_TEXT);

  expect(screen.getByText(detail)).toBeOnTheScreen();
});

test("a scan that cannot be stored is not sent", async () => {
  await renderPanel();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

  await scan(QR_TEXT);

  expect(screen.getByText(/couldn’t save the scan/)).toBeOnTheScreen();
  expect(listPostedBodies("/redemptions")).toEqual([]);
  expect(useDoorQueueStore.getState().items).toEqual([]);
});

test("a typed code is sent on its sixth character", async () => {
  mockResult();
  await renderPanel();
  await press("Type a code");

  await typeCode("k7m-2q");
  expect(listPostedBodies("/redemptions")).toEqual([]);
  await typeCode("k7m-2q0");

  expect(listPostedBodies("/redemptions")).toMatchObject([{ code: "K7M2QO", secretId: null }]);
});

test("a typed character outside the alphabet is explained and not sent", async () => {
  await renderPanel();
  await press("Type a code");

  await typeCode("K9M2QX");

  expect(screen.getByText(/letters, and the digits 2 to 7/)).toBeOnTheScreen();
  expect(listPostedBodies("/redemptions")).toEqual([]);
});

test("the torch button switches the torch", async () => {
  await renderPanel();

  await press("Turn torch on");

  expect(screen.getByTestId("viewfinder").props.isTorchOn).toBe(true);
});

test("granting the permission starts the camera", async () => {
  await renderPanel({ permission: "requestable" });

  await press("Turn on camera");

  expect(screen.getByTestId("viewfinder")).toBeOnTheScreen();
});

test("a denied camera offers Settings and typing", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings");
  await renderPanel({ permission: "denied" });

  await press("Open Settings");

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Type a code" })).toBeEnabled();
});
