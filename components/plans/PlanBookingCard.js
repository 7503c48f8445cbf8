import { View } from "react-native";

import { formatNightAndTime } from "../../lib/domain/dubaiTime";
import BookingStatusBadge from "../bookings/BookingStatusBadge";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import TicketPerforation from "../ui/TicketPerforation";

/** The table that the creator booked for the winner, as every member sees it. */
export default function PlanBookingCard({ booking, now, className = "" }) {
  return (
    <Card padded={false} className={`flex-row overflow-hidden ${className}`}>
      <View className="flex-1 gap-0.5 p-4">
        <AppText variant="item">Table for {booking.partySize}</AppText>
        <AppText variant="detail" color="foregroundMuted">
          {formatNightAndTime(booking.startsAt, now)}
        </AppText>
      </View>
      <TicketPerforation vertical notchSize={16} />
      <View className="max-w-[50%] justify-center px-4">
        <BookingStatusBadge booking={booking} />
      </View>
    </Card>
  );
}
