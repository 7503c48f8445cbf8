import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "../ui/IconButton";
import { useGoBack } from "../ui/navigation";
import PullToRefresh from "../ui/PullToRefresh";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import { HEADER_HEIGHT } from "./EventHeader";

// The hero's text starts this far above its bottom edge and must not slide under the back button.
const HERO_TEXT_CLEARANCE = 180;

/**
 * A screen that starts with an EventHeader. The back button floats over the hero and becomes a
 * titled bar once the hero has scrolled away. renderContent spreads its argument on a scroll view.
 */
export default function HeroScreen({ title, onRefresh, renderContent, children }) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  function trackScroll({ nativeEvent }) {
    const scrollLimit = HEADER_HEIGHT - HERO_TEXT_CLEARANCE - insets.top;
    setIsHeroVisible(nativeEvent.contentOffset.y < scrollLimit);
  }

  // The offset keeps the spinner from under the status bar and the camera cutout.
  const refreshControl = onRefresh && (
    <PullToRefresh onRefresh={onRefresh} progressViewOffset={insets.top} />
  );

  return (
    <Screen edges={[]}>
      {isFocused && isHeroVisible && <StatusBar style="light" />}
      {isHeroVisible ? (
        <View className="absolute left-4 z-10" style={{ top: insets.top + 8 }}>
          <IconButton variant="overlay" icon="chevron-back" label="Back" onPress={goBack} />
        </View>
      ) : (
        <View
          className="absolute inset-x-0 top-0 z-10 border-b border-divider bg-background"
          style={{ paddingTop: insets.top }}
        >
          <ScreenHeader title={title} />
        </View>
      )}
      {renderContent({ onScroll: trackScroll, scrollEventThrottle: 32, refreshControl })}
      {children}
    </Screen>
  );
}
