import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { resetStores } from "zustand";

import { WebSocketFake } from "../fakes/WebSocketFake";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// The library's mock lacks useReducedMotion. expo-router's test helpers load the same module.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("expo-crypto", () => require("../fakes/crypto"));

fc.configureGlobal({ seed: 20270115 });

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  WebSocketFake.instances = [];
  global.WebSocket = WebSocketFake;
});
