import { useLocalSearchParams } from "expo-router";

import MapScreen from "../../components/map/MapScreen";

export default function MapRoute() {
  const { venueId, eventId } = useLocalSearchParams();
  return <MapScreen venueId={venueId} eventId={eventId} />;
}
