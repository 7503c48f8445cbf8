import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";

import { formatBookingNight, getBookingCover } from "../../lib/domain/bookingLabels";
import { getDisplayStatus, STATUS_LABELS } from "../../lib/domain/bookingStatus";
import { formatDate, getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { formatAddress } from "../../lib/domain/listings";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import TicketPerforation from "../ui/TicketPerforation";
import BookingProgress from "./BookingProgress";
import BookingStatusBadge from "./BookingStatusBadge";

// Below this window height, at the default text size, the full ticket leaves no room for the chat.
const MIN_FULL_TICKET_WINDOW_HEIGHT = 700;

function getListingHref({ eventId, venueId, notice }) {
  if (notice === "venue_suspended") return null;
  return eventId && notice !== "event_cancelled" ? `/event/${eventId}` : `/venues/${venueId}`;
}

function listDetails({ date, event, night, time, venue }, { side, now, isCompact }) {
  const subject = side === "guest" ? formatAddress(venue) : event?.title;
  return [
    night !== date && `${formatDate(date, "ddd")} ${time}`,
    getTimeZoneLabel(now),
    !isCompact && subject,
  ].filter(Boolean);
}

function TicketStub({ booking, side, now, isCompact }) {
  const href = side === "guest" ? getListingHref(booking) : null;
  const details = listDetails(booking, { side, now, isCompact });
  const Container = href ? PressableScale : View;
  const linkProps = href && {
    role: "link",
    accessibilityHint: "Opens the listing and its offers",
    onPress: () => router.push(href),
  };

  return (
    <Container
      className={`flex-row items-center ${isCompact ? "gap-3 p-3" : "gap-3.5 p-4"}`}
      {...linkProps}
    >
      <EventCover event={getBookingCover(booking)} size={isCompact ? 48 : 72} />
      <View className="flex-1 gap-0.5">
        <AppText role="heading" variant={isCompact ? "section" : "headline"}>
          Table for {booking.partySize}, {booking.time}
        </AppText>
        <View className="flex-row items-center gap-1">
          <AppText
            variant={isCompact ? "detail" : "paragraph"}
            weight={600}
            numberOfLines={2}
            className="shrink"
          >
            {formatBookingNight(booking, now)} at {booking.venue.name}
          </AppText>
          {href && <Icon name="chevron-forward" size={14} color="foregroundSubtle" />}
        </View>
        {details.length > 0 && (
          <AppText variant="detail" color="foregroundSubtle" numberOfLines={2}>
            {details.join(" · ")}
          </AppText>
        )}
      </View>
    </Container>
  );
}

/** The booking and its status. For the guest, the top half opens the event or the venue. */
export default function BookingTicket({ booking, side, now }) {
  const { height, fontScale } = useWindowDimensions();
  // Padding and the cover do not scale with the text, hence the square root.
  const isCompact = height / Math.sqrt(fontScale) < MIN_FULL_TICKET_WINDOW_HEIGHT;

  return (
    <Card padded={false}>
      <TicketStub booking={booking} side={side} now={now} isCompact={isCompact} />
      <TicketPerforation notchSize={isCompact ? 16 : 24} />
      <View
        accessible
        role="img"
        aria-label={`Status: ${STATUS_LABELS[getDisplayStatus(booking, now)]}`}
        className={isCompact ? "items-start px-3 py-2.5" : "px-5 pb-3.5 pt-[18px]"}
      >
        {isCompact ? (
          <BookingStatusBadge booking={booking} />
        ) : (
          <BookingProgress booking={booking} now={now} />
        )}
      </View>
    </Card>
  );
}
