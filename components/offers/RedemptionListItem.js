import { router } from "expo-router";
import { View } from "react-native";

import { formatDayAndTime } from "../../lib/domain/dubaiTime";
import { formatAed } from "../../lib/domain/money";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";

const OFFER_KIND_ICONS = { two_for_one: "wine", set_price: "restaurant", percent_off: "pricetag" };

/** One confirmed redemption. It opens the venue's page. */
export default function RedemptionListItem({ redemption }) {
  const { offerTitle, offerKind, venueId, venueName, savedAmount, redeemedAt } = redemption;
  const amount = formatAed(savedAmount);
  const time = formatDayAndTime(redeemedAt);

  return (
    <PressableScale
      aria-label={`${offerTitle}, ${venueName}, ${time}, saved ${amount}`}
      onPress={() => router.push(`/venues/${venueId}`)}
      className="flex-row items-center gap-3.5 px-5 py-2"
    >
      <View className="h-13 w-13 items-center justify-center rounded-corner14 bg-offerContainer">
        <Icon name={OFFER_KIND_ICONS[offerKind]} size={22} color="offer" />
      </View>
      <View className="flex-1">
        <AppText variant="item" numberOfLines={2}>
          {offerTitle}
        </AppText>
        <AppText variant="detail" color="foregroundMuted" numberOfLines={1}>
          {venueName}
        </AppText>
        <AppText variant="detail" color="foregroundSubtle" tabular>
          {time}
        </AppText>
      </View>
      <AppText variant="item" color="offer" tabular maxFontSizeMultiplier={1.3}>
        {amount}
      </AppText>
    </PressableScale>
  );
}
