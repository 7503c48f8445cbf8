import { View } from "react-native";

import { buildCalendarMonths } from "../../lib/domain/calendar";
import { formatDate } from "../../lib/domain/dubaiTime";
import { listBrowsableNights } from "../../lib/domain/slots";
import { useNow } from "../../lib/hooks/clock";
import { playSelectionHaptic } from "../../lib/theme/haptics";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import PressableScale from "../ui/PressableScale";

const WEEKDAY_LABELS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const MAX_FONT_SCALE = 1.3;

function NightCell({ night, isSelected, isCurrent, onSelect }) {
  const idleSurface = isCurrent ? "border border-brand" : "bg-containerHigh";
  const idleColor = isCurrent ? "brand" : "foreground";
  const dateLabel = formatDate(night, "dddd D MMMM");

  return (
    <PressableScale
      role="radio"
      aria-label={isCurrent ? `Tonight, ${dateLabel}` : dateLabel}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onSelect(night);
      }}
      className="p-0.5"
    >
      <View
        className={`min-h-11 items-center justify-center rounded-corner14 ${isSelected ? "bg-foreground" : idleSurface}`}
      >
        <AppText
          variant="item"
          tabular
          color={isSelected ? "background" : idleColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(night, "D")}
        </AppText>
      </View>
    </PressableScale>
  );
}

function NightCalendar({ selectedNight, onSelect }) {
  const nights = listBrowsableNights(useNow());

  return (
    <View role="radiogroup" aria-label="Night" className="w-full max-w-[354px] gap-3">
      <View aria-hidden className="flex-row">
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            color="foregroundSubtle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1 text-center"
          >
            {label}
          </AppText>
        ))}
      </View>
      {buildCalendarMonths(nights).map(({ title, weeks }) => (
        <View key={title}>
          <AppText variant="label" className="mb-1.5 px-1">
            {title}
          </AppText>
          {weeks.map((week) => (
            <View key={week.find(Boolean)} className="flex-row">
              {week.map((night, weekdayIndex) => (
                <View key={weekdayIndex} className="flex-1">
                  {night && (
                    <NightCell
                      night={night}
                      isSelected={night === selectedNight}
                      isCurrent={night === nights[0]}
                      onSelect={onSelect}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A calendar of the nights that can be browsed. The caller closes it in onSelect. */
export default function NightPickerSheet({ visible, selectedNight, onSelect, onClose }) {
  return (
    <BottomSheet visible={visible} title="Pick a night" onClose={onClose}>
      {/* On a 320 pt screen the grid extends into the margin to keep 44 pt cells. */}
      <View className="-mx-3.5 items-center">
        <NightCalendar selectedNight={selectedNight} onSelect={onSelect} />
      </View>
    </BottomSheet>
  );
}
