import { View } from "react-native";

import {
  useBookingSoundSampleMutation,
  useEnableNotificationsMutation,
  useNotificationPermission,
} from "../../lib/hooks/notifications";
import IconButton from "../ui/IconButton";
import NoticeBanner from "../ui/NoticeBanner";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import SettingsSwitchRow from "../ui/SettingsSwitchRow";

/** The Notifications group of Profile. onChange receives a patch for PATCH /me. */
export default function NotificationSettings({ profile, onChange }) {
  const permission = useNotificationPermission();
  const enableMutation = useEnableNotificationsMutation();
  const sampleMutation = useBookingSoundSampleMutation();

  return (
    <View className="gap-2.5">
      <SettingsGroup title="Notifications">
        <SettingsSwitchRow
          icon="calendar-outline"
          label="Booking updates"
          value={profile.notifyBookingUpdates}
          onValueChange={(notifyBookingUpdates) => onChange({ notifyBookingUpdates })}
        />
        <SettingsSwitchRow
          icon="chatbubble-outline"
          label={profile.role === "manager" ? "Messages" : "Messages from venues"}
          value={profile.notifyMessages}
          onValueChange={(notifyMessages) => onChange({ notifyMessages })}
        />
        <SettingsRow
          icon="volume-medium-outline"
          label="Play booking sound"
          trailing={
            <IconButton
              icon="play"
              label="Play booking sound"
              onPress={() => sampleMutation.mutate()}
            />
          }
        />
      </SettingsGroup>
      {permission && permission.status !== "granted" && (
        <NoticeBanner
          tone="warning"
          icon="notifications-off-outline"
          title="Notifications are off"
          message="You won’t hear the booking sound. We’ll email what you miss."
          actionLabel={permission.canAskAgain ? "Turn on" : "Settings"}
          onAction={() => enableMutation.mutate()}
        />
      )}
      <RequestFailedNotice error={enableMutation.error ?? sampleMutation.error} />
    </View>
  );
}
