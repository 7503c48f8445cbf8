import { useWindowDimensions, View } from "react-native";

import { formatDistance } from "../../lib/domain/distance";
import { formatTime, getNight } from "../../lib/domain/dubaiTime";
import {
  describeListing,
  formatEventHours,
  formatStartTime,
  formatVenueLine,
  getOfferTitle,
  getSubtitle,
} from "../../lib/domain/listings";
import { isLive } from "../../lib/domain/slots";
import EventCover from "../events/EventCover";
import LiveBadge from "../events/LiveBadge";
import OfferBadge from "../events/OfferBadge";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import { CARD_MIN_HEIGHT } from "./mapLayout";

const COVER_STYLE = { width: 102, height: 102 };
const NARROW_COVER_STYLE = { width: 72, height: 102 };
const NARROW_SCREEN_WIDTH = 360;
// Larger text would cover the map. The card's label and Event detail hold the full text.
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };

function formatHours(listing, now) {
  const isTonight = isLive(listing, now) || getNight(listing.startsAt) === getNight(now);
  return isTonight
    ? `${formatStartTime(listing)}–${formatTime(listing.endsAt)}`
    : formatEventHours(listing, now);
}

/** @param {{ card: import("../../lib/domain/mapPins").PinCard }} props */
export default function MapEventCard({ card, location, now, onPress }) {
  const { listing, pin, indexInPin, distanceMeters } = card;
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const offerTitle = getOfferTitle(listing, now);
  const distance = location.position && formatDistance(distanceMeters, location);
  const pinPosition = pin.listings.length > 1 && `${indexInPin + 1} of ${pin.listings.length}`;
  const label = [
    describeListing(listing, now),
    distance && `${distance} away`,
    pinPosition && `${pinPosition} here`,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      padded={false}
      aria-label={label}
      className="grow flex-row items-center gap-3 border border-divider p-2.5"
      style={{ minHeight: CARD_MIN_HEIGHT }}
      onPress={() => onPress(card)}
    >
      <EventCover event={listing} style={isNarrow ? NARROW_COVER_STYLE : COVER_STYLE}>
        <View className="flex-1 items-start justify-between p-1.5">
          <View>{isLive(listing, now) && <LiveBadge />}</View>
          {pinPosition && (
            <Badge tone="cover" label={isNarrow ? pinPosition : `${pinPosition} here`} />
          )}
        </View>
      </EventCover>
      <View className="flex-1 justify-between gap-1 self-stretch py-1 pr-1">
        <View>
          <AppText variant="item" {...TEXT_PROPS}>
            {listing.title}
          </AppText>
          <AppText variant="detail" color="foregroundMuted" {...TEXT_PROPS}>
            {isNarrow && distance ? `${distance} · ${listing.venueName}` : formatVenueLine(listing)}
          </AppText>
          <AppText variant="detail" color="foregroundMuted" tabular {...TEXT_PROPS}>
            {formatHours(listing, now)}
          </AppText>
        </View>
        <View className="min-h-6 flex-row items-center justify-between gap-2">
          <View className="shrink">
            {offerTitle ? (
              <OfferBadge title={offerTitle} />
            ) : (
              <AppText variant="detail" color="foregroundSubtle" {...TEXT_PROPS}>
                {getSubtitle(listing)}
              </AppText>
            )}
          </View>
          {!isNarrow && distance && (
            <AppText variant="label" tabular {...TEXT_PROPS} className="shrink-0">
              {distance}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}
