import { useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { listBookableNights } from "../../lib/domain/bookingTimes";
import { formatDate, getDubaiDate, getNight } from "../../lib/domain/dubaiTime";
import AppText from "../ui/AppText";
import FieldLabel from "../ui/FieldLabel";
import ChoiceTile from "./ChoiceTile";

const TILE_WIDTH = 58;
const TILE_GAP = 8;
const MAX_FONT_SCALE = 1.6;

function formatWeekday(night, now) {
  if (night !== getNight(now)) return formatDate(night, "ddd");
  return night === getDubaiDate(now) ? "Today" : "Tonight";
}

/** The bookable nights in one row, scrolled to the night that is selected when it appears. */
export default function NightStrip({ value, onChange, now }) {
  const scrollRef = useRef(null);
  const { fontScale } = useWindowDimensions();
  const tileWidth = TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const nights = listBookableNights(now);

  function scrollToSelection() {
    const precedingCount = Math.max(nights.indexOf(value) - 2, 0);
    scrollRef.current?.scrollTo({ x: precedingCount * (tileWidth + TILE_GAP), animated: false });
  }

  return (
    <View className="gap-2">
      <FieldLabel label="Date" detail={formatDate(value, "MMMM")} />
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label="Date"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5 grow-0"
        contentContainerClassName="gap-2 px-5"
        onContentSizeChange={scrollToSelection}
      >
        {nights.map((night) => (
          <ChoiceTile
            key={night}
            aria-label={formatDate(night, "dddd D MMMM")}
            isSelected={night === value}
            className="min-h-[66px] py-2"
            style={{ width: tileWidth }}
            onSelect={() => onChange(night)}
          >
            <AppText
              variant="caption"
              color={night === value ? "background" : "foregroundMuted"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatWeekday(night, now)}
            </AppText>
            <AppText
              variant="section"
              color={night === value ? "background" : "foreground"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatDate(night, "D")}
            </AppText>
          </ChoiceTile>
        ))}
      </ScrollView>
    </View>
  );
}
