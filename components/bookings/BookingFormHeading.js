import { View } from "react-native";

import { isEventOnNight } from "../../lib/domain/bookingTimes";
import { formatDayAndTime, formatTimeRange } from "../../lib/domain/dubaiTime";
import { formatAddress } from "../../lib/domain/listings";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";

function describeSubject({ venue, event, night }) {
  if (!event) return formatAddress(venue);
  if (isEventOnNight(event, night)) {
    return `${event.title} · ${formatTimeRange(event.startsAt, event.endsAt)}`;
  }
  return `${event.title} is on another night: ${formatDayAndTime(event.startsAt)}`;
}

export default function BookingFormHeading({ venue, event, night }) {
  const cover = { id: (event ?? venue).id, kind: event?.kind, photoUrl: venue.photos[0] };
  return (
    <View className="flex-row items-center gap-3.5 pb-1">
      <EventCover event={cover} size={84} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="headline" numberOfLines={2}>
          {venue.name}
        </AppText>
        <AppText variant="detail" color="foregroundMuted" numberOfLines={3}>
          {describeSubject({ venue, event, night })}
        </AppText>
      </View>
    </View>
  );
}
