import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { getNow } from "../api/serverClock";

const AGE_CONFIRMED_AT_KEY = "ageConfirmedAt";

/** Only ageConfirmedAt is stored. birthDate, which prefills sign-up, and isBlocked last one launch. */
export const useAgeStore = create(() => ({
  ageConfirmedAt: null,
  birthDate: null,
  isBlocked: false,
}));

export async function restoreAge() {
  useAgeStore.setState({ ageConfirmedAt: await AsyncStorage.getItem(AGE_CONFIRMED_AT_KEY) });
}

export async function confirmAge(birthDate = null) {
  const ageConfirmedAt = new Date(getNow()).toISOString();
  await AsyncStorage.setItem(AGE_CONFIRMED_AT_KEY, ageConfirmedAt);
  useAgeStore.setState({ ageConfirmedAt, birthDate });
}

export function blockUnderAge() {
  useAgeStore.setState({ ageConfirmedAt: null, birthDate: null, isBlocked: true });
}
