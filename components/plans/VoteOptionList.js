import { View } from "react-native";

import { countVotes, formatSharedNight } from "../../lib/domain/plans";
import { useNow } from "../../lib/hooks/clock";
import AppText from "../ui/AppText";
import VoteOption from "./VoteOption";

/** The options stay in the order they were added, so that none moves under a finger. */
export default function VoteOptionList({ plan, selectedOptionId, onVote }) {
  const now = useNow();
  const totalCount = countVotes(plan);
  const showsNight = formatSharedNight(plan, now) === null;

  return (
    <>
      <View role="radiogroup" aria-label="Your vote" className="gap-2.5">
        {plan.options.map((option) => (
          <VoteOption
            key={option.id}
            option={option}
            totalCount={totalCount}
            isSelected={option.id === selectedOptionId}
            showsNight={showsNight}
            now={now}
            onVote={() => onVote(option)}
          />
        ))}
      </View>
      <AppText variant="detail" color="foregroundSubtle" className="mt-4 text-center">
        One vote each. Change yours until the plan closes.
      </AppText>
    </>
  );
}
