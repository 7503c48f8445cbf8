import AsyncStorage from "@react-native-async-storage/async-storage";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";

import { DAY_MS } from "../domain/dubaiTime";
import { useAccountStore } from "../session/account";
import { useDoorStore } from "../session/door";
import { subscribeToFocus } from "./appState";
import { subscribeToConnectivity } from "./network";

// Increment when the shape of a persisted response changes; older entries are then refetched.
const CACHE_VERSION = "1";

onlineManager.setEventListener(subscribeToConnectivity);
focusManager.setEventListener(subscribeToFocus);

export const queryClient = new QueryClient({
  defaultOptions: {
    // With networkMode "always" an offline request fails, and the screen offers a retry.
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always" },
  },
});

// One storage key per query: Android cannot read an AsyncStorage value above 2 MB.
function createPersister({ prefix, maxAge, canWrite }) {
  return experimental_createQueryPersister({
    prefix,
    maxAge,
    buster: CACHE_VERSION,
    refetchOnRestore: "always",
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => canWrite() && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
      entries: async () => {
        const keys = await AsyncStorage.getAllKeys();
        return AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix)));
      },
    },
  });
}

const publicPersister = createPersister({
  prefix: "sahra.publicQuery",
  maxAge: 7 * DAY_MS,
  canWrite: () => true,
});

const accountPersister = createPersister({
  prefix: "sahra.accountQuery",
  maxAge: 31 * DAY_MS,
  // A response that arrives after sign-out must not be stored.
  canWrite: () => Boolean(useAccountStore.getState().token || useDoorStore.getState().doorToken),
});

/** Query options that keep public data on the device for offline use. */
export const PUBLIC_OFFLINE_OPTIONS = { persister: publicPersister.persisterFn };

/** Query options that keep an account's data on the device until sign-out. */
export const ACCOUNT_OFFLINE_OPTIONS = { persister: accountPersister.persisterFn };

// A persister stores fetched data only; this also stores data written with setQueryData.
queryClient.getQueryCache().subscribe(({ action, query }) => {
  const isManualUpdate = action?.type === "success" && action.manual;
  if (isManualUpdate && query.options.persister === accountPersister.persisterFn) {
    accountPersister.persistQueryByKey(query.queryKey, queryClient);
  }
});

// A withdrawn event, venue or offer must not reappear from the cache once the device is offline.
queryClient.getQueryCache().subscribe(({ action, query }) => {
  const isNotFound = action?.type === "error" && action.error.response?.status === 404;
  if (isNotFound && query.options.persister === publicPersister.persisterFn) {
    query.setState({ data: undefined });
    publicPersister.removeQueries({ queryKey: query.queryKey, exact: true });
  }
});

/** Removes every query that is not public, from memory and from the device. */
export async function clearAccountQueries() {
  queryClient.removeQueries({
    predicate: (query) => query.options.persister !== publicPersister.persisterFn,
  });
  await accountPersister.removeQueries();
}

export async function removeExpiredQueries() {
  await publicPersister.persisterGc();
  await accountPersister.persisterGc();
}
