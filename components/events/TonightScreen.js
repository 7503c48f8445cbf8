import { router } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";

import { formatDate, getNight, getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { buildSlotRows } from "../../lib/domain/listingRows";
import { formatNightTitle } from "../../lib/domain/listings";
import { useListingFilterStore } from "../../lib/hooks/listingFilters";
import { useSlotListings, useSlotPrefetch } from "../../lib/hooks/listings";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import EmptyListings from "./EmptyListings";
import { useEmptySlotAction } from "./emptySlot";
import ListingFilters from "./ListingFilters";
import ListingResults from "./ListingResults";
import NightPickerSheet from "./NightPickerSheet";

function TonightHeader({ now, onOpenCalendar }) {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      <View className="flex-1">
        <AppText variant="caption" color="foregroundMuted">
          {formatDate(getNight(now), "D MMMM")} · {getTimeZoneLabel(now) ?? "Dubai"}
        </AppText>
        <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatNightTitle(now)}
        </AppText>
      </View>
      <IconButton icon="calendar-outline" label="Pick a night" onPress={onOpenCalendar} />
    </View>
  );
}

export default function TonightScreen() {
  // Deferred, so that a tapped chip or segment is painted before the new rows are rendered.
  const slot = useDeferredValue(useListingFilterStore((state) => state.slot));
  const kinds = useDeferredValue(useListingFilterStore((state) => state.kinds));
  const { listings, query, now } = useSlotListings(slot, kinds);
  const selectSlot = useListingFilterStore((state) => state.selectSlot);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const rows = useMemo(() => buildSlotRows(listings, slot, now), [listings, slot, now]);
  useSlotPrefetch("weekend");

  const openCalendar = () => setIsCalendarOpen(true);
  const emptySlotAction = useEmptySlotAction({
    actionLabel: "Pick another night",
    onAction: openCalendar,
  });

  function openNight(night) {
    setIsCalendarOpen(false);
    if (night === getNight(now)) {
      selectSlot("tonight");
    } else {
      router.push(`/event/night/${night}`);
    }
  }

  return (
    <Screen>
      <TonightHeader now={now} onOpenCalendar={openCalendar} />
      <ListingFilters />
      <ListingResults
        query={query}
        rows={rows}
        now={now}
        filterKey={[slot, ...kinds].join()}
        hasRail={slot === "tonight"}
        onSeeAllLive={() => selectSlot("live")}
        emptyState={<EmptyListings kinds={kinds} {...emptySlotAction} />}
      />
      <NightPickerSheet
        visible={isCalendarOpen}
        onSelect={openNight}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Screen>
  );
}
