import { useRouter } from "expo-router";

import { enterVenueMode, leaveVenueMode } from "../../lib/session/venueMode";

/** Returns a function that turns venue mode on or off and opens that mode's tabs. */
export function useVenueModeChange() {
  const router = useRouter();
  return (isVenueMode) => {
    if (isVenueMode) {
      // The guest tabs redirect to the dashboard while venue mode is on.
      enterVenueMode();
    } else {
      leaveVenueMode();
      router.dismissTo("/profile");
    }
  };
}
