import { create } from "zustand";

import { setAccessToken } from "../api/client";

const ACCOUNT_KEY = "sahra.account.v1";
const SIGNED_OUT_ACCOUNT = { token: null, mfaRequired: false };

export const useAccountStore = create(() => SIGNED_OUT_ACCOUNT);

useAccountStore.subscribe(({ token }) => setAccessToken(token));

export function useIsSignedIn() {
  return useAccountStore(({ token, mfaRequired }) => token !== null && !mfaRequired);
}

export async function restoreAccount(secureStore) {
  const storedAccount = await secureStore.getItem(ACCOUNT_KEY);
  if (storedAccount) useAccountStore.setState(JSON.parse(storedAccount));
}

export async function saveAccount(secureStore, account) {
  await secureStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
  useAccountStore.setState(account);
}

export async function clearAccount(secureStore) {
  useAccountStore.setState(SIGNED_OUT_ACCOUNT);
  await secureStore.deleteItem(ACCOUNT_KEY);
}
