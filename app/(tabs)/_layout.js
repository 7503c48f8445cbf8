import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";

import TabBar from "../../components/ui/TabBar";
import { useVenueModeStore } from "../../lib/session/venueMode";
import { usePalette } from "../../lib/theme/palette";

const GUEST_TABS = [
  { name: "index", label: "Tonight", icon: "moon" },
  { name: "map", label: "Map", icon: "map" },
  { name: "my-nights", label: "My nights", icon: "ticket" },
  { name: "profile", label: "Profile", icon: "person-circle" },
];

export default function GuestTabsLayout() {
  const palette = usePalette();
  const isVenueMode = useVenueModeStore((state) => state.isVenueMode);

  if (isVenueMode) return <Redirect href="/venue/dashboard" />;

  return (
    <Tabs
      // A detached Mapbox view loses its features when its tab is shown again.
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.background } }}
      tabBar={(props) => <TabBar {...props} tabs={GUEST_TABS} />}
    >
      {GUEST_TABS.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
