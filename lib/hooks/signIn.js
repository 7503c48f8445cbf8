import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { verifySecondFactor, verifySignInCode } from "../api/auth";
import { getRefusalCode } from "../api/errors";
import { getNow } from "../api/serverClock";
import { saveAccount, useAccountStore, useIsSignedIn } from "../session/account";
import { saveDestination } from "../session/destination";
import { PROFILE_KEY } from "./account";
import { useAdapters } from "./adapters";
import { blockAndEraseData } from "./ageGate";
import { queryClient } from "./queryClient";
import { clearAccountData } from "./signOut";

/** Opens sign-in, which continues to href or, without one, returns to the current screen. */
export function openSignIn(href = null, summary = null) {
  saveDestination(href, summary);
  router.navigate("/sign-in");
}

/** Returns a function that opens href now or, for a signed-out guest, after sign-in. */
export function useRequireSignIn() {
  const isSignedIn = useIsSignedIn();

  return function requireSignIn(href, summary) {
    if (isSignedIn) {
      router.push(href);
    } else {
      openSignIn(href, summary);
    }
  };
}

/** Wraps a request for an emailed code. The result is { sentTo?, resendAt (epoch ms) }. */
export function useSendCodeMutation(requestCode) {
  return useMutation({
    async mutationFn(variables) {
      try {
        const { sentTo, resendAfterSeconds } = await requestCode(variables);
        return { sentTo, resendAt: getNow() + resendAfterSeconds * 1000 };
      } catch (error) {
        // The code sent seconds ago is still valid, so the guest continues with that one.
        if (getRefusalCode(error) !== "code_recently_sent") throw error;
        return { resendAt: getNow() + error.response.data.retryAfterSeconds * 1000 };
      }
    },
  });
}

/** onSignedIn is a hook option, not an option of mutate, because signing in can unmount the caller. */
export function useSignInMutation(onSignedIn) {
  const adapters = useAdapters();

  return useMutation({
    mutationFn: verifySignInCode,
    async onSuccess({ token, profile, mfaRequired }) {
      const hasPreviousSession = useAccountStore.getState().token !== null;
      const isSameAccount = queryClient.getQueryData(PROFILE_KEY)?.id === profile.id;
      if (hasPreviousSession && !isSameAccount) await clearAccountData(adapters);

      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      await saveAccount(adapters.secureStore, { token, mfaRequired });
      if (!mfaRequired) queryClient.invalidateQueries();
      onSignedIn?.({ mfaRequired });
    },
    async onError(error) {
      if (getRefusalCode(error) === "under_age") await blockAndEraseData(adapters);
    },
  });
}

/** Verifies a code for purpose, "sign_in" or "pin_reset". */
export function useSecondFactorMutation(purpose, onVerified) {
  const { secureStore } = useAdapters();

  return useMutation({
    mutationFn: (code) => verifySecondFactor({ code, purpose }),
    async onSuccess({ token }) {
      if (purpose === "sign_in") {
        await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
        await saveAccount(secureStore, { token, mfaRequired: false });
        queryClient.invalidateQueries();
      }
      onVerified?.();
    },
  });
}
