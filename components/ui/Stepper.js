import { AccessibilityInfo, View } from "react-native";

import { playSelectionHaptic } from "../../lib/theme/haptics";
import AppText from "./AppText";
import FieldMessage from "./FieldMessage";
import IconButton from "./IconButton";

export default function Stepper({ label, hint, value, min, max, onChange, className = "" }) {
  function changeValue(nextValue) {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
    onChange(nextValue);
  }

  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        <FieldMessage hint={hint} />
      </View>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="headline" tabular className="min-w-10 text-center">
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
