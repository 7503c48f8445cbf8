import { useRouter } from "expo-router";

import { useEnterDoorModeMutation } from "../../lib/hooks/doorSession";
import { useDoorStore } from "../../lib/session/door";
import IconButton from "../ui/IconButton";
import PinEntryScreen from "./PinEntryScreen";

/** Opens door mode, or reopens it after the server has ended the session. */
export default function UnlockScreen() {
  const router = useRouter();
  const isDoorMode = useDoorStore((state) => state.doorToken !== null);
  const mutation = useEnterDoorModeMutation();
  const exitButton = (
    <IconButton icon="exit-outline" label="Exit" onPress={() => router.push("/door/exit")} />
  );

  return (
    <PinEntryScreen
      icon="keypad"
      title="Enter the door PIN"
      message={
        isDoorMode
          ? "The session ended, or the PIN was changed. Saved scans are still here."
          : "Staff can check codes and tick off arrivals, and nothing else."
      }
      mutation={mutation}
      headerProps={isDoorMode ? { leading: "none", trailing: exitButton } : { leading: "close" }}
    />
  );
}
