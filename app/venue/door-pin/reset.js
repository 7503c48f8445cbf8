import { useRouter } from "expo-router";

import ResetPinScreen from "../../../components/door/ResetPinScreen";

export default function ResetDoorPinRoute() {
  const router = useRouter();
  return <ResetPinScreen onSaved={() => router.dismissTo("/venue/door-pin")} />;
}
