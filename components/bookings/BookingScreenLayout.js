import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";

import { getCounterpartName } from "../../lib/domain/bookingLabels";
import { useNow } from "../../lib/hooks/clock";
import BookingChat from "../chat/BookingChat";
import ReportChatButton from "../chat/ReportChatButton";
import LiveQueryNotice from "../realtime/LiveQueryNotice";
import EmptyLayout from "../ui/EmptyLayout";
import { useGoBack } from "../ui/navigation";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import BookingTicket from "./BookingTicket";

const FALLBACK_HREFS = { guest: "/my-nights", venue: "/venue/bookings" };

function isRefused(query) {
  return [404, 422].includes(query.error?.response?.status);
}

function BookingPlaceholder({ query, side }) {
  const goBack = useGoBack(FALLBACK_HREFS[side]);
  if (isRefused(query)) {
    return (
      <EmptyLayout
        title="Booking not found"
        message="It may belong to another account."
        actionLabel="Go back"
        onAction={goBack}
      />
    );
  }
  if (query.isError) return <RequestFailedLayout error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup className="gap-5 px-5">
      <SkeletonBlock className="h-[200px] rounded-corner20" />
      <SkeletonBlock className="mt-12 h-16 w-2/3 self-end rounded-corner20" />
      <SkeletonBlock className="h-20 w-3/4 rounded-corner20" />
    </SkeletonGroup>
  );
}

/** One booking for either side: its ticket and that side's `Actions` above the chat. */
export default function BookingScreenLayout({ query, side, Actions }) {
  const now = useNow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const booking = isRefused(query) ? undefined : query.data;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen>
        <ScreenHeader
          title={side === "guest" ? "Your booking" : (booking?.guestName ?? "Booking")}
          fallbackHref={FALLBACK_HREFS[side]}
          trailing={
            booking && (
              <ReportChatButton
                bookingId={booking.id}
                counterpartName={getCounterpartName(booking, side)}
              />
            )
          }
        />
        {booking ? (
          <>
            {/* Collapsed and not unmounted, because a sheet with a text field is rendered here. */}
            <View
              className="border-b border-divider"
              style={isKeyboardVisible ? styles.collapsedSummary : styles.summary}
            >
              <ScrollView
                alwaysBounceVertical={false}
                className="grow-0"
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-2.5 px-5 pb-2.5 pt-0.5"
              >
                <LiveQueryNotice query={query} />
                <BookingTicket booking={booking} side={side} now={now} />
                <Actions booking={booking} now={now} />
              </ScrollView>
            </View>
            <BookingChat booking={booking} side={side} now={now} />
          </>
        ) : (
          <ScrollView contentContainerClassName="grow">
            <BookingPlaceholder query={query} side={side} />
          </ScrollView>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  summary: { maxHeight: "54%" },
  collapsedSummary: { maxHeight: 1, overflow: "hidden" },
});
