import { playSelectionHaptic } from "../../lib/theme/haptics";
import PressableScale from "../ui/PressableScale";

/** A night or a time of the booking form. Its text uses the `background` colour when selected. */
export default function ChoiceTile({
  isSelected,
  disabled = false,
  onSelect,
  className = "",
  ...pressableProps
}) {
  const idleSurface = disabled ? "border-divider" : "border-divider bg-container";
  const surface = isSelected ? "border-foreground bg-foreground" : idleSurface;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      className={`items-center justify-center rounded-corner14 border ${surface} ${className}`}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      {...pressableProps}
    />
  );
}
