import { memo, useMemo } from "react";

import { buildSlotRows } from "../../lib/domain/listingRows";
import { useListingFilterStore } from "../../lib/hooks/listingFilters";
import { useSlotListings } from "../../lib/hooks/listings";
import EmptyListings from "./EmptyListings";
import { useEmptySlotAction } from "./emptySlot";
import ListingResults from "./ListingResults";

function EmptySlot({ kinds, onOpenCalendar }) {
  const action = useEmptySlotAction({
    actionLabel: "Pick another night",
    onAction: onOpenCalendar,
  });
  return <EmptyListings kinds={kinds} {...action} />;
}

/** The listings of slot and kinds on the Tonight tab. */
export default memo(function SlotResults({ slot, kinds, onOpenCalendar }) {
  const { listings, query, now } = useSlotListings(slot, kinds);
  const selectSlot = useListingFilterStore((state) => state.selectSlot);
  const rows = useMemo(() => buildSlotRows(listings, slot, now), [listings, slot, now]);

  return (
    <ListingResults
      query={query}
      rows={rows}
      now={now}
      filterKey={[slot, ...kinds].join()}
      hasRail={slot === "tonight"}
      onSeeAllLive={() => selectSlot("live")}
      emptyState={<EmptySlot kinds={kinds} onOpenCalendar={onOpenCalendar} />}
    />
  );
});
