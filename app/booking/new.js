import { useLocalSearchParams } from "expo-router";

import RequireAccount from "../../components/accounts/RequireAccount";
import BookingFormScreen from "../../components/bookings/BookingFormScreen";

export default function BookingFormRoute() {
  const { venueId, eventId, partySize, planToken } = useLocalSearchParams();
  return (
    <RequireAccount title="Sign in to book a table" message="Your bookings stay on your account.">
      <BookingFormScreen
        venueId={venueId}
        eventId={eventId}
        partySize={partySize}
        planToken={planToken}
      />
    </RequireAccount>
  );
}
