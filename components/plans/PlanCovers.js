import { View } from "react-native";

import { findWinner, rankOptions } from "../../lib/domain/plans";
import EventCover from "../events/EventCover";
import Icon from "../ui/Icon";

const SIZE = 60;
const STACK_OFFSET = 7;
const MAX_COVER_COUNT = 3;
const EDGE_WIDTH = 2;

/** The winner's cover, or a stack of the leading options. `edgeClassName` is the surface behind it. */
export default function PlanCovers({ plan, edgeClassName = "bg-background" }) {
  const winner = findWinner(plan);
  const options = winner ? [winner] : rankOptions(plan.options).slice(0, MAX_COVER_COUNT);
  const coverSize = SIZE - (options.length - 1) * STACK_OFFSET;

  if (options.length === 0) {
    return (
      <View className="h-[60px] w-[60px] items-center justify-center rounded-corner14 bg-containerHigh">
        <Icon name="people" size={24} color="foregroundMuted" />
      </View>
    );
  }
  return (
    <View className="h-[60px] w-[60px]">
      {options.map((option, index) => {
        const offset = index * STACK_OFFSET - EDGE_WIDTH;
        const style = {
          left: offset,
          bottom: offset,
          padding: EDGE_WIDTH,
          zIndex: options.length - index,
        };
        return (
          <View key={option.id} className={`absolute rounded-2xl ${edgeClassName}`} style={style}>
            <EventCover event={option.event} size={coverSize} />
          </View>
        );
      })}
    </View>
  );
}
