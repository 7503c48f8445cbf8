import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchRequestCounts, fetchVenueBookings } from "../api/bookings";
import { MINUTE_MS } from "../domain/dubaiTime";
import { getVenueBookingsKey, REQUEST_COUNTS_KEY, useBookingListRefresh } from "./bookings";
import { PAGED_LIST_OPTIONS, refreshQueries } from "./queryHelpers";
import { useRealtimeFrame } from "./realtime";

const NO_COUNTS = {};

// A request leaves the waiting list when its time passes, which no frame announces.
const EXPIRY_REFETCH_INTERVAL_MS = MINUTE_MS;

function indexByVenueId(counts) {
  return Object.fromEntries(counts.map(({ venueId, requestCount }) => [venueId, requestCount]));
}

/** Returns { [venueId]: count } of the waiting requests at each of the manager's venues. */
export function useRequestCounts() {
  const queryClient = useQueryClient();
  useRealtimeFrame("booking.status", () =>
    refreshQueries(queryClient, { queryKey: REQUEST_COUNTS_KEY }),
  );
  const query = useQuery({
    queryKey: REQUEST_COUNTS_KEY,
    queryFn: fetchRequestCounts,
    select: indexByVenueId,
    refetchInterval: EXPIRY_REFETCH_INTERVAL_MS,
  });
  return query.data ?? NO_COUNTS;
}

/** @param {"requests" | "confirmed" | "past"} view */
export function useVenueBookingsQuery(venueId, view) {
  const queryKey = getVenueBookingsKey(venueId, view);
  useBookingListRefresh(queryKey);

  return useInfiniteQuery({
    ...PAGED_LIST_OPTIONS,
    queryKey,
    queryFn: ({ pageParam }) => fetchVenueBookings(venueId, { view, cursor: pageParam }),
    meta: { bookingSide: "venue" },
    refetchInterval: view === "requests" && EXPIRY_REFETCH_INTERVAL_MS,
  });
}
