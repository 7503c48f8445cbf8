import { useState } from "react";
import { View } from "react-native";

import { listSuggestedTimes } from "../../lib/domain/bookingTimes";
import {
  formatDate,
  formatTime,
  getDubaiDate,
  getTimeZoneLabel,
  toNightInstant,
} from "../../lib/domain/dubaiTime";
import AppText from "../ui/AppText";
import DateTimePickerSheet from "../ui/DateTimePickerSheet";
import FieldLabel from "../ui/FieldLabel";
import FieldMessage from "../ui/FieldMessage";
import ChoiceTile from "./ChoiceTile";

const PASSED_STYLE = { textDecorationLine: "line-through" };

function TimeTile({ label, isSelected, disabled = false, ...tileProps }) {
  const idleColor = disabled ? "outline" : "foreground";
  return (
    <View className="w-1/4 p-1">
      <ChoiceTile
        aria-label={label}
        isSelected={isSelected}
        disabled={disabled}
        className="min-h-11 py-1"
        {...tileProps}
      >
        <AppText
          tabular
          variant="label"
          color={isSelected ? "background" : idleColor}
          maxFontSizeMultiplier={1.5}
          style={disabled && PASSED_STYLE}
        >
          {label}
        </AppText>
      </ChoiceTile>
    </View>
  );
}

function describeNextDate(night, instant) {
  const date = getDubaiDate(instant);
  if (date === night) return undefined;
  return `${formatDate(night, "dddd")} night, after midnight: ${formatDate(date)}.`;
}

/** The suggested times of night, and "Other" for any other time. value is "HH:mm". */
export default function TimeGrid({ value, onChange, error, event, night, now }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const suggestions = listSuggestedTimes({ event, night, now });
  const isOtherTime = !suggestions.some(({ time }) => time === value);
  const instant = toNightInstant(night, value);

  return (
    <View className="gap-2">
      <FieldLabel label="Time" detail={getTimeZoneLabel(now)} />
      <View role="radiogroup" aria-label="Suggested times" className="-m-1 flex-row flex-wrap">
        {suggestions.map(({ time, isAvailable }) => (
          <TimeTile
            key={time}
            label={time}
            isSelected={time === value}
            disabled={!isAvailable}
            onSelect={() => onChange(time)}
          />
        ))}
        <TimeTile
          label={isOtherTime ? value : "Other"}
          aria-label={isOtherTime ? `Other, ${value}` : "Other"}
          isSelected={isOtherTime}
          onSelect={() => setIsPickerVisible(true)}
        />
      </View>
      <FieldMessage error={error} hint={describeNextDate(night, instant)} />
      <DateTimePickerSheet
        visible={isPickerVisible}
        title="Pick a time"
        mode="time"
        value={instant}
        onConfirm={(pickedInstant) => onChange(formatTime(pickedInstant))}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
