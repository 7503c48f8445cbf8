import { router } from "expo-router";

import { findOptionByEventId, MAX_OPTION_COUNT, summarizePlan } from "../../lib/domain/plans";
import { useAddOptionMutation, usePlanListQuery } from "../../lib/hooks/plans";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import LinkButton from "../ui/LinkButton";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import { showSnackbar } from "../ui/snackbar";
import AddMark from "./AddMark";
import PlanListItem from "./PlanListItem";
import PlanRowsSkeleton from "./PlanRowsSkeleton";

function describePlan(plan, isAdded) {
  if (isAdded) return "Already in this plan";
  return plan.options.length >= MAX_OPTION_COUNT
    ? `Full, with ${MAX_OPTION_COUNT} options`
    : summarizePlan(plan);
}

function PlanChoices({ event, onClose }) {
  const query = usePlanListQuery("open");
  const mutation = useAddOptionMutation();
  // Only its creator adds options to a plan.
  const plans = query.data?.filter((plan) => plan.isCreator);

  function addToPlan(token) {
    const onSuccess = (plan) => {
      onClose();
      showSnackbar(`Added to ${plan.title}.`, {
        actionLabel: "View",
        onAction: () => router.navigate(`/plan/${token}`),
      });
    };
    mutation.mutate({ token, eventId: event.id }, { onSuccess });
  }

  function renderPlan(plan) {
    const isAdded = findOptionByEventId(plan, event.id) !== undefined;
    const isBusy = mutation.isPending && mutation.variables.token === plan.shareToken;
    return (
      <PlanListItem
        key={plan.id}
        plan={plan}
        detail={describePlan(plan, isAdded)}
        edgeClassName="bg-container"
        disabled={isAdded || mutation.isPending}
        trailing={<AddMark isAdded={isAdded} isBusy={isBusy} />}
        onPress={() => addToPlan(plan.shareToken)}
      />
    );
  }

  return (
    <>
      <AppText color="foregroundMuted" className="mb-1">
        {plans?.length === 0
          ? `Start a plan with ${event.title}, share the link and let your friends vote.`
          : `Put ${event.title} to your friends’ vote.`}
      </AppText>
      <RequestFailedNotice error={mutation.error} />
      {query.isPending && <PlanRowsSkeleton label="Loading your plans" rowCount={1} />}
      {!plans && <RequestFailedNotice error={query.error} onRetry={query.refetch} />}
      {plans?.map(renderPlan)}
      {query.hasNextPage && (
        <LinkButton label="Show more plans" onPress={() => query.fetchNextPage()} />
      )}
    </>
  );
}

/** Adds `event` to one of the signed-in guest's open plans, or starts a new plan with it. */
export default function AddToPlanSheet({ event, visible, onClose }) {
  function startPlan() {
    onClose();
    router.push(`/plan/new?eventId=${event.id}`);
  }

  return (
    <BottomSheet
      visible={visible}
      title="Add to a plan"
      onClose={onClose}
      footer={<ActionButton label="New plan" icon="add" onPress={startPlan} />}
    >
      <PlanChoices event={event} onClose={onClose} />
    </BottomSheet>
  );
}
