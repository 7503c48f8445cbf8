import { ScrollView } from "react-native";

import { EVENT_KINDS } from "../../lib/domain/eventKinds";
import Chip from "../ui/Chip";

/** One chip per kind of event, with its own page margin. It scrolls when the chips do not fit. */
export default function KindFilter({ kinds, onToggle, isFloating = false }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-5"
    >
      {EVENT_KINDS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={kinds.includes(value)}
          floating={isFloating}
          onPress={() => onToggle(value)}
          className="grow"
        />
      ))}
    </ScrollView>
  );
}
