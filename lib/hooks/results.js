import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { fetchVenueResults } from "../api/results";
import { getNight } from "../domain/dubaiTime";
import { useNow } from "./clock";
import { refreshQueries } from "./queryHelpers";
import { useRealtimeFrame } from "./realtime";

// An offline door device syncs up to 20 redemptions at once; they share one refetch.
export const REFETCH_DELAY_MS = 300;

// Venue mode joins the venue's room, and refetches keys under ["venue", venueId] on each join.
const buildResultsKey = (venueId) => ["venue", venueId, "results"];

/** The key includes the night, so that the figures start again at 06:00. */
export function useResultsQuery(venueId, days) {
  const night = getNight(useNow());
  return useQuery({
    queryKey: [...buildResultsKey(venueId), night, days],
    queryFn: () => fetchVenueResults(venueId, days),
  });
}

/** Refetches the venue's results after booking and redemption frames. Returns the refetch. */
export function useLiveResults(venueId) {
  const queryClient = useQueryClient();
  const timerRef = useRef(null);
  const refetchResults = () => refreshQueries(queryClient, { queryKey: buildResultsKey(venueId) });

  function scheduleRefetch(frame) {
    if (frame.venueId !== venueId || timerRef.current !== null) return;
    timerRef.current = setTimeout(() => {
      timerRef.current = null;
      refetchResults();
    }, REFETCH_DELAY_MS);
  }

  useRealtimeFrame("booking.status", scheduleRefetch);
  useRealtimeFrame("redemption", scheduleRefetch);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return refetchResults;
}
