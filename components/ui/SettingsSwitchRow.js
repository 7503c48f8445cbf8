import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playSelectionHaptic } from "../../lib/theme/haptics";
import { DURATIONS_MS, PALETTES } from "../../lib/theme/tokens";
import SettingsRow from "./SettingsRow";

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn, isDisabled }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.selection }) },
    ],
  }));
  return (
    <View
      className={`w-[51px] rounded-cornerFull p-0.5 ${isOn ? "bg-brand" : "bg-outline"}`}
      style={{ opacity: isDisabled ? 0.5 : 1 }}
    >
      <Animated.View style={[styles.thumb, positionStyle]} />
    </View>
  );
}

/** A settings row that is a switch across its whole width. */
export default function SettingsSwitchRow({ value, onValueChange, disabled = false, ...rowProps }) {
  return (
    <SettingsRow
      role="switch"
      aria-checked={value}
      disabled={disabled}
      chevron={false}
      trailing={<SwitchTrack isOn={value} isDisabled={disabled} />}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: PALETTES.light.white },
});
