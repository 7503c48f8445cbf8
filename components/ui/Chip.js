import { View } from "react-native";

import { playSelectionHaptic } from "../../lib/theme/haptics";
import AppText from "./AppText";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

/** A 36 pt pill inside a 44 pt target. Pass role="radio" when exactly one chip is selected. */
export default function Chip({
  label,
  selected = false,
  onPress,
  icon,
  role = "checkbox",
  floating = false,
  className = "",
  ...pressableProps
}) {
  const color = selected ? "brand" : "foreground";
  const idleSurface = floating ? "border-divider bg-container" : "border-divider";
  const surface = selected ? "border-brand bg-brandContainer" : idleSurface;

  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      className={`min-w-11 py-1 ${className}`}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...pressableProps}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-cornerFull border px-3.5 ${surface}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="detail" weight={700} color={color}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}
