import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";

import { formatTime } from "../../lib/domain/dubaiTime";
import {
  describeListing,
  formatVenueLine,
  getOfferTitle,
  getSubtitle,
} from "../../lib/domain/listings";
import AppText from "../ui/AppText";
import PressableScale from "../ui/PressableScale";
import EventCover from "./EventCover";
import LiveBadge from "./LiveBadge";
import OfferBadge from "./OfferBadge";

export const TILE_WIDTH = 212;
const COVER_STYLE = { height: 176 };

/** A running event in the Live now rail. */
export default memo(function EventTile({ listing, now }) {
  const offerTitle = getOfferTitle(listing, now);

  return (
    <PressableScale
      aria-label={describeListing(listing, now)}
      onPress={() => router.push(`/event/${listing.id}`)}
      style={{ width: TILE_WIDTH }}
    >
      <EventCover event={listing} radius={20} style={COVER_STYLE}>
        <View className="flex-1 justify-between p-2.5">
          <LiveBadge label={`Live since ${formatTime(listing.startsAt)}`} />
          {offerTitle && <OfferBadge isOnCover title={offerTitle} />}
        </View>
      </EventCover>
      <AppText variant="item" numberOfLines={1} className="mt-2">
        {listing.title}
      </AppText>
      <AppText variant="detail" color="foregroundMuted" numberOfLines={1}>
        {getSubtitle(listing)}
      </AppText>
      <AppText variant="detail" color="foregroundSubtle" numberOfLines={1}>
        {formatVenueLine(listing)}
      </AppText>
    </PressableScale>
  );
});
