import { useRouter } from "expo-router";

import { formatCount } from "../../lib/domain/text";
import { useDoorQueue } from "../../lib/hooks/doorQueue";
import { useExitDoorModeMutation } from "../../lib/hooks/doorSession";
import PinEntryScreen from "./PinEntryScreen";

export default function ExitScreen() {
  const router = useRouter();
  const mutation = useExitDoorModeMutation(() => router.replace("/"));
  const waitingCount = useDoorQueue().deferredItems.length;

  return (
    <PinEntryScreen
      icon="lock-open"
      title="Enter the PIN to exit"
      message={
        waitingCount > 0
          ? `${formatCount(waitingCount, "item")} still to sync. Nothing saved on this phone is lost.`
          : "Venue mode will ask a manager for a new emailed code."
      }
      mutation={mutation}
      headerProps={{ leading: "back", fallbackHref: "/door" }}
    />
  );
}
