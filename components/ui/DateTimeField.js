import { useState } from "react";
import { Keyboard, View } from "react-native";

import { formatDate, formatDayAndTime, formatTime, getDubaiDate } from "../../lib/domain/dubaiTime";
import AppText from "./AppText";
import DateTimePickerSheet from "./DateTimePickerSheet";
import FieldFrame from "./FieldFrame";
import FieldLabel from "./FieldLabel";
import FieldMessage from "./FieldMessage";
import PressableScale from "./PressableScale";

const FORMATTERS = {
  datetime: formatDayAndTime,
  date: (instant) => formatDate(getDubaiDate(instant)),
  time: formatTime,
};

/** A field whose value is an ISO instant, shown and picked in Dubai time. */
export default function DateTimeField({
  label,
  value,
  onChange,
  mode = "datetime",
  formatValue = FORMATTERS[mode],
  error,
  hint,
  placeholder = "Choose",
  className = "",
}) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const valueText = value ? formatValue(value) : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View className={`gap-2 ${className}`}>
      <FieldLabel label={label} />
      <PressableScale aria-label={`${label}, ${valueText}`} onPress={openPicker}>
        <FieldFrame isFocused={isPickerVisible} hasError={Boolean(error)}>
          <AppText
            weight={600}
            color={value ? "foreground" : "foregroundSubtle"}
            className="shrink py-2"
          >
            {valueText}
          </AppText>
        </FieldFrame>
      </PressableScale>
      <FieldMessage error={error} hint={hint} />
      <DateTimePickerSheet
        visible={isPickerVisible}
        title={label}
        mode={mode}
        value={value}
        onConfirm={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
