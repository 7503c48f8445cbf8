import { useListingFilterStore } from "../../lib/hooks/listingFilters";

/**
 * Returns the `message`, `actionLabel` and `onAction` that lead out of an empty slot.
 * emptyWeekendAction, if given, replaces "See tonight" for a weekend without listings.
 */
export function useEmptySlotAction(emptyWeekendAction) {
  const { slot, kinds, selectSlot, clearKinds } = useListingFilterStore();
  const weekendAction = { actionLabel: "See the weekend", onAction: () => selectSlot("weekend") };
  const tonightAction = { actionLabel: "See tonight", onAction: () => selectSlot("tonight") };
  const isBrunchOnly = kinds.length === 1 && kinds[0] === "brunch";

  if (isBrunchOnly && slot !== "weekend") {
    return { message: "Brunches are mostly a weekend thing.", ...weekendAction };
  }
  if (kinds.length > 0) {
    const message = "Other kinds of night may be on.";
    return { message, actionLabel: "Show every kind", onAction: clearKinds };
  }
  if (slot === "live") return { message: "Nothing is on at this moment.", ...tonightAction };

  const action = slot === "tonight" ? weekendAction : (emptyWeekendAction ?? tonightAction);
  return { message: "Venues add nights all week.", ...action };
}
