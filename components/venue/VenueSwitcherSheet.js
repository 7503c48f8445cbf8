import { View } from "react-native";

import { formatCount } from "../../lib/domain/text";
import { describeVenue } from "../../lib/domain/venues";
import { useRequestCounts } from "../../lib/hooks/venueBookings";
import { useCurrentVenue, useManagedVenuesQuery } from "../../lib/hooks/venues";
import { selectVenue } from "../../lib/session/venueMode";
import { playSelectionHaptic } from "../../lib/theme/haptics";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import BottomSheet from "../ui/BottomSheet";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";

function VenueOption({ venue, requestCount, isSelected, onPress }) {
  const requestLabel = requestCount > 0 && `${formatCount(requestCount, "request")} waiting`;
  return (
    <PressableScale
      role="radio"
      aria-label={[venue.name, describeVenue(venue), requestLabel].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      className="flex-row items-center gap-3.5"
      onPress={onPress}
    >
      <EventCover event={{ id: venue.id, photoUrl: venue.photos[0] }} size={64} />
      <View className="flex-1 gap-0.5">
        <AppText variant="item" className="text-left">
          {venue.name}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {describeVenue(venue)}
        </AppText>
        {requestLabel && <Badge label={requestLabel} tone="pending" className="self-start" />}
      </View>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isSelected ? "brand" : "outline"}
      />
    </PressableScale>
  );
}

export default function VenueSwitcherSheet({ visible, onClose }) {
  const currentVenue = useCurrentVenue();
  const { data: venues = [] } = useManagedVenuesQuery();
  const requestCounts = useRequestCounts();

  function switchVenue(venueId) {
    playSelectionHaptic();
    onClose();
    selectVenue(venueId);
  }

  return (
    <BottomSheet visible={visible} title="Your venues" onClose={onClose}>
      <View role="radiogroup" aria-label="Your venues" className="gap-4 py-2">
        {venues.map((venue) => (
          <VenueOption
            key={venue.id}
            venue={venue}
            requestCount={requestCounts[venue.id]}
            isSelected={venue.id === currentVenue.id}
            onPress={() => switchVenue(venue.id)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
