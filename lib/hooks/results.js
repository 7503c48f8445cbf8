import { useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchVenueResults } from "../api/results";
import { getNight } from "../domain/dubaiTime";
import { useNow } from "./clock";
import { useFrameRefetch } from "./frameRefetch";
import { refreshQueries } from "./queryHelpers";

const RESULT_FRAME_TYPES = ["booking.status", "redemption"];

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
  const queryKey = buildResultsKey(venueId);
  useFrameRefetch(
    queryKey,
    (frame) => RESULT_FRAME_TYPES.includes(frame.type) && frame.venueId === venueId,
  );
  return () => refreshQueries(queryClient, { queryKey });
}
