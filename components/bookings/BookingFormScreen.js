import { Redirect, router } from "expo-router";
import { View } from "react-native";

import { getErrorMessage } from "../../lib/api/errors";
import { parsePartySize } from "../../lib/domain/bookingForm";
import { useEventQuery, useVenueQuery } from "../../lib/hooks/listings";
import { useLinkPlanBooking } from "../../lib/hooks/plans";
import DetailFallback, { hasDetail } from "../events/DetailFallback";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import { showSnackbar } from "../ui/snackbar";
import BookingForm from "./BookingForm";

const HEADER = <ScreenHeader title="Book a table" leading="close" />;

function FormSkeleton() {
  return (
    <SkeletonGroup className="gap-6 px-5 pt-2">
      <View className="flex-row items-center gap-3.5">
        <SkeletonBlock className="h-[84px] w-[84px] rounded-corner14" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-6 w-2/3 rounded-corner7" />
          <SkeletonBlock className="h-4 w-4/5 rounded-corner7" />
        </View>
      </View>
      <SkeletonBlock className="h-20 rounded-corner14" />
      <SkeletonBlock className="h-28 rounded-corner14" />
      <SkeletonBlock className="h-11 rounded-corner14" />
      <SkeletonBlock className="h-28 rounded-corner14" />
    </SkeletonGroup>
  );
}

export default function BookingFormScreen({ venueId, eventId, partySize, planToken }) {
  const eventQuery = useEventQuery(eventId);
  const venueQuery = useVenueQuery(eventQuery.data?.venue.id ?? venueId);
  const planMutation = useLinkPlanBooking();
  const query = eventId ? eventQuery : venueQuery;

  async function linkToPlan(bookingId) {
    try {
      await planMutation.mutateAsync({ token: planToken, bookingId });
    } catch (error) {
      showSnackbar(`Table requested, but not added to your plan. ${getErrorMessage(error)}`, {
        tone: "negative",
        actionLabel: "Retry",
        onAction: () => linkToPlan(bookingId),
        durationMs: 10_000,
      });
    }
  }

  function openBooking(booking) {
    if (planToken) linkToPlan(booking.id);
    router.replace(`/booking/${booking.id}`);
  }

  if (!query.isEnabled) return <Redirect href="/" />;
  if (!hasDetail(query)) {
    if (query.isError) return <DetailFallback query={query} leading="close" />;
    return (
      <Screen>
        {HEADER}
        <FormSkeleton />
      </Screen>
    );
  }
  return (
    <BookingForm
      header={HEADER}
      venue={eventId ? query.data.venue : query.data}
      linkedEvent={eventQuery.data}
      venueEvents={venueQuery.data?.events ?? []}
      initialPartySize={parsePartySize(partySize)}
      isForPlan={Boolean(planToken)}
      onBooked={openBooking}
    />
  );
}
