import UnpairedScreen from "../../components/door/UnpairedScreen";
import ThemedStack from "../../components/root/ThemedStack";
import { useDoorQueueSync } from "../../lib/hooks/doorQueue";
import { useDoorStore } from "../../lib/session/door";

export const unstable_settings = { anchor: "index" };

export default function DoorLayout() {
  const isPaired = useDoorStore((state) => state.pairing !== null);
  useDoorQueueSync();

  return isPaired ? <ThemedStack /> : <UnpairedScreen />;
}
