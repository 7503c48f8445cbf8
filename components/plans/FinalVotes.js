import { View } from "react-native";

import { formatNightAndTime } from "../../lib/domain/dubaiTime";
import { countVotes, formatSharedNight, rankOptions } from "../../lib/domain/plans";
import { formatCount } from "../../lib/domain/text";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import SectionTitle from "../ui/SectionTitle";
import VoteBar from "./VoteBar";

export default function FinalVotes({ plan, now }) {
  const totalCount = countVotes(plan);
  const showsNight = formatSharedNight(plan, now) === null;

  function renderOption({ id, event, voteCount }) {
    return (
      <View key={id} accessible className="mb-3 flex-row items-center gap-3.5">
        <EventCover event={event} size={44} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row items-center gap-3">
            <AppText variant="label" numberOfLines={1} className="flex-1">
              {event.title}
            </AppText>
            <AppText variant="detail" color="foregroundMuted">
              {formatCount(voteCount, "vote")}
            </AppText>
          </View>
          {showsNight && (
            <AppText variant="detail" color="foregroundMuted" className="-mt-1.5">
              {formatNightAndTime(event.startsAt, now)}
            </AppText>
          )}
          <VoteBar
            voteCount={voteCount}
            totalCount={totalCount}
            isHighlighted={event.id === plan.winnerEventId}
          />
        </View>
      </View>
    );
  }

  return (
    <View className="mt-3">
      <SectionTitle title="Final votes" />
      {rankOptions(plan.options).map(renderOption)}
    </View>
  );
}
