import { formatCount } from "../../lib/domain/text";
import { useDoorQueue } from "../../lib/hooks/doorQueue";
import { useExitDoorModeMutation } from "../../lib/hooks/doorSession";
import { useOpenAfterDoorMode } from "./navigation";
import PinEntryScreen from "./PinEntryScreen";

export default function ExitScreen() {
  const openAfterDoorMode = useOpenAfterDoorMode();
  const mutation = useExitDoorModeMutation(() => openAfterDoorMode("/"));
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
