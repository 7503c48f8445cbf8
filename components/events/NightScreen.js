import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { formatDate, getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { listBrowsableNights } from "../../lib/domain/slots";
import { joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { toggleKind, useListingFilterStore } from "../../lib/hooks/listingFilters";
import { useNightListings } from "../../lib/hooks/listings";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import EmptyListings from "./EmptyListings";
import KindFilter from "./KindFilter";
import ListingResults from "./ListingResults";
import NightPickerSheet from "./NightPickerSheet";

function NightStepper({ nights, nightIndex, now, onSelect }) {
  const night = nights[nightIndex];

  return (
    <View className="flex-row items-center gap-2 px-5 pb-2">
      <View className="flex-1">
        <AppText variant="caption" color="foregroundMuted">
          {joinDetails(formatDate(night, "D MMMM"), getTimeZoneLabel(now))}
        </AppText>
        <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatDate(night, "dddd")}
        </AppText>
      </View>
      <IconButton
        icon="arrow-back"
        label="Previous night"
        disabled={nightIndex === 0}
        onPress={() => onSelect(nights[nightIndex - 1])}
      />
      <IconButton
        icon="arrow-forward"
        label="Next night"
        disabled={nightIndex === nights.length - 1}
        onPress={() => onSelect(nights[nightIndex + 1])}
      />
    </View>
  );
}

/** The listings of one night. A requestedNight that cannot be browsed shows the current night. */
export default function NightScreen({ requestedNight }) {
  const nights = listBrowsableNights(useNow());
  const nightIndex = Math.max(nights.indexOf(requestedNight), 0);
  const night = nights[nightIndex];
  const [kinds, setKinds] = useState(() => useListingFilterStore.getState().kinds);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { listings, query, now } = useNightListings(night, kinds);

  const openCalendar = () => setIsCalendarOpen(true);

  function selectNight(selectedNight) {
    setIsCalendarOpen(false);
    router.setParams({ night: selectedNight });
  }

  const emptyAction =
    kinds.length > 0
      ? { actionLabel: "Show every kind", onAction: () => setKinds([]) }
      : { actionLabel: "Pick another night", onAction: openCalendar };

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader
        trailing={
          <IconButton icon="calendar-outline" label="Pick a night" onPress={openCalendar} />
        }
      />
      <NightStepper nights={nights} nightIndex={nightIndex} now={now} onSelect={selectNight} />
      <View className="pb-2">
        <KindFilter kinds={kinds} onToggle={(kind) => setKinds(toggleKind(kinds, kind))} />
      </View>
      <ListingResults
        query={query}
        rows={listings}
        now={now}
        filterKey={[night, ...kinds].join()}
        emptyState={
          <EmptyListings
            kinds={kinds}
            title="Nothing listed for this night yet."
            message="Venues add nights all week."
            {...emptyAction}
          />
        }
      />
      <NightPickerSheet
        visible={isCalendarOpen}
        selectedNight={night}
        onSelect={selectNight}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Screen>
  );
}
