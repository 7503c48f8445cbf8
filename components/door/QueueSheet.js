import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { describeScanResult } from "../../lib/domain/doorResults";
import { formatRecentTime } from "../../lib/domain/dubaiTime";
import { joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { syncDoorQueue } from "../../lib/hooks/doorQueue";
import { removeResults } from "../../lib/session/doorQueue";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import Icon from "../ui/Icon";

const STATUS_ICONS = {
  rejected: { name: "close-circle", color: "statusNegative" },
  pending_sync: { name: "cloud-offline", color: "statusPending" },
  confirmed: { name: "checkmark-circle", color: "statusPositive" },
};
const ARRIVAL_TITLES = {
  rejected: "Arrival not recorded",
  pending_sync: "Arrival saved, not sent yet",
  confirmed: "Arrived",
};

function describeEntry(entry, now) {
  if (entry.type === "arrival") {
    return { title: ARRIVAL_TITLES[entry.status], details: [entry.guestName, entry.detail] };
  }
  const { title } = describeScanResult(entry, now);
  return entry.status === "confirmed"
    ? { title: `${title} ${entry.offerTitle}`, details: [entry.code, entry.guestName] }
    : { title, details: [entry.code, entry.guestName, entry.offerTitle] };
}

function QueueEntry({ entry, now }) {
  const { title, details } = describeEntry(entry, now);
  return (
    <View accessible className="flex-row items-center gap-3 py-1">
      <Icon {...STATUS_ICONS[entry.status]} size={24} />
      <View className="flex-1">
        <AppText variant="item">{title}</AppText>
        <AppText variant="detail" color="foregroundMuted">
          {joinDetails(...details)}
        </AppText>
      </View>
      <AppText tabular variant="detail" color="foregroundSubtle">
        {formatRecentTime(entry.createdAt, now)}
      </AppText>
    </View>
  );
}

/** Lists refused items first, then waiting ones, then accepted ones. */
export default function QueueSheet({ visible, deferredItems, results, onClose }) {
  const now = useNow();
  const syncMutation = useMutation({ mutationFn: syncDoorQueue });
  const entries = [
    ...results.filter((result) => result.status === "rejected"),
    ...deferredItems.map((item) => ({ ...item, status: "pending_sync" })),
    ...results.filter((result) => result.status === "confirmed"),
  ];

  function clearResults() {
    onClose();
    return removeResults(results.map(({ id }) => id));
  }

  const footer = (
    <>
      {deferredItems.length > 0 && (
        <>
          {syncMutation.isSuccess && (
            <AppText role="alert" variant="detail" color="foregroundMuted" className="text-center">
              Not synced yet. We’ll keep trying.
            </AppText>
          )}
          <ActionButton
            label="Sync now"
            busy={syncMutation.isPending}
            onPress={() => syncMutation.mutate()}
          />
        </>
      )}
      {results.length > 0 ? (
        <ActionButton label="Clear results" variant="tonal" onPress={clearResults} />
      ) : (
        <ActionButton label="Close" variant="tonal" onPress={onClose} />
      )}
    </>
  );

  return (
    <BottomSheet visible={visible} title="Saved on this phone" footer={footer} onClose={onClose}>
      {entries.map((entry) => (
        <QueueEntry key={`${entry.id}:${entry.status}`} entry={entry} now={now} />
      ))}
    </BottomSheet>
  );
}
