import { useState } from "react";
import { View } from "react-native";

import { formatCount } from "../../lib/domain/text";
import { useRequestCounts } from "../../lib/hooks/venueBookings";
import { useCurrentVenue, useManagedVenuesQuery } from "../../lib/hooks/venues";
import AppText from "../ui/AppText";
import CountBadge from "../ui/CountBadge";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import { useIsNarrowWindow } from "../ui/windowWidth";
import VenueSwitcherSheet from "./VenueSwitcherSheet";

function VenueTitle({ name, subtitle, children }) {
  const variant = useIsNarrowWindow() ? "section" : "headline";
  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <AppText role="heading" variant={variant} numberOfLines={2} className="shrink text-left">
          {name}
        </AppText>
        {children}
      </View>
      {Boolean(subtitle) && (
        <AppText variant="detail" color="foregroundMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </>
  );
}

/** The current venue's name as a title in a row. With several venues it opens their list. */
export default function VenueSwitcher({ subtitle }) {
  const venue = useCurrentVenue();
  const { data: venues = [] } = useManagedVenuesQuery();
  const requestCounts = useRequestCounts();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const otherVenues = venues.filter(({ id }) => id !== venue.id);
  const otherRequestCount = otherVenues.reduce((sum, { id }) => sum + (requestCounts[id] ?? 0), 0);

  if (otherVenues.length === 0) {
    return (
      <View className="flex-1">
        <VenueTitle name={venue.name} subtitle={subtitle} />
      </View>
    );
  }

  const waitingLabel =
    otherRequestCount > 0 ? `, ${formatCount(otherRequestCount, "request")} elsewhere` : "";
  return (
    <View className="flex-1">
      <PressableScale
        aria-label={`${venue.name}, switch venue${waitingLabel}`}
        className="min-h-11 justify-center"
        onPress={() => setIsSheetVisible(true)}
      >
        <VenueTitle name={venue.name} subtitle={subtitle}>
          <Icon name="chevron-down" size={18} color="foregroundMuted" />
          <CountBadge count={otherRequestCount} />
        </VenueTitle>
      </PressableScale>
      <VenueSwitcherSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}
