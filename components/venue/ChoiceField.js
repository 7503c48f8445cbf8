import { View } from "react-native";

import Chip from "../ui/Chip";
import FieldLabel from "../ui/FieldLabel";

/** A labelled row of chips, of which exactly one is selected. */
export default function ChoiceField({ label, options, value, onChange }) {
  return (
    <View className="gap-1">
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
