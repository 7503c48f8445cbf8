import { TextInput } from "react-native";

import { DATE_TIME_INPUTS } from "../dateTimeInput";

function InlinePicker({ mode, value, onChange }) {
  const input = DATE_TIME_INPUTS[mode];
  return (
    <TextInput
      aria-label={input.label}
      value={input.formatValue(value)}
      onChangeText={(text) => onChange(input.parseText(text, value))}
    />
  );
}

export function createDateTimePickerFake() {
  return { presentation: "inline", InlinePicker };
}
