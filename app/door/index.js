import DoorScreen from "../../components/door/DoorScreen";
import { useBackButtonBlock } from "../../components/door/backButton";
import UnlockScreen from "../../components/door/UnlockScreen";
import { isDoorSessionOpen, useDoorStore } from "../../lib/session/door";

export default function DoorRoute() {
  const isSessionOpen = useDoorStore(isDoorSessionOpen);
  useBackButtonBlock(useDoorStore((state) => state.doorToken !== null));

  return isSessionOpen ? <DoorScreen /> : <UnlockScreen />;
}
