import { useLocalSearchParams } from "expo-router";

import VenueBookingScreen from "../../../components/bookings/VenueBookingScreen";

export default function VenueBookingRoute() {
  const { id } = useLocalSearchParams();
  return <VenueBookingScreen key={id} bookingId={id} />;
}
