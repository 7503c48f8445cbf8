import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { buildMyNightsRows } from "../domain/myNights";
import { useBookingListQuery } from "./bookings";
import { useNow } from "./clock";
import { usePlanListQuery } from "./plans";
import { useSavingsQuery } from "./savings";

/** Combines list queries into the fields that LastUpdatedNotice reads: the oldest data counts. */
function summarizeQueries(queries) {
  const error = queries.find((query) => query.isError && !query.isFetchNextPageError)?.error;
  return {
    data: queries.every((query) => query.data) ? queries.map((query) => query.data) : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error,
    isError: error !== undefined,
    isFetching: queries.some((query) => query.isFetching),
  };
}

function toLists(queriesByName) {
  const entries = Object.entries(queriesByName);
  return Object.fromEntries(
    entries.map(([name, { data, hasNextPage }]) => [name, { items: data, hasNextPage }]),
  );
}

/** The signed-in guest's bookings and plans. `rows` is undefined until every list has data. */
export function useMyNights() {
  const now = useNow();
  const [showsEndedPlans, setShowsEndedPlans] = useState(false);
  const savingsQuery = useSavingsQuery();
  const queriesByName = {
    upcoming: useBookingListQuery("upcoming"),
    past: useBookingListQuery("past"),
    openPlans: usePlanListQuery("open"),
    closedPlans: usePlanListQuery("closed"),
  };
  const queries = Object.values(queriesByName);
  const summary = summarizeQueries(queries);
  const failedPageQueries = queries.filter((query) => query.isFetchNextPageError);

  // No frame announces other members' votes here, or that a booking's time has passed.
  const isFocused = useIsFocused();
  const refetchLists = useEffectEvent(() => {
    queries.forEach((query) => query.refetch({ cancelRefetch: false }));
  });
  useEffect(() => {
    if (isFocused) refetchLists();
  }, [isFocused]);

  function expandList(listName) {
    if (listName === "closedPlans" && !showsEndedPlans) setShowsEndedPlans(true);
    else queriesByName[listName].fetchNextPage();
  }

  function loadPastPage() {
    const { hasNextPage, isFetchingNextPage, isError, fetchNextPage } = queriesByName.past;
    if (hasNextPage && !isFetchingNextPage && !isError) fetchNextPage();
  }

  return {
    rows: summary.data && buildMyNightsRows(toLists(queriesByName), { showsEndedPlans, now }),
    summaryQuery: {
      ...summary,
      refetch: () => Promise.all([savingsQuery, ...queries].map((query) => query.refetch())),
    },
    pageError: failedPageQueries[0]?.error,
    isLoadingPastPage: queriesByName.past.isFetchingNextPage,
    expandList,
    loadPastPage,
    retryPages: () => failedPageQueries.forEach((query) => query.fetchNextPage()),
  };
}
