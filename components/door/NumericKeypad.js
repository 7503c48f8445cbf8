import { View } from "react-native";

import { playSelectionHaptic } from "../../lib/theme/haptics";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import { useIsShortWindow } from "./windowSize";

const DIGIT_ROWS = ["123", "456", "789"];

export default function NumericKeypad({ isDisabled, onDigit, onDelete }) {
  const isShortWindow = useIsShortWindow();
  const keyClasses = `items-center justify-center rounded-cornerFull ${
    isShortWindow ? "h-14 w-[72px]" : "h-[72px] w-[72px]"
  }`;

  function pressKey(onPress) {
    playSelectionHaptic();
    onPress();
  }

  function renderDigit(digit) {
    return (
      <PressableScale
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        className={`${keyClasses} bg-containerHigh`}
        onPress={() => pressKey(() => onDigit(digit))}
      >
        <AppText variant="headline" weight={600}>
          {digit}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View className={isShortWindow ? "gap-2" : "gap-3"} style={{ opacity: isDisabled ? 0.4 : 1 }}>
      {DIGIT_ROWS.map((row) => (
        <View key={row} className="flex-row gap-6">
          {[...row].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row justify-end gap-6">
        {renderDigit("0")}
        <PressableScale
          aria-label="Delete last digit"
          disabled={isDisabled}
          className={keyClasses}
          onPress={() => pressKey(onDelete)}
        >
          <Icon name="backspace-outline" size={26} />
        </PressableScale>
      </View>
    </View>
  );
}
