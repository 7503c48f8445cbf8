import { useShadow } from "../../lib/theme/palette";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

const VARIANTS = {
  tonal: { surface: "bg-containerHigh", color: "foreground" },
  plain: { surface: "", color: "foreground" },
  brand: { surface: "bg-brand", color: "onBrand" },
  overlay: { surface: "bg-scrim", color: "cream" },
  outlined: { surface: "border border-outline", color: "foreground" },
  floating: { surface: "border border-divider bg-background", color: "foreground" },
};

/** A round 44 pt button. `label` is its accessible name. */
export default function IconButton({
  icon,
  label,
  variant = "tonal",
  color,
  count = 0,
  disabled = false,
  className = "",
  ...pressableProps
}) {
  const shadow = useShadow("floating");
  const appearance = VARIANTS[disabled && variant === "brand" ? "tonal" : variant];

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-cornerFull ${appearance.surface} ${className}`}
      style={variant === "floating" && shadow}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={disabled ? "outline" : (color ?? appearance.color)} />
      <CountBadge count={count} className="absolute -right-1 -top-1" />
    </PressableScale>
  );
}
