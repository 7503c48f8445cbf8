import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { buildRebookingHref } from "../../lib/domain/bookingForm";
import { formatSavings } from "../../lib/domain/bookingLabels";
import { describeNotice, getDisplayStatus, isBookingOpen } from "../../lib/domain/bookingStatus";
import { formatNightAndTime } from "../../lib/domain/dubaiTime";
import { useBookingStatusMutation } from "../../lib/hooks/bookings";
import { useEventQuery } from "../../lib/hooks/listings";
import { usePlanListQuery } from "../../lib/hooks/plans";
import { hasDetail } from "../events/DetailFallback";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import LinkButton from "../ui/LinkButton";
import NoticeBanner from "../ui/NoticeBanner";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import { showSnackbar } from "../ui/snackbar";

function ActionRow({ prompt, ...linkProps }) {
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="detail" color="foregroundSubtle">
        {prompt}
      </AppText>
      <LinkButton {...linkProps} />
    </View>
  );
}

function RebookRow({ booking, now }) {
  const eventQuery = useEventQuery(booking.eventId);
  const event = hasDetail(eventQuery) ? eventQuery.data : undefined;
  const closedPlans = usePlanListQuery("closed").data;
  const plan = closedPlans?.find((closedPlan) => closedPlan.booking?.id === booking.id);

  return (
    <ActionRow
      prompt={formatSavings(booking) ?? "Another time?"}
      label="Book again"
      onPress={() =>
        router.push(buildRebookingHref(booking, { event, planToken: plan?.shareToken, now }))
      }
    />
  );
}

export default function GuestBookingActions({ booking, now }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mutation = useBookingStatusMutation(booking.id, "guest");
  const notice = describeNotice(booking);
  const { partySize, venue } = booking;
  const isOpen = isBookingOpen(booking);
  const canRebook = !isOpen || getDisplayStatus(booking, now) === "no_reply";

  function cancelBooking() {
    mutation.mutate(
      { status: "cancelled" },
      { onSuccess: () => showSnackbar("Booking cancelled.", { tone: "positive" }) },
    );
  }

  function closeSheet() {
    setIsSheetVisible(false);
    mutation.reset();
  }

  return (
    <>
      {notice && (
        <>
          <NoticeBanner tone="warning" title={notice.title} message={notice.message} />
          <ActionButton
            compact
            variant="destructive"
            label="Cancel booking"
            busy={mutation.isPending}
            onPress={cancelBooking}
          />
        </>
      )}
      {isOpen && !isSheetVisible && (
        <RequestFailedNotice error={mutation.error} onRetry={cancelBooking} />
      )}
      {canRebook && booking.notice !== "venue_suspended" && (
        <RebookRow booking={booking} now={now} />
      )}
      {isOpen && !notice && (
        <ActionRow
          prompt="Plans changed?"
          label="Cancel booking"
          color="statusNegative"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmationSheet
        visible={isSheetVisible && isOpen}
        title={`Cancel your table at ${venue.name}?`}
        message={`Table for ${partySize}. ${formatNightAndTime(booking.startsAt, now)}. We’ll tell the venue, and this chat will close.`}
        confirmLabel="Cancel my table"
        cancelLabel="Keep my booking"
        destructive
        busy={mutation.isPending}
        error={mutation.error}
        onConfirm={cancelBooking}
        onClose={closeSheet}
      />
    </>
  );
}
