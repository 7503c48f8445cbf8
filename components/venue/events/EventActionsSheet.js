import { useRouter } from "expo-router";
import { View } from "react-native";

import { formatDayAndTime } from "../../../lib/domain/dubaiTime";
import { listEventCommands } from "../../../lib/domain/eventCommands";
import AppText from "../../ui/AppText";
import BottomSheet from "../../ui/BottomSheet";
import SettingsRow from "../../ui/SettingsRow";

const COMMAND_ROWS = {
  publish: { icon: "megaphone-outline", label: "Publish" },
  cancel: { icon: "close-circle-outline", label: "Cancel event", destructive: true },
  delete: { icon: "trash-outline", label: "Delete", destructive: true },
};

function listLinks({ id, status }) {
  return [
    status !== "cancelled" && { icon: "create-outline", label: "Edit", href: `/venue/event/${id}` },
    { icon: "copy-outline", label: "Duplicate", href: `/venue/event/new?sourceEventId=${id}` },
    status === "published" && {
      icon: "eye-outline",
      label: "View as a guest",
      href: `/event/${id}`,
    },
  ].filter(Boolean);
}

/** Lists what can be done with event; closed while event is null. */
export default function EventActionsSheet({ event, now, onCommand, onClose }) {
  const router = useRouter();

  function openLink(href) {
    onClose();
    router.push(href);
  }

  return (
    <BottomSheet visible={Boolean(event)} title={event?.title} onClose={onClose}>
      {event && (
        <>
          <AppText color="foregroundMuted">{formatDayAndTime(event.startsAt)}</AppText>
          <View className="-mx-4">
            {listLinks(event).map(({ href, ...row }) => (
              <SettingsRow key={href} {...row} onPress={() => openLink(href)} />
            ))}
            {listEventCommands(event, now).map((command) => (
              <SettingsRow
                key={command}
                {...COMMAND_ROWS[command]}
                chevron={false}
                onPress={() => onCommand(command)}
              />
            ))}
          </View>
        </>
      )}
    </BottomSheet>
  );
}
