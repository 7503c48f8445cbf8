import PinFormScreen from "../../../components/door/PinFormScreen";
import PinSettingsScreen from "../../../components/door/PinSettingsScreen";
import { useCurrentVenue } from "../../../lib/hooks/venues";

export default function DoorPinRoute() {
  const venue = useCurrentVenue();
  return venue.pinUpdatedAt ? <PinSettingsScreen /> : <PinFormScreen headerTitle="Door PIN" />;
}
