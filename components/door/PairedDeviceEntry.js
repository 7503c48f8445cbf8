import { useRouter } from "expo-router";

import { useDoorStore } from "../../lib/session/door";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsRow from "../ui/SettingsRow";

/** The way into door mode that needs no account. Renders nothing unless the phone is paired. */
export default function PairedDeviceEntry({ className }) {
  const router = useRouter();
  const pairing = useDoorStore((state) => state.pairing);
  if (!pairing) return null;

  return (
    <SettingsGroup className={className}>
      <SettingsRow
        icon="scan-outline"
        label="Open door mode"
        detail={`Paired with ${pairing.venueName}`}
        onPress={() => router.push("/door")}
      />
    </SettingsGroup>
  );
}
