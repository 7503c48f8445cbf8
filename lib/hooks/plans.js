import {
  replaceEqualDeep,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { getRefusalCode } from "../api/errors";
import {
  addPlanOption,
  castPlanVote,
  closePlan,
  createPlan,
  fetchPlan,
  fetchPlans,
  joinPlan,
  leavePlan,
  linkPlanBooking,
  removePlanOption,
  renamePlan,
} from "../api/plans";
import { applyCounts, keepNewerCounts } from "../domain/plans";
import { useIsSignedIn } from "../session/account";
import { ACCOUNT_OFFLINE_OPTIONS } from "./queryClient";
import { PAGED_LIST_OPTIONS, refreshQueries } from "./queryHelpers";
import { useRealtimeFrame, useRealtimeRoom } from "./realtime";
import { useRequestIds } from "./requestIds";

const POLL_INTERVAL_MS = 5000;
const LIST_KEY = ["plans", "list"];
const getPlanKey = (token) => ["plans", "detail", token];

/** @param {"open" | "closed"} status */
export function usePlanListQuery(status) {
  const queryClient = useQueryClient();
  const queryKey = [...LIST_KEY, status];
  useRealtimeFrame("plan.changed", () => refreshQueries(queryClient, { queryKey }));

  return useInfiniteQuery({
    ...PAGED_LIST_OPTIONS,
    queryKey,
    queryFn: ({ pageParam }) => fetchPlans({ status, cursor: pageParam }),
    enabled: useIsSignedIn(),
  });
}

/** No frame tells a non-member about votes, or a member about the creator's booking. */
function needsPolling({ data: plan, error }) {
  if (!plan || getRefusalCode(error) === "plan_ended") return false;
  return !plan.isMember || ["requested", "confirmed"].includes(plan.booking?.status);
}

/** The plan behind a link, kept current while the screen is open. */
export function usePlanQuery(token) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const queryKey = getPlanKey(token);
  const query = useQuery({
    ...ACCOUNT_OFFLINE_OPTIONS,
    queryKey,
    queryFn: () => fetchPlan(token),
    refetchInterval: ({ state }) => isFocused && needsPolling(state) && POLL_INTERVAL_MS,
    structuralSharing: (cachedPlan, plan) =>
      replaceEqualDeep(cachedPlan, keepNewerCounts(cachedPlan, plan)),
  });
  const planId = query.data?.id;
  const refreshPlan = () => refreshQueries(queryClient, { queryKey });

  useRealtimeRoom("plan", query.data?.isMember ? planId : null, refreshPlan);
  useRealtimeFrame("plan.changed", (frame) => frame.planId === planId && refreshPlan());
  useRealtimeFrame("booking.status", (frame) => {
    if (frame.bookingId === query.data?.booking?.id) refreshPlan();
  });
  useRealtimeFrame("plan.counts", (frame) => {
    if (frame.planId !== planId) return;
    queryClient.setQueryData(queryKey, (plan) => plan && applyCounts(plan, frame));
  });

  return query;
}

/** Wraps a command that responds with the plan. Commands run one at a time, in order. */
function usePlanMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    scope: { id: "plans" },
    async onSuccess(plan) {
      const queryKey = getPlanKey(plan.shareToken);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, plan);
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
    onError(error) {
      // A refusal usually means that the plan changed on another device.
      if (getRefusalCode(error)) queryClient.invalidateQueries({ queryKey: ["plans"] });
    },
  });
}

/** mutate({ title, eventIds }) */
export function useCreatePlanMutation() {
  const getRequestId = useRequestIds();
  return usePlanMutation((request) => createPlan({ id: getRequestId(request), ...request }));
}

export const useRenamePlanMutation = () => usePlanMutation(renamePlan);
export const useAddOptionMutation = () => usePlanMutation(addPlanOption);
export const useRemoveOptionMutation = () => usePlanMutation(removePlanOption);
export const useJoinPlanMutation = () => usePlanMutation(joinPlan);
export const useVoteMutation = () => usePlanMutation(castPlanVote);
export const useClosePlanMutation = () => usePlanMutation(closePlan);
export const useLinkPlanBooking = () => usePlanMutation(linkPlanBooking);

export function useLeavePlanMutation() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: leavePlan,
    onSuccess(result, { token }) {
      // Opening the link again must find a non-member in the cache, or it would not rejoin.
      queryClient.setQueryData(
        getPlanKey(token),
        (plan) => plan && { ...plan, isMember: false, votedOptionId: null },
      );
      queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
}
