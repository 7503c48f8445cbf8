import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { getNow } from "../api/serverClock";

const AGE_CONFIRMED_AT_KEY = "ageConfirmedAt";

export const useAgeStore = create(() => ({ ageConfirmedAt: null }));

export async function restoreAge() {
  useAgeStore.setState({ ageConfirmedAt: await AsyncStorage.getItem(AGE_CONFIRMED_AT_KEY) });
}

export async function confirmAge() {
  const ageConfirmedAt = new Date(getNow()).toISOString();
  await AsyncStorage.setItem(AGE_CONFIRMED_AT_KEY, ageConfirmedAt);
  useAgeStore.setState({ ageConfirmedAt });
}
