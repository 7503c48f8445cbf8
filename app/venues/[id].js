import { useLocalSearchParams } from "expo-router";

import VenueScreen from "../../components/events/VenueScreen";

export default function VenueRoute() {
  const { id } = useLocalSearchParams();
  return <VenueScreen venueId={id} />;
}
