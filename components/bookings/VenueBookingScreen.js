import { useBookingQuery } from "../../lib/hooks/bookings";
import BookingScreenLayout from "./BookingScreenLayout";
import VenueBookingActions from "./VenueBookingActions";

export default function VenueBookingScreen({ bookingId }) {
  const query = useBookingQuery(bookingId, "venue");
  return <BookingScreenLayout query={query} side="venue" Actions={VenueBookingActions} />;
}
