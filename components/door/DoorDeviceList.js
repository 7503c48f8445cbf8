import { useState } from "react";
import { View } from "react-native";

import { formatRecentTime } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import { useDoorDevicesQuery, useUnpairDeviceMutation } from "../../lib/hooks/doorSettings";
import { useDoorStore } from "../../lib/session/door";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import LinkButton from "../ui/LinkButton";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import { showSnackbar } from "../ui/snackbar";

function describeDevice({ pairedBy, lastOpenedAt }, now) {
  const usage = lastOpenedAt
    ? `Last opened ${formatRecentTime(lastOpenedAt, now)}`
    : "Not used yet";
  return `Paired by ${pairedBy}\n${usage}`;
}

export default function DoorDeviceList({ venueId }) {
  const now = useNow();
  const query = useDoorDevicesQuery(venueId);
  const mutation = useUnpairDeviceMutation(venueId);
  const ownDeviceId = useDoorStore((state) => state.pairing?.deviceId);
  const [selectedDevice, setSelectedDevice] = useState(null);

  function closeSheet() {
    mutation.reset();
    setSelectedDevice(null);
  }

  function handleUnpaired() {
    showSnackbar(`${selectedDevice.name} is unpaired.`);
    closeSheet();
  }

  if (query.isPending) {
    return (
      <SkeletonGroup label="Loading paired devices">
        <SkeletonBlock className="mb-3 h-4 w-28 rounded-corner7" />
        <SkeletonBlock className="h-20 rounded-corner20" />
      </SkeletonGroup>
    );
  }

  return (
    <View className="gap-3">
      <RequestFailedNotice error={query.error} onRetry={query.refetch} />
      {query.data && (
        <SettingsGroup
          title="Paired devices"
          footer="To pair a device, sign in on it and tap Door mode on the dashboard."
        >
          {query.data.length === 0 && (
            <SettingsRow icon="phone-portrait-outline" label="No devices yet" />
          )}
          {query.data.map((device) => (
            <SettingsRow
              key={device.id}
              icon="phone-portrait-outline"
              label={device.id === ownDeviceId ? `${device.name} (this device)` : device.name}
              detail={describeDevice(device, now)}
              trailing={
                <LinkButton
                  label="Unpair"
                  aria-label={`Unpair ${device.name}`}
                  color="statusNegative"
                  onPress={() => setSelectedDevice(device)}
                />
              }
            />
          ))}
        </SettingsGroup>
      )}
      <ConfirmationSheet
        destructive
        visible={selectedDevice !== null}
        title={`Unpair ${selectedDevice?.name}?`}
        message="Door mode closes on it at once, and the PIN won’t open it again. Scans it saved offline sync only after it’s paired again."
        confirmLabel="Unpair device"
        cancelLabel="Keep it paired"
        busy={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate(selectedDevice.id, { onSuccess: handleUnpaired })}
        onClose={closeSheet}
      />
    </View>
  );
}
