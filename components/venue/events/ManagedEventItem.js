import { View } from "react-native";

import { formatNightAndTime, formatTime } from "../../../lib/domain/dubaiTime";
import { getEventKindLabel } from "../../../lib/domain/eventKinds";
import { isLive } from "../../../lib/domain/slots";
import { formatCount, joinDetails } from "../../../lib/domain/text";
import EventCover from "../../events/EventCover";
import LiveBadge from "../../events/LiveBadge";
import AppText from "../../ui/AppText";
import Badge from "../../ui/Badge";
import IconButton from "../../ui/IconButton";
import PressableScale from "../../ui/PressableScale";

function listBadges(event) {
  if (event.status === "cancelled") {
    return [{ label: "Cancelled", tone: "negative", icon: "close-circle" }];
  }
  const offers = event.offers.filter((offer) => offer.active);
  const offerLabel = offers.length === 1 ? offers[0].title : formatCount(offers.length, "offer");
  return [
    event.bookingCount > 0 && { label: formatCount(event.bookingCount, "booking"), icon: "people" },
    offers.length > 0 && { label: offerLabel, tone: "offer", icon: "pricetag" },
  ].filter(Boolean);
}

export default function ManagedEventItem({ event, photoUrl, now, onPress, onShowActions }) {
  const times = `${formatNightAndTime(event.startsAt, now)}–${formatTime(event.endsAt)}`;
  const details = joinDetails(
    getEventKindLabel(event.kind),
    event.seriesId && "Weekly",
    event.performer,
  );
  const badges = listBadges(event);
  const liveLabel = event.status === "published" && isLive(event, now) && "Live";
  const labels = [event.title, times, details, liveLabel, ...badges.map(({ label }) => label)];

  return (
    <View className="py-2">
      <PressableScale
        aria-label={labels.filter(Boolean).join(", ")}
        className="flex-row gap-3.5"
        onPress={onPress}
      >
        <View className={event.status === "cancelled" ? "opacity-50" : "opacity-100"}>
          <EventCover event={{ id: event.id, kind: event.kind, photoUrl }} size={84}>
            {liveLabel && <LiveBadge className="absolute left-1.5 top-1.5" />}
          </EventCover>
        </View>
        <View className="flex-1">
          <AppText variant="item" numberOfLines={2} className="pr-8 text-left">
            {event.title}
          </AppText>
          <AppText variant="detail" color="foregroundMuted" weight={600} tabular>
            {times}
          </AppText>
          <AppText variant="detail" color="foregroundSubtle" numberOfLines={1}>
            {details}
          </AppText>
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {badges.map((badge) => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </View>
        </View>
      </PressableScale>
      <View className="absolute -right-2.5 -top-0.5">
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={`Actions for ${event.title}, ${times}`}
          onPress={onShowActions}
        />
      </View>
    </View>
  );
}
