import { useRouter } from "expo-router";
import { ScrollView, View } from "react-native";

import { formatDayAndTime } from "../../lib/domain/dubaiTime";
import { useCurrentVenue } from "../../lib/hooks/venues";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import DoorDeviceList from "./DoorDeviceList";

/** The settings of a venue that has a PIN. */
export default function PinSettingsScreen() {
  const router = useRouter();
  const venue = useCurrentVenue();

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title="Door PIN" fallbackHref="/venue/settings" />
      <ScrollView contentContainerClassName="gap-6 px-5 pb-6 pt-2">
        <View className="flex-row items-center gap-3.5">
          <View className="h-14 w-14 items-center justify-center rounded-cornerFull bg-positiveContainer">
            <Icon name="lock-closed" size={26} color="statusPositive" />
          </View>
          <View className="flex-1 gap-0.5">
            <AppText role="heading" variant="headline">
              PIN is set
            </AppText>
            <AppText variant="detail" color="foregroundMuted">
              Changed {formatDayAndTime(venue.pinUpdatedAt)}
            </AppText>
          </View>
        </View>
        <SettingsGroup footer="Change the PIN when someone leaves the door team. Five wrong entries lock a device for 5 minutes.">
          <SettingsRow
            icon="keypad-outline"
            label="Change PIN"
            onPress={() => router.push("/venue/door-pin/change")}
          />
          <SettingsRow
            icon="mail-outline"
            label="Forgot PIN"
            detail="Needs a fresh emailed code"
            onPress={() => router.push("/venue/door-pin/reset")}
          />
        </SettingsGroup>
        <DoorDeviceList venueId={venue.id} />
      </ScrollView>
    </Screen>
  );
}
