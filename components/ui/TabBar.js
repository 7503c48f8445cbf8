import { View } from "react-native";

import AppText from "./AppText";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import PressableScale from "./PressableScale";

function TabButton({ tab, isSelected, onPress }) {
  const color = isSelected ? "brand" : "foregroundSubtle";
  return (
    <PressableScale
      role="tab"
      aria-label={tab.count ? `${tab.label}, ${tab.count} new` : tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-13 flex-1 items-center justify-center gap-0.5 pb-1 pt-2"
    >
      <View>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        <CountBadge count={tab.count} className="absolute -top-1.5 left-4" />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 700 : 600}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {tab.label}
      </AppText>
    </PressableScale>
  );
}

/**
 * The `tabBar` of a Tabs navigator.
 *
 * @param {{ tabs: { name: string, label: string, icon: string, count?: number }[] }} props
 *   `name` is a route name and `icon` the name of a filled Ionicon.
 */
export default function TabBar({ tabs, state, navigation, insets }) {
  const selectedName = state.routes[state.index].name;

  function selectTab(name) {
    const route = state.routes.find((candidate) => candidate.name === name);
    // Lists subscribe to tabPress to scroll to the top.
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (name !== selectedName && !event.defaultPrevented) navigation.navigate(name, route.params);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-background px-2"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onPress={() => selectTab(tab.name)}
        />
      ))}
    </View>
  );
}
