import { useContext } from "react";
import { ActivityIndicator, View } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import { FooterButtonContext } from "./ActionFooter";
import AppText from "./AppText";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

const VARIANTS = {
  brand: { surface: "bg-brand", color: "onBrand" },
  tonal: { surface: "bg-containerHigh", color: "foreground" },
  inverse: { surface: "bg-foreground", color: "background" },
  destructive: {
    surface: "border border-statusNegative bg-negativeContainer",
    color: "statusNegative",
  },
};
const DISABLED_VARIANT = { surface: "bg-containerHigh", color: "foregroundSubtle" };

/** A pill button. While `busy` it shows a spinner, keeps its width and ignores presses. */
export default function ActionButton({
  label,
  variant = "brand",
  compact = false,
  icon,
  busy = false,
  disabled = false,
  className = "",
  ...pressableProps
}) {
  const palette = usePalette();
  const { surface, color } = disabled && !busy ? DISABLED_VARIANT : VARIANTS[variant];
  const size = compact ? "min-h-11" : "min-h-13";
  const standalonePadding = compact ? "px-4" : "px-6";
  const padding = useContext(FooterButtonContext) ? "px-2" : standalonePadding;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`items-center justify-center rounded-cornerFull py-1.5 ${size} ${padding} ${surface} ${className}`}
      {...pressableProps}
    >
      <View className="max-w-full flex-row items-center gap-1.5" style={{ opacity: busy ? 0 : 1 }}>
        {icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />}
        <AppText variant={compact ? "label" : "item"} color={color} className="shrink text-center">
          {label}
        </AppText>
      </View>
      {busy && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={palette[color]} />
        </View>
      )}
    </PressableScale>
  );
}
