import { useLocalSearchParams } from "expo-router";

import VenueBookingsScreen from "../../../components/bookings/VenueBookingsScreen";

export default function VenueBookingsRoute() {
  const { view } = useLocalSearchParams();
  return <VenueBookingsScreen view={view} />;
}
