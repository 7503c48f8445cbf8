import { View } from "react-native";

import { useListingFilterStore } from "../../lib/hooks/listingFilters";
import KindFilter from "./KindFilter";
import SlotControl from "./SlotControl";

/** The segments and chips of the Tonight and Map tabs. isFloating is for use over the map. */
export default function ListingFilters({ isFloating = false }) {
  const { slot, kinds, selectSlot, toggleKind } = useListingFilterStore();

  return (
    <View className="gap-1.5">
      <SlotControl slot={slot} onChange={selectSlot} isFloating={isFloating} className="mx-5" />
      <KindFilter kinds={kinds} onToggle={toggleKind} isFloating={isFloating} />
    </View>
  );
}
