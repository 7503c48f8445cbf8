import { useEffect } from "react";
import { Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { PIN_SIZE } from "../../lib/theme/mapLayers";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";

const MARKER_SIZE = 58;
const COVER_SIZE = 50;
const EMBER = "#FF7443";
const SPRING = { damping: 14, stiffness: 260, mass: 0.8 };

/** The selected pin as its cover. It repeats the selected card, so screen readers skip it. */
export default function SelectedMarker({ cover, listingCount = 1, onPress }) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    scale.set(PIN_SIZE / MARKER_SIZE);
    scale.set(withSpring(1, SPRING));
  }, [cover.id, isMotionReduced, scale]);

  // Android clips a marker to its bounds; the padding leaves room for the spring and the count.
  return (
    <Pressable
      testID="selected-marker"
      aria-hidden
      focusable={false}
      tabIndex={-1}
      className="px-2 pt-2"
      onPress={onPress}
    >
      <Animated.View style={[{ alignItems: "center", transformOrigin: "bottom" }, scaleStyle]}>
        <View className="rounded-cornerFull border-[3px] border-ember bg-night p-px">
          <EventCover event={cover} size={COVER_SIZE} radius={COVER_SIZE / 2} />
        </View>
        <Svg width={14} height={8} style={{ marginTop: -1 }}>
          <Path d="M0 0h14L7 8z" fill={EMBER} />
        </Svg>
        {listingCount > 1 && (
          <View className="absolute -right-1 -top-1 h-[22px] min-w-[22px] items-center justify-center rounded-cornerFull border-[1.5px] border-cream bg-night px-1">
            <AppText variant="caption" weight={700} color="cream" allowFontScaling={false}>
              {listingCount}
            </AppText>
          </View>
        )}
      </Animated.View>
    </Pressable>
  );
}
