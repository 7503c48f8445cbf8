import { useListingFilterStore } from "../../lib/hooks/listingFilters";

/** Returns the `message`, `actionLabel` and `onAction` that lead out of an empty slot. */
export function useEmptySlotAction() {
  const { slot, kinds, selectSlot, clearKinds } = useListingFilterStore();
  if (kinds.length > 0) {
    return {
      message: "Other kinds of night may be on.",
      actionLabel: "Clear filters",
      onAction: clearKinds,
    };
  }
  const [nextSlot, actionLabel] =
    slot === "tonight" ? ["weekend", "See the weekend"] : ["tonight", "See tonight"];
  return {
    message: "Venues add nights every day.",
    actionLabel,
    onAction: () => selectSlot(nextSlot),
  };
}
