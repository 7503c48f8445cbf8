import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { formatNightAndTime } from "../../lib/domain/dubaiTime";
import { formatStartTime } from "../../lib/domain/listings";
import { getUnavailableLabel } from "../../lib/domain/plans";
import { formatCount, joinDetails } from "../../lib/domain/text";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import RadioMark from "./RadioMark";
import VoteBar from "./VoteBar";

function OptionCover({ event, isUnavailable }) {
  return (
    <PressableScale
      aria-label={`About ${event.title}`}
      disabled={event.isCancelled}
      className="my-3.5 ml-3.5 min-h-[116px] w-[30%]"
      onPress={() => router.push(`/event/${event.id}`)}
    >
      <EventCover event={event} style={[styles.cover, isUnavailable && styles.dimmed]} />
      {!isUnavailable && (
        <View className="absolute bottom-1.5 left-1.5 rounded-cornerFull bg-night p-0.5">
          <Icon name="information" size={20} color="cream" />
        </View>
      )}
    </PressableScale>
  );
}

/** An option of an open plan. Its cover opens the event, and the rest of the card votes. */
export default function VoteOption({ option, totalCount, isSelected, showsNight, now, onVote }) {
  const { event, voteCount } = option;
  const unavailableLabel = getUnavailableLabel(event, now);
  const timeLabel = showsNight ? formatNightAndTime(event.startsAt, now) : formatStartTime(event);
  const countLabel = formatCount(voteCount, "vote");
  const labels = [event.title, event.venueName, timeLabel, unavailableLabel, countLabel];

  return (
    <Card padded={false} className="flex-row">
      <OptionCover event={event} isUnavailable={unavailableLabel !== null} />
      <PressableScale
        role="radio"
        aria-label={labels.filter(Boolean).join(", ")}
        aria-checked={isSelected}
        disabled={unavailableLabel !== null}
        className="flex-1 justify-between gap-3 p-3.5 pb-4 pt-5"
        onPress={onVote}
      >
        <View className="gap-0.5">
          <View className="flex-row items-start gap-2">
            <AppText
              variant="item"
              color={unavailableLabel ? "foregroundMuted" : "foreground"}
              numberOfLines={2}
              className="flex-1"
            >
              {event.title}
            </AppText>
            {!unavailableLabel && <RadioMark isSelected={isSelected} />}
          </View>
          <AppText variant="detail" color="foregroundMuted" numberOfLines={1}>
            {event.venueName}
          </AppText>
          {unavailableLabel ? (
            <Badge
              label={unavailableLabel}
              tone={event.isCancelled ? "negative" : "neutral"}
              className="mt-0.5 self-start"
            />
          ) : (
            <AppText variant="detail" color="foregroundSubtle">
              {joinDetails(event.district, timeLabel)}
            </AppText>
          )}
        </View>
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="label">{countLabel}</AppText>
            {isSelected && (
              <AppText variant="caption" color="brand">
                Your vote
              </AppText>
            )}
          </View>
          <VoteBar voteCount={voteCount} totalCount={totalCount} isHighlighted={isSelected} />
        </View>
      </PressableScale>
      {isSelected && (
        <View className="pointer-events-none absolute inset-0 rounded-corner20 border-2 border-brand" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  dimmed: { opacity: 0.4 },
});
