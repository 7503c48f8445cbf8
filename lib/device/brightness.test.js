import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

import { brightnessAdapter } from "./brightness";

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

test("raising sets full brightness", async () => {
  await brightnessAdapter.raiseBrightness();

  expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1]]);
});

test("restoring sets the previous value on iOS and removes the override on Android", async () => {
  const restoreBrightness = await brightnessAdapter.raiseBrightness();
  Brightness.setBrightnessAsync.mockClear();

  await restoreBrightness();

  expect({
    setCalls: Brightness.setBrightnessAsync.mock.calls,
    restoreCalls: Brightness.restoreSystemBrightnessAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { setCalls: [[0.3]], restoreCalls: [] },
      android: { setCalls: [], restoreCalls: [[]] },
    }),
  );
});
