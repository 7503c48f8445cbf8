import { router } from "expo-router";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import {
  describeListing,
  formatEventHours,
  formatStartTime,
  formatVenueLine,
  getOfferTitle,
  getSubtitle,
} from "../../lib/domain/listings";
import { isLive } from "../../lib/domain/slots";
import AppText from "../ui/AppText";
import PressableScale from "../ui/PressableScale";
import EventCover from "./EventCover";
import LiveBadge from "./LiveBadge";
import OfferBadge from "./OfferBadge";

const COVER_SIZE = 92;
const SMALL_COVER_SIZE = 64;
const FULL_COVER_MIN_WIDTH = 360;

/**
 * A listing as a row. showsNight is for lists that mix nights without headings, and
 * showsVenue={false} for a list of one venue's events.
 */
export default memo(function EventListItem({
  listing,
  now,
  showsNight = false,
  showsVenue = true,
  trailing,
  className = "",
  ...pressableProps
}) {
  const offerTitle = getOfferTitle(listing, now);
  const isNarrow = useWindowDimensions().width < FULL_COVER_MIN_WIDTH;

  return (
    <PressableScale
      aria-label={describeListing(listing, now)}
      onPress={() => router.push(`/event/${listing.id}`)}
      className={`flex-row items-center gap-3.5 ${className}`}
      {...pressableProps}
    >
      <EventCover event={listing} size={trailing && isNarrow ? SMALL_COVER_SIZE : COVER_SIZE}>
        {isLive(listing, now) && <LiveBadge className="m-1.5" />}
      </EventCover>
      <View className="flex-1">
        <View className="flex-row items-start gap-3">
          <AppText variant="item" numberOfLines={2} className="flex-1">
            {listing.title}
          </AppText>
          {!showsNight && (
            <AppText variant="item" tabular maxFontSizeMultiplier={1.3}>
              {formatStartTime(listing)}
            </AppText>
          )}
        </View>
        <AppText variant="detail" color="foregroundMuted" numberOfLines={1}>
          {getSubtitle(listing)}
        </AppText>
        {showsVenue && (
          <AppText variant="detail" color="foregroundSubtle" numberOfLines={1}>
            {formatVenueLine(listing)}
          </AppText>
        )}
        {showsNight && (
          <AppText variant="detail" color="foregroundSubtle" tabular>
            {formatEventHours(listing, now)}
          </AppText>
        )}
        {offerTitle && <OfferBadge title={offerTitle} className="mt-1.5" />}
      </View>
      {trailing}
    </PressableScale>
  );
});
