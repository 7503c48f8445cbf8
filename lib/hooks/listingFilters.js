import { create } from "zustand";

/** The segment and chips that the Tonight and Map tabs share. No kinds means every kind. */
export const useListingFilterStore = create((set) => ({
  slot: "tonight",
  kinds: [],
  selectSlot: (slot) => set({ slot }),
  toggleKind: (kind) => set(({ kinds }) => ({ kinds: toggleKind(kinds, kind) })),
  clearKinds: () => set({ kinds: [] }),
}));

export function toggleKind(kinds, kind) {
  return kinds.includes(kind) ? kinds.filter((value) => value !== kind) : [...kinds, kind];
}
