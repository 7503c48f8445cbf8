import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { fetchRequestCounts, fetchVenueBookings } from "../api/bookings";
import { MINUTE_MS } from "../domain/dubaiTime";
import { getVenueBookingsKey, isBookingListFrame, REQUEST_COUNTS_KEY } from "./bookings";
import { useFrameRefetch } from "./frameRefetch";
import { PAGED_LIST_OPTIONS } from "./queryHelpers";

const NO_COUNTS = {};

// A request leaves the waiting list when its time passes, which no frame announces.
const EXPIRY_REFETCH_INTERVAL_MS = MINUTE_MS;

function indexByVenueId(counts) {
  return Object.fromEntries(counts.map(({ venueId, requestCount }) => [venueId, requestCount]));
}

/** Keeps every useRequestCounts current. Mounted once, by VenueGate. */
export function useRequestCountRefetch() {
  useFrameRefetch(REQUEST_COUNTS_KEY, ({ type }) => type === "booking.status");
}

/** Returns { [venueId]: count } of the waiting requests at each of the manager's venues. */
export function useRequestCounts() {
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
  useFrameRefetch(queryKey, isBookingListFrame);

  return useInfiniteQuery({
    ...PAGED_LIST_OPTIONS,
    queryKey,
    queryFn: ({ pageParam }) => fetchVenueBookings(venueId, { view, cursor: pageParam }),
    meta: { bookingSide: "venue" },
    refetchInterval: view === "requests" && EXPIRY_REFETCH_INTERVAL_MS,
  });
}
