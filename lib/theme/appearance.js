import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance } from "react-native";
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

// One native subscription serves every text and icon, so that all of them switch together.
const useSystemSchemeStore = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemSchemeStore.setState({ colorScheme }));

export function restoreAppearance() {
  return useAppearanceStore.persist.rehydrate();
}

/** @param {"system" | "dark" | "light"} preference */
export function setAppearance(preference) {
  useAppearanceStore.setState({ preference });
}

/** @returns {"dark" | "light"} */
export function useColorSchemeName() {
  const systemScheme = useSystemSchemeStore((state) => state.colorScheme);
  const preference = useAppearanceStore((state) => state.preference);
  if (preference !== "system") return preference;
  return systemScheme === "light" ? "light" : "dark";
}
