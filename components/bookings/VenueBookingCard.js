import { router } from "expo-router";
import { View } from "react-native";

import { formatBookingNight } from "../../lib/domain/bookingLabels";
import { describeNotice, getDisplayStatus, STATUS_LABELS } from "../../lib/domain/bookingStatus";
import { formatCount, joinDetails } from "../../lib/domain/text";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import BookingStatusBadge from "./BookingStatusBadge";
import VenueBookingSummary from "./VenueBookingSummary";

/** A row of the venue's Confirmed and Past lists. */
export default function VenueBookingCard({ booking, now }) {
  const { event, unreadCount } = booking;
  const detail = joinDetails(formatCount(booking.partySize, "guest"), event?.title);
  const unreadLabel = unreadCount > 0 && formatCount(unreadCount, "new message");
  const noticeLabel = describeNotice(booking)?.label;
  const hasStatusBadge = booking.status !== "confirmed";
  const labels = [
    booking.guestName,
    formatBookingNight(booking, now),
    booking.time,
    detail,
    STATUS_LABELS[getDisplayStatus(booking, now)],
    noticeLabel,
    unreadLabel,
  ];

  return (
    <Card
      aria-label={labels.filter(Boolean).join(", ")}
      className="flex-row items-center gap-2"
      onPress={() => router.push(`/venue/booking/${booking.id}`)}
    >
      <View className="flex-1">
        <VenueBookingSummary booking={booking} detail={detail} now={now}>
          {booking.status === "confirmed" && Boolean(booking.note) && (
            <AppText variant="detail" color="foregroundSubtle" numberOfLines={2}>
              “{booking.note}”
            </AppText>
          )}
          {(hasStatusBadge || noticeLabel || unreadLabel) && (
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              {hasStatusBadge && <BookingStatusBadge booking={booking} />}
              {noticeLabel && <Badge tone="pending" label={noticeLabel} />}
              {unreadLabel && <Badge tone="brand" icon="chatbubble" label={unreadLabel} />}
            </View>
          )}
        </VenueBookingSummary>
      </View>
      <Icon name="chevron-forward" size={18} color="foregroundSubtle" />
    </Card>
  );
}
