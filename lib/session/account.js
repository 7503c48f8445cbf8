import { create } from "zustand";

import { httpClient, setAccessToken } from "../api/client";
import { getRefusalCode } from "../api/errors";

const ACCOUNT_KEY = "sahra.account.v1";
const SIGNED_OUT_ACCOUNT = { token: null, mfaRequired: false, isExpired: false, isResuming: false };

/**
 * isExpired means that the server has refused the token. isResuming lasts from then until every
 * factor is passed again; meanwhile sign-in covers the current screen, which keeps its typed text.
 */
export const useAccountStore = create(() => SIGNED_OUT_ACCOUNT);

useAccountStore.subscribe(({ token }) => setAccessToken(token));

httpClient.interceptors.response.use(undefined, (error) => {
  const account = useAccountStore.getState();
  // A refusal of a door token, or of a previous session's token, says nothing about this session.
  if (error.config?.headers.Authorization === `Bearer ${account.token}`) {
    const refusalCode = getRefusalCode(error);
    if (refusalCode === "not_signed_in") {
      useAccountStore.setState({ isExpired: true, isResuming: canShowAccountScreens(account) });
    }
    if (refusalCode === "mfa_required") useAccountStore.setState({ mfaRequired: true });
  }
  throw error;
});

export function isSignedIn({ token, mfaRequired }) {
  return token !== null && !mfaRequired;
}

export function useIsSignedIn() {
  return useAccountStore(isSignedIn);
}

function canShowAccountScreens(account) {
  return isSignedIn(account) || account.isResuming;
}

/** Like useIsSignedIn, but stays true while a manager resumes a session between the two factors. */
export function useCanShowAccountScreens() {
  return useAccountStore(canShowAccountScreens);
}

export function stopResuming() {
  useAccountStore.setState({ isResuming: false });
}

export async function restoreAccount(secureStore) {
  const storedAccount = await secureStore.getItem(ACCOUNT_KEY);
  if (storedAccount) useAccountStore.setState(JSON.parse(storedAccount));
}

export async function saveAccount(secureStore, { token, mfaRequired }) {
  await secureStore.setItem(ACCOUNT_KEY, JSON.stringify({ token, mfaRequired }));
  useAccountStore.setState({ token, mfaRequired, isExpired: false });
}

/** Records whether the session needs the second factor. Does nothing when signed out. */
export async function setMfaRequired(secureStore, mfaRequired) {
  const { token } = useAccountStore.getState();
  if (token === null) return;
  useAccountStore.setState({ mfaRequired });
  await secureStore.setItem(ACCOUNT_KEY, JSON.stringify({ token, mfaRequired }));
}

export async function clearAccount(secureStore) {
  useAccountStore.setState(SIGNED_OUT_ACCOUNT);
  await secureStore.deleteItem(ACCOUNT_KEY);
}
