import { router } from "expo-router";

import { formatElapsedTime } from "../../lib/domain/bookingLabels";
import { describeNotice } from "../../lib/domain/bookingStatus";
import { formatCount } from "../../lib/domain/text";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import NearbyGuestCount from "./NearbyGuestCount";
import RequestActions from "./RequestActions";
import VenueBookingSummary from "./VenueBookingSummary";

export default function RequestCard({ booking, now }) {
  const { guestName, note, unreadCount } = booking;
  const notice = describeNotice(booking);
  const elapsedTime = formatElapsedTime(booking.createdAt, now);
  const detail = `${formatCount(booking.partySize, "guest")} · asked ${elapsedTime}`;
  const unreadSuffix = unreadCount > 0 ? `, ${formatCount(unreadCount, "new message")}` : "";

  const chatButton = (
    <IconButton
      icon="chatbubble-outline"
      label={`Chat with ${guestName}${unreadSuffix}`}
      count={unreadCount}
      onPress={() => router.push(`/venue/booking/${booking.id}`)}
    />
  );

  return (
    <Card className="gap-3">
      <VenueBookingSummary booking={booking} detail={detail} now={now} />
      {notice && (
        <Badge tone="pending" icon="warning" label={notice.label} className="self-start" />
      )}
      {Boolean(note) && <AppText color="foregroundMuted">“{note}”</AppText>}
      <NearbyGuestCount booking={booking} />
      <RequestActions booking={booking} now={now} leading={chatButton} />
    </Card>
  );
}
