import { useLocalSearchParams } from "expo-router";

import RequireAccount from "../../components/accounts/RequireAccount";
import GuestBookingScreen from "../../components/bookings/GuestBookingScreen";

export default function GuestBookingRoute() {
  const { id } = useLocalSearchParams();
  return (
    <RequireAccount title="Sign in to see your booking" message="Use the email you booked with.">
      <GuestBookingScreen key={id} bookingId={id} />
    </RequireAccount>
  );
}
