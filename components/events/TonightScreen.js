import { router } from "expo-router";
import { useCallback, useDeferredValue, useState } from "react";
import { View } from "react-native";

import { formatDate, getNight, getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { formatNightTitle } from "../../lib/domain/listings";
import { useNow } from "../../lib/hooks/clock";
import { useListingFilterStore } from "../../lib/hooks/listingFilters";
import { useSlotPrefetch } from "../../lib/hooks/listings";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import ListingFilters from "./ListingFilters";
import NightPickerSheet from "./NightPickerSheet";
import SlotResults from "./SlotResults";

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
  const now = useNow();
  const selectSlot = useListingFilterStore((state) => state.selectSlot);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  useSlotPrefetch("weekend");

  const openCalendar = useCallback(() => setIsCalendarOpen(true), []);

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
      <SlotResults slot={slot} kinds={kinds} onOpenCalendar={openCalendar} />
      <NightPickerSheet
        visible={isCalendarOpen}
        onSelect={openNight}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Screen>
  );
}
