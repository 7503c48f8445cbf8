import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { formatEventHours, formatVenueLine } from "../../lib/domain/listings";
import { getUnavailableLabel } from "../../lib/domain/plans";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";

export default function WinnerCard({ event, now }) {
  const unavailableLabel = getUnavailableLabel(event, now);
  const hours = formatEventHours(event, now);
  const labels = [`Winner: ${event.title}`, event.venueName, hours, unavailableLabel];

  return (
    <PressableScale
      aria-label={labels.filter(Boolean).join(", ")}
      disabled={event.isCancelled}
      className="gap-3"
      onPress={() => router.push(`/event/${event.id}`)}
    >
      <EventCover event={event} radius={20} photoSize="hero" style={styles.cover}>
        <View className="flex-row flex-wrap justify-between gap-2 p-2.5">
          <Badge tone="coverOffer" icon="trophy" label="Winner" />
          {unavailableLabel && <Badge tone="cover" label={unavailableLabel} />}
        </View>
      </EventCover>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="headline">{event.title}</AppText>
          <AppText variant="label">{hours}</AppText>
          <AppText variant="detail" color="foregroundMuted">
            {formatVenueLine(event)}
          </AppText>
        </View>
        {!event.isCancelled && <Icon name="chevron-forward" color="foregroundSubtle" />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cover: { height: 176 },
});
