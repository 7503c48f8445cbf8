import { router } from "expo-router";
import { useState } from "react";
import { ScrollView } from "react-native";

import {
  buildBookingHref,
  findWinner,
  getUnavailableLabel,
  hasActiveBooking,
} from "../../lib/domain/plans";
import { formatCount } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import EmptyLayout from "../ui/EmptyLayout";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import NoticeBanner from "../ui/NoticeBanner";
import PullToRefresh from "../ui/PullToRefresh";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import FinalVotes from "./FinalVotes";
import PlanBookingCard from "./PlanBookingCard";
import PlanHeading from "./PlanHeading";
import PlanSheets from "./PlanSheets";
import WinnerCard from "./WinnerCard";

function NextStepButton({ plan, canAttend }) {
  if (plan.isCreator && hasActiveBooking(plan)) {
    return (
      <ActionButton
        label="See your booking"
        onPress={() => router.push(`/booking/${plan.booking.id}`)}
      />
    );
  }
  if (!canAttend)
    return <ActionButton label="See what’s on tonight" onPress={() => router.dismissTo("/")} />;
  if (plan.isCreator)
    return (
      <ActionButton label="Book a table" onPress={() => router.push(buildBookingHref(plan))} />
    );
  return (
    <ActionButton
      label="See the night"
      onPress={() => router.push(`/event/${plan.winnerEventId}`)}
    />
  );
}

/** A closed plan as its members see it: the winner, its table and the final votes. */
export default function ClosedPlanScreen({ plan, query }) {
  const now = useNow();
  const [sheetName, setSheetName] = useState(null);
  const winner = findWinner(plan);
  const canAttend = winner !== undefined && !getUnavailableLabel(winner.event, now);

  return (
    <Screen>
      <ScreenHeader title="Plan" />
      <ScrollView
        contentContainerClassName="grow px-5 pb-3 pt-2"
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      >
        <PlanHeading
          title={plan.title}
          icon="lock-closed"
          status={`Plan ended · ${formatCount(plan.memberCount, "person", "people")}`}
          onOpenMenu={plan.isCreator ? undefined : () => setSheetName("menu")}
        />
        <LastUpdatedNotice query={query} className="mb-3" />
        {winner ? (
          <WinnerCard event={winner.event} now={now} />
        ) : (
          <EmptyLayout title="No winner this time" message="There’s always another night." />
        )}
        {plan.booking && <PlanBookingCard booking={plan.booking} now={now} className="mt-4" />}
        {!plan.booking && !plan.isCreator && canAttend && (
          <NoticeBanner
            icon="time-outline"
            title="No table yet"
            message="Once it’s booked, you’ll see it here."
            className="mt-4"
          />
        )}
        {winner && <FinalVotes plan={plan} now={now} />}
      </ScrollView>
      <ActionFooter>
        <NextStepButton plan={plan} canAttend={canAttend} />
      </ActionFooter>
      <PlanSheets plan={plan} sheetName={sheetName} onChange={setSheetName} />
    </Screen>
  );
}
