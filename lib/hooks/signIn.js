import { router } from "expo-router";

import { useIsSignedIn } from "../session/account";
import { saveDestination } from "../session/destination";

/** Returns a function that opens href now or, for a signed-out guest, after sign-in. */
export function useRequireSignIn() {
  const isSignedIn = useIsSignedIn();

  return function requireSignIn(href, summary) {
    if (isSignedIn) {
      router.push(href);
    } else {
      saveDestination(href, summary);
      router.push("/sign-in");
    }
  };
}
