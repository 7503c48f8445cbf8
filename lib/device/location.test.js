import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

import { locationAdapter } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test.each([
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: true }, "denied"],
  [{ status: "denied", canAskAgain: false }, "blocked"],
  [{ status: "granted", canAskAgain: true }, "granted"],
])("reads %j as %s", async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect((await locationAdapter.getAccess()).permission).toBe(expected);
});

test.each([
  [{ ios: { accuracy: "reduced" } }, true],
  [{ ios: { accuracy: "full" } }, false],
  [{ android: { accuracy: "coarse" } }, true],
  [{ android: { accuracy: "fine" } }, false],
])("reads %j as isApproximate=%s", async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", ...details });

  expect((await locationAdapter.getAccess()).isApproximate).toBe(expected);
});

test("the last known position is null when the system has none", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await locationAdapter.getLastKnownPosition()).toBeNull();
});

test("watching reports coordinates without Android's settings dialog", async () => {
  const onPosition = jest.fn();
  await locationAdapter.watchPosition(onPosition, jest.fn());
  const [options, reportLocation] = Location.watchPositionAsync.mock.lastCall;

  reportLocation({ coords: { latitude: 25.2, longitude: 55.3 } });

  expect(options.mayShowUserSettingsDialog).toBe(false);
  expect(onPosition).toHaveBeenCalledWith({ lat: 25.2, lng: 55.3 });
});

test("opens the platform's settings page for location services", async () => {
  const method = Platform.select({ android: "sendIntent", ios: "openSettings" });
  const openPage = jest.spyOn(Linking, method).mockResolvedValue();

  await locationAdapter.openServicesSettings();

  expect(openPage).toHaveBeenCalledTimes(1);
});
