import { View } from "react-native";

import { formatNightAndTime } from "../../lib/domain/dubaiTime";
import { getUnavailableLabel } from "../../lib/domain/plans";
import { formatCount, joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { playSelectionHaptic } from "../../lib/theme/haptics";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import PressableScale from "../ui/PressableScale";
import RadioMark from "./RadioMark";

/** A compact radio list of a plan's options, for a sheet. */
export default function OptionChoices({ label, options, selectedOptionId, onSelect }) {
  const now = useNow();

  function renderOption({ id, event, voteCount }) {
    const timing = getUnavailableLabel(event, now) ?? formatNightAndTime(event.startsAt, now);
    const detail = joinDetails(formatCount(voteCount, "vote"), timing);
    return (
      <PressableScale
        key={id}
        role="radio"
        aria-label={`${event.title}, ${detail}`}
        aria-checked={id === selectedOptionId}
        className="flex-row items-center gap-3.5"
        onPress={() => {
          playSelectionHaptic();
          onSelect(id);
        }}
      >
        <EventCover event={event} size={52} />
        <View className="flex-1">
          <AppText variant="item" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="detail" color="foregroundMuted">
            {detail}
          </AppText>
        </View>
        <RadioMark isSelected={id === selectedOptionId} />
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} className="mt-1 gap-3">
      {options.map(renderOption)}
    </View>
  );
}
