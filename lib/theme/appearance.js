import AsyncStorage from "@react-native-async-storage/async-storage";
import { useColorScheme } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

// Only setAppearance writes to storage: nothing may be stored before the age gate is passed.
export const useAppearanceStore = create(
  persist(() => ({ preference: "system" }), {
    name: "sahra.appearance",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function restoreAppearance() {
  return useAppearanceStore.persist.rehydrate();
}

/** @param {"system" | "dark" | "light"} preference */
export function setAppearance(preference) {
  useAppearanceStore.setState({ preference });
}

/** @returns {"dark" | "light"} */
export function useColorSchemeName() {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.preference);
  if (preference !== "system") return preference;
  return systemScheme === "light" ? "light" : "dark";
}
