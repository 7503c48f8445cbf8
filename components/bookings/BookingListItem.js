import { router } from "expo-router";
import { View } from "react-native";

import { formatSavings, getBookingCover } from "../../lib/domain/bookingLabels";
import { describeNotice, getDisplayStatus, STATUS_LABELS } from "../../lib/domain/bookingStatus";
import { formatDate, formatNightAndTime } from "../../lib/domain/dubaiTime";
import { formatCount } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import EventCover from "../events/EventCover";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import BookingStatusBadge from "./BookingStatusBadge";

function AttentionLine({ icon, color, label }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" weight={700} color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

/** A row of the guest's bookings. A night with savings shows the amount in place of its badge. */
export default function BookingListItem({ booking }) {
  const now = useNow();
  const { unreadCount, venue } = booking;
  const statusLabel = STATUS_LABELS[getDisplayStatus(booking, now)];
  const savingsLabel = formatSavings(booking);
  const outcomeLabel = savingsLabel ?? statusLabel;
  const detail = savingsLabel
    ? `${formatDate(booking.night)} · ${statusLabel}`
    : `${formatNightAndTime(booking.startsAt, now)} · ${formatCount(booking.partySize, "guest")}`;
  const noticeLabel = describeNotice(booking)?.label;
  const unreadLabel = unreadCount > 0 && formatCount(unreadCount, "new message");
  const labels = [venue.name, detail, outcomeLabel, noticeLabel, unreadLabel].filter(Boolean);

  return (
    <PressableScale
      aria-label={labels.join(", ")}
      className="flex-row items-center gap-3.5"
      onPress={() => router.push(`/booking/${booking.id}`)}
    >
      <EventCover event={getBookingCover(booking)} size={60} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2.5 gap-y-0.5">
          <AppText variant="item" numberOfLines={2} className="min-w-24 flex-1">
            {venue.name}
          </AppText>
          {savingsLabel ? (
            <AppText variant="label" color="offer">
              {outcomeLabel}
            </AppText>
          ) : (
            <BookingStatusBadge booking={booking} />
          )}
        </View>
        <AppText variant="detail" color="foregroundMuted">
          {detail}
        </AppText>
        {noticeLabel && <AttentionLine icon="warning" color="statusPending" label={noticeLabel} />}
        {unreadLabel && <AttentionLine icon="chatbubble" color="brand" label={unreadLabel} />}
      </View>
    </PressableScale>
  );
}
