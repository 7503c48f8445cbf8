import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { usePalette } from "../../lib/theme/palette";

const TIMING = { duration: 300, easing: Easing.out(Easing.quad) };

export default function VoteBar({ voteCount, totalCount, isHighlighted }) {
  const palette = usePalette();
  const percent = totalCount > 0 ? Math.round((voteCount / totalCount) * 100) : 0;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, TIMING) }));
  const backgroundColor = isHighlighted ? palette.brand : palette.foregroundMuted;

  return (
    <View className="h-1.5 overflow-hidden rounded-cornerFull bg-divider">
      <Animated.View style={[styles.fill, { backgroundColor }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { height: "100%", borderRadius: 3 },
});
