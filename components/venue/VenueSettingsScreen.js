import { useRouter } from "expo-router";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { formatCount } from "../../lib/domain/text";
import { describeVenue } from "../../lib/domain/venues";
import { useCurrentVenue, useManagedVenuesQuery } from "../../lib/hooks/venues";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Screen from "../ui/Screen";
import ScreenTitle from "../ui/ScreenTitle";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import SettingsSwitchRow from "../ui/SettingsSwitchRow";
import { useVenueModeChange } from "./navigation";
import VenueSwitcherSheet from "./VenueSwitcherSheet";

function VenueSummary({ venue }) {
  return (
    <View className="flex-row items-center gap-3.5">
      <EventCover event={{ id: venue.id, photoUrl: venue.photos[0] }} size={64} />
      <View className="flex-1">
        <AppText variant="section" className="text-left">
          {venue.name}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {describeVenue(venue)}
        </AppText>
      </View>
    </View>
  );
}

export default function VenueSettingsScreen() {
  const router = useRouter();
  const venue = useCurrentVenue();
  const { data: venues = [] } = useManagedVenuesQuery();
  const changeVenueMode = useVenueModeChange();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <ScrollView contentContainerClassName="gap-6 px-5 pb-6">
        <VenueSummary venue={venue} />
        <SettingsGroup title="What guests see">
          <SettingsRow
            icon="storefront-outline"
            label="Profile and photos"
            value={
              venue.photos.length > 0 ? formatCount(venue.photos.length, "photo") : "No photos"
            }
            onPress={() => router.push("/venue/profile")}
          />
          <SettingsRow
            icon="pricetag-outline"
            label="Venue offers"
            onPress={() => router.push("/venue/offer")}
          />
          <SettingsRow
            icon="eye-outline"
            label="View as a guest"
            onPress={() => router.push(`/venues/${venue.id}`)}
          />
        </SettingsGroup>
        <SettingsGroup title="Door">
          <SettingsRow
            icon="keypad-outline"
            label="Door PIN and devices"
            value={venue.pinUpdatedAt ? undefined : "Not set"}
            onPress={() => router.push("/venue/door-pin")}
          />
        </SettingsGroup>
        <SettingsGroup
          title="Your account"
          footer="Turn venue mode off for notifications, appearance and signing out."
        >
          {venues.length > 1 && (
            <SettingsRow
              icon="swap-horizontal-outline"
              label="Switch venue"
              value={formatCount(venues.length, "venue")}
              onPress={() => setIsSwitcherVisible(true)}
            />
          )}
          <SettingsSwitchRow
            icon="briefcase-outline"
            label="Venue mode"
            value
            onValueChange={changeVenueMode}
          />
        </SettingsGroup>
      </ScrollView>
      <VenueSwitcherSheet visible={isSwitcherVisible} onClose={() => setIsSwitcherVisible(false)} />
    </Screen>
  );
}
