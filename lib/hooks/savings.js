import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchOfferRedemptions, fetchRedemptions, fetchSavings } from "../api/savings";
import { useIsSignedIn } from "../session/account";
import { ACCOUNT_OFFLINE_OPTIONS } from "./queryClient";
import { PAGED_LIST_OPTIONS, refreshQueries } from "./queryHelpers";
import { useRealtimeFrame } from "./realtime";

/** Returns the options of a query that is kept offline and refetched after each redemption. */
function useRedemptionQueryOptions(queryKey) {
  const queryClient = useQueryClient();
  useRealtimeFrame("redemption", () => refreshQueries(queryClient, { queryKey }));
  return { ...ACCOUNT_OFFLINE_OPTIONS, queryKey, enabled: useIsSignedIn() };
}

export function useSavingsQuery() {
  return useQuery({ ...useRedemptionQueryOptions(["savings", "totals"]), queryFn: fetchSavings });
}

/** data is the flat array of the pages loaded so far, newest first. */
export function useRedemptionListQuery() {
  return useInfiniteQuery({
    ...PAGED_LIST_OPTIONS,
    ...useRedemptionQueryOptions(["savings", "redemptions"]),
    queryFn: ({ pageParam }) => fetchRedemptions(pageParam),
  });
}

/** data is the guest's redemptions of the offer in the night of the response, newest first. */
export function useOfferRedemptionsQuery(offerId) {
  return useQuery({
    ...useRedemptionQueryOptions(["savings", "offer", offerId]),
    queryFn: () => fetchOfferRedemptions(offerId),
  });
}
