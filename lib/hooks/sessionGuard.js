import { useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { isSignedIn, useAccountStore } from "../session/account";
import { useDoorStore } from "../session/door";
import { useProfileQuery } from "./account";
import { useAdapters } from "./adapters";
import { openSignIn } from "./signIn";
import { clearAccountData, usePendingRevocation } from "./signOut";

// These sections show the second factor themselves.
const SELF_VERIFYING_SECTIONS = ["sign-in", "venue", "door"];

/** Opens sign-in over the current screen when the server ends the session or wants a second factor. */
export function useSessionGuard() {
  const adapters = useAdapters();
  const [section] = useSegments();
  // Checks the session at launch, on reconnecting and on returning to the foreground.
  useProfileQuery();
  usePendingRevocation();

  const handleAccountChange = useEffectEvent((account, previousAccount) => {
    const hasJustExpired = account.isExpired && !previousAccount.isExpired;
    const hasLostSecondFactor = account.mfaRequired && isSignedIn(previousAccount);
    const isAtDoor = section === "door" || Boolean(useDoorStore.getState().doorToken);

    if (hasJustExpired && isAtDoor) {
      clearAccountData(adapters);
    } else if (hasJustExpired && section !== "sign-in") {
      openSignIn();
    } else if (hasLostSecondFactor && !SELF_VERIFYING_SECTIONS.includes(section)) {
      openSignIn();
    }
  });

  useEffect(() => useAccountStore.subscribe((...states) => handleAccountChange(...states)), []);
}
