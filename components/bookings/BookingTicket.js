import { router } from "expo-router";
import { View } from "react-native";

import { formatBookingNight, getBookingCover } from "../../lib/domain/bookingLabels";
import { formatDate, getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import PressableScale from "../ui/PressableScale";
import TicketPerforation from "../ui/TicketPerforation";
import BookingProgress from "./BookingProgress";

function TicketStub({ booking, side, now }) {
  const { date, event, night, time, venue } = booking;
  const details = [
    night !== date && `${formatDate(date, "ddd")} ${time}`,
    getTimeZoneLabel(now),
    side === "guest" ? venue.address : event?.title,
  ].filter(Boolean);

  return (
    <View className="flex-row items-center gap-3.5 p-4">
      <EventCover event={getBookingCover(booking)} size={72} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant="headline">
          Table for {booking.partySize}, {time}
        </AppText>
        <AppText weight={600} numberOfLines={2}>
          {formatBookingNight(booking, now)} at {venue.name}
        </AppText>
        {details.length > 0 && (
          <AppText variant="detail" color="foregroundSubtle" numberOfLines={2}>
            {details.join(" · ")}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The booking and its progress. For the guest, the top half opens the event or the venue. */
export default function BookingTicket({ booking, side, now }) {
  const stub = <TicketStub booking={booking} side={side} now={now} />;
  const hasListing = side === "guest" && booking.notice !== "venue_suspended";
  const isEventListed = booking.eventId && booking.notice !== "event_cancelled";
  const href = isEventListed ? `/event/${booking.eventId}` : `/venues/${booking.venueId}`;

  return (
    <Card padded={false}>
      {hasListing ? (
        <PressableScale
          role="link"
          accessibilityHint="Opens the listing and its offers"
          onPress={() => router.push(href)}
        >
          {stub}
        </PressableScale>
      ) : (
        stub
      )}
      <TicketPerforation />
      <View className="px-5 pb-3.5 pt-[18px]">
        <BookingProgress booking={booking} now={now} />
      </View>
    </Card>
  );
}
