import { router } from "expo-router";
import { useState } from "react";
import { ScrollView } from "react-native";

import { isTransientError } from "../../lib/api/errors";
import { countVotes, formatSharedNight } from "../../lib/domain/plans";
import { formatCount, joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { useIsOnline } from "../../lib/hooks/network";
import { useAutomaticJoin, usePlanVoting } from "../../lib/hooks/planVoting";
import { useRealtimeStatus } from "../../lib/hooks/realtime";
import LiveQueryNotice from "../realtime/LiveQueryNotice";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import EmptyLayout from "../ui/EmptyLayout";
import IconButton from "../ui/IconButton";
import PullToRefresh from "../ui/PullToRefresh";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import PlanHeading from "./PlanHeading";
import PlanSheets from "./PlanSheets";
import { usePlanSharing } from "./sharing";
import VoteOptionList from "./VoteOptionList";

const EMPTY_MESSAGES = {
  creator: "Add a few nights from the next 30 days, then share the link.",
  member: "Nights will appear here as soon as they’re added.",
};

function describeStatus(plan, isLive, now) {
  const countLabel = formatCount(countVotes(plan), "vote");
  return joinDetails(
    formatSharedNight(plan, now),
    isLive ? `${countLabel}, updating live` : countLabel,
  );
}

function MutationNotice({ mutation }) {
  const retryMutation = () => mutation.mutate(mutation.variables);
  return (
    <RequestFailedNotice
      error={mutation.error}
      onRetry={isTransientError(mutation.error) ? retryMutation : undefined}
    />
  );
}

export default function OpenPlanScreen({ plan, query }) {
  const now = useNow();
  const [sheetName, setSheetName] = useState(null);
  const joinMutation = useAutomaticJoin(plan);
  const voting = usePlanVoting(plan);
  const { copyLink, shareLink } = usePlanSharing(plan);
  const isCurrent = useIsOnline() && !query.isError;
  const isLive = useRealtimeStatus() !== "reconnecting" && isCurrent;

  const hasOptions = plan.options.length > 0;
  const openAddScreen = () => router.push(`/plan/${plan.shareToken}/add`);
  const noticeMutation = plan.isMember || voting.mutation.isError ? voting.mutation : joinMutation;

  return (
    <Screen>
      <ScreenHeader
        title="Plan"
        trailing={
          plan.isCreator && <IconButton icon="add" label="Add nights" onPress={openAddScreen} />
        }
      />
      <ScrollView
        contentContainerClassName="grow px-5 pb-5 pt-2"
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      >
        <PlanHeading
          title={plan.title}
          status={describeStatus(plan, isLive, now)}
          isLive={isLive}
          onOpenMenu={plan.isMember ? () => setSheetName("menu") : undefined}
        />
        <LiveQueryNotice query={query} className="mb-3" />
        {hasOptions ? (
          <VoteOptionList
            plan={plan}
            selectedOptionId={voting.selectedOptionId}
            onVote={voting.castVote}
          />
        ) : (
          <EmptyLayout
            title="Nothing to vote on yet"
            message={EMPTY_MESSAGES[plan.isCreator ? "creator" : "member"]}
          />
        )}
      </ScrollView>
      <ActionFooter notice={<MutationNotice mutation={noticeMutation} />}>
        {plan.isCreator && hasOptions && (
          <ActionButton
            variant="tonal"
            label="Pick the winner"
            onPress={() => setSheetName("winner")}
          />
        )}
        {!plan.isCreator && (
          <ActionButton variant="tonal" label="Copy link" icon="link" onPress={copyLink} />
        )}
        {plan.isCreator && !hasOptions ? (
          <ActionButton label="Choose nights" icon="add" onPress={openAddScreen} />
        ) : (
          <ActionButton label="Share link" icon="share-outline" onPress={shareLink} />
        )}
      </ActionFooter>
      <PlanSheets plan={plan} sheetName={sheetName} onChange={setSheetName} />
    </Screen>
  );
}
