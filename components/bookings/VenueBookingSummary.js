import { View } from "react-native";

import { formatBookingNight } from "../../lib/domain/bookingLabels";
import AppText from "../ui/AppText";

/** The time and night of a booking, beside the guest's name and `detail`. */
export default function VenueBookingSummary({ booking, detail, now, children }) {
  return (
    <View className="flex-row items-center gap-3.5">
      <View className="min-w-[72px] max-w-[40%]">
        <AppText variant="headline" tabular>
          {booking.time}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {formatBookingNight(booking, now)}
        </AppText>
      </View>
      <View className="w-px self-stretch bg-divider" />
      <View className="flex-1 gap-0.5">
        <AppText variant="item" numberOfLines={2} className="text-left">
          {booking.guestName}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}
