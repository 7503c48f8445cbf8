import { View } from "react-native";

import { isEventOnNight } from "../../lib/domain/bookingTimes";
import { formatDayAndTime, formatTimeRange } from "../../lib/domain/dubaiTime";
import { formatAddress } from "../../lib/domain/listings";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";

// The hours have their own line: after an Arabic title, "21:00–01:00" would be laid out reversed.
function listDetailLines({ venue, event, night }) {
  if (!event) return [formatAddress(venue)];
  const timing = isEventOnNight(event, night)
    ? formatTimeRange(event.startsAt, event.endsAt)
    : `On another night: ${formatDayAndTime(event.startsAt)}`;
  return [event.title, timing];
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
        {listDetailLines({ venue, event, night }).map((line) => (
          <AppText key={line} variant="detail" color="foregroundMuted" numberOfLines={2}>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}
