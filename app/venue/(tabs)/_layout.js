import { Tabs } from "expo-router/js-tabs";

import NotificationPermissionPrompt from "../../../components/notifications/NotificationPermissionPrompt";
import TabBar from "../../../components/ui/TabBar";
import { useRequestCounts } from "../../../lib/hooks/venueBookings";
import { useCurrentVenue } from "../../../lib/hooks/venues";
import { usePalette } from "../../../lib/theme/palette";

export default function VenueTabsLayout() {
  const palette = usePalette();
  const venue = useCurrentVenue();
  const requestCounts = useRequestCounts();
  const tabs = [
    { name: "dashboard", label: "Dashboard", icon: "stats-chart" },
    { name: "bookings", label: "Bookings", icon: "people", count: requestCounts[venue.id] },
    { name: "events", label: "Events", icon: "calendar" },
    { name: "settings", label: "Settings", icon: "settings" },
  ];

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.background } }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
      <NotificationPermissionPrompt audience="manager" />
    </>
  );
}
