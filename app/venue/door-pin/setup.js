import { useRouter } from "expo-router";

import PairDeviceScreen from "../../../components/door/PairDeviceScreen";
import PinFormScreen from "../../../components/door/PinFormScreen";
import { useCurrentVenue } from "../../../lib/hooks/venues";

export default function DoorSetupRoute() {
  const router = useRouter();
  const venue = useCurrentVenue();

  // Leaves the setup first, so that closing the keypad returns to the dashboard.
  function openKeypad() {
    if (router.canGoBack()) router.back();
    router.push("/door");
  }

  if (!venue.pinUpdatedAt) return <PinFormScreen headerTitle="Door mode" />;
  return <PairDeviceScreen onPaired={openKeypad} />;
}
