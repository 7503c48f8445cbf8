import { Pressable, StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playSelectionHaptic } from "../../lib/theme/haptics";
import { usePalette, useShadow } from "../../lib/theme/palette";
import { DURATIONS_MS } from "../../lib/theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import LiveDot from "./LiveDot";

const TIMING = { duration: DURATIONS_MS.selection, easing: Easing.out(Easing.quad) };

function SelectionIndicator({ selectedIndex, optionCount }) {
  const palette = usePalette();
  const widthPercent = 100 / optionCount;
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%`, TIMING),
  }));
  const fillStyle = { width: `${widthPercent}%`, backgroundColor: palette.foreground };

  return <Animated.View style={[styles.indicator, fillStyle, positionStyle]} />;
}

function Segment({ option, isSelected, onSelect }) {
  const color = isSelected ? "background" : "foregroundMuted";
  return (
    <Pressable
      role="tab"
      aria-label={option.label}
      aria-selected={isSelected}
      onPress={onSelect}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 px-1.5 py-1.5 active:opacity-80"
    >
      {option.live && <LiveDot />}
      {option.icon && <Icon name={option.icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {option.label}
      </AppText>
    </Pressable>
  );
}

/** @param {{ label: string, options: { value: *, label: string, icon?: string, live?: boolean }[] }} props */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  floating = false,
  className = "",
}) {
  const shadow = useShadow("floating");
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectOption(option) {
    if (option.value === value) return;
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      className={`rounded-cornerFull bg-track px-[3px] ${className}`}
      style={floating ? shadow : undefined}
    >
      <View role="tablist" aria-label={label} className="flex-row">
        {selectedIndex >= 0 && (
          <SelectionIndicator selectedIndex={selectedIndex} optionCount={options.length} />
        )}
        {options.map((option, index) => (
          <Segment
            key={option.value}
            option={option}
            isSelected={index === selectedIndex}
            onSelect={() => selectOption(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: "absolute", top: 3, bottom: 3, borderRadius: 9999 },
});
