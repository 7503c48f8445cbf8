import AsyncStorage from "@react-native-async-storage/async-storage";

import { mockApi } from "../../dev/testing/api";
import { httpClient } from "../api/client";
import { useAccountStore } from "../session/account";
import {
  ACCOUNT_OFFLINE_OPTIONS,
  clearAccountQueries,
  PUBLIC_OFFLINE_OPTIONS,
  queryClient,
} from "./queryClient";

async function loadResource(offlineOptions) {
  await queryClient.prefetchQuery({
    ...offlineOptions,
    queryKey: ["resource"],
    queryFn: async () => (await httpClient.get("/resource")).data,
  });
  await jest.advanceTimersByTimeAsync(10);
}

async function countStoredQueries() {
  return (await AsyncStorage.getAllKeys()).length;
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  mockApi.onGet("/resource").reply(200, { title: "Oud After Dark" });
});

test.each([
  [404, 0],
  [503, 1],
])("after a %i response, %i copies of a public query are stored", async (status, expectedCount) => {
  await loadResource(PUBLIC_OFFLINE_OPTIONS);
  mockApi.onGet("/resource").reply(status);

  await loadResource(PUBLIC_OFFLINE_OPTIONS);

  expect(await countStoredQueries()).toBe(expectedCount);
});

test("clearAccountQueries removes a stored account query", async () => {
  useAccountStore.setState({ token: "account-token" });
  await loadResource(ACCOUNT_OFFLINE_OPTIONS);
  expect(await countStoredQueries()).toBe(1);

  await clearAccountQueries();

  expect(await countStoredQueries()).toBe(0);
});

test("clearAccountQueries keeps a stored public query", async () => {
  await loadResource(PUBLIC_OFFLINE_OPTIONS);

  await clearAccountQueries();

  expect(await countStoredQueries()).toBe(1);
});

test("an account response that arrives after sign-out is not stored", async () => {
  await loadResource(ACCOUNT_OFFLINE_OPTIONS);

  expect(await countStoredQueries()).toBe(0);
});
