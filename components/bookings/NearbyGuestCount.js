import { View } from "react-native";

import { describeNearbyGuests } from "../../lib/domain/bookingLabels";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

export default function NearbyGuestCount({ booking }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="people-outline" size={15} color="foregroundSubtle" />
      <AppText variant="detail" color="foregroundSubtle" className="shrink">
        {describeNearbyGuests(booking)}
      </AppText>
    </View>
  );
}
