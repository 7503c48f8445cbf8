import AppText from "./AppText";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

/** A text button with a 44 pt target. */
export default function LinkButton({
  label,
  color = "brand",
  icon,
  disabled = false,
  className = "",
  ...pressableProps
}) {
  const contentColor = disabled ? "foregroundSubtle" : color;
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 ${className}`}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor} className="shrink">
        {label}
      </AppText>
    </PressableScale>
  );
}
