import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const INITIAL_STATE = { isVenueMode: false, venueId: null };

/** isVenueMode makes the app open on the venue tabs; venueId is the venue selected last. */
export const useVenueModeStore = create(
  persist(() => INITIAL_STATE, {
    name: "sahra.venueMode",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function restoreVenueMode() {
  return useVenueModeStore.persist.rehydrate();
}

export function enterVenueMode() {
  useVenueModeStore.setState({ isVenueMode: true });
}

export function leaveVenueMode() {
  useVenueModeStore.setState({ isVenueMode: false });
}

export function selectVenue(venueId) {
  useVenueModeStore.setState({ venueId });
}

export function clearVenueMode() {
  useVenueModeStore.setState(INITIAL_STATE);
  useVenueModeStore.persist.clearStorage();
}
