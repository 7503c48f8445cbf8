import { router } from "expo-router";

import { useVenueModeStore } from "../../lib/session/venueMode";

/** Returns a function that opens the Map tab, or undefined in venue mode, which has no such tab. */
export function useMapLink(params) {
  const isVenueMode = useVenueModeStore((state) => state.isVenueMode);
  return isVenueMode ? undefined : () => router.dismissTo({ pathname: "/map", params });
}
