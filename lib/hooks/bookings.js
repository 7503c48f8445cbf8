import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { createBooking, fetchBooking, fetchBookings, updateBooking } from "../api/bookings";
import { useIsSignedIn } from "../session/account";
import { useFrameRefetch } from "./frameRefetch";
import { ACCOUNT_OFFLINE_OPTIONS } from "./queryClient";
import { PAGED_LIST_OPTIONS, refreshQueries } from "./queryHelpers";
import { useRealtimeFrame } from "./realtime";
import { useRequestIds } from "./requestIds";

export const REQUEST_COUNTS_KEY = ["bookings", "requestCounts"];
export const getBookingKey = (bookingId) => ["bookings", "detail", bookingId];
export const getVenueBookingsKey = (venueId, view) => ["venue", venueId, "bookings", view];

/** Matches the guest's lists and each venue's lists through the `meta` of their queries. */
export const buildListFilter = (side) => ({
  predicate: (query) => query.meta?.bookingSide === side,
});

/** True for a frame that changes a booking's status or unread count. */
export function isBookingListFrame({ type }) {
  return ["booking.status", "message", "message.read"].includes(type);
}

/** @param {"upcoming" | "past"} period */
export function useBookingListQuery(period) {
  const isSignedIn = useIsSignedIn();
  const queryKey = ["bookings", "list", period];
  useFrameRefetch(queryKey, (frame) => isBookingListFrame(frame) || frame.type === "redemption");

  return useInfiniteQuery({
    ...PAGED_LIST_OPTIONS,
    queryKey,
    queryFn: ({ pageParam }) => fetchBookings({ period, cursor: pageParam }),
    meta: { bookingSide: "guest" },
    enabled: isSignedIn,
  });
}

/** Returns { booking, updatedAt } from the most recently fetched list that contains the booking. */
function findListedBooking(queryClient, bookingId, side) {
  return queryClient
    .getQueryCache()
    .findAll(buildListFilter(side))
    .map(({ state }) => ({
      booking: state.data?.pages.flatMap((page) => page.items).find(({ id }) => id === bookingId),
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .find(({ booking }) => booking);
}

/** @param {"guest" | "venue"} side */
export function useBookingQuery(bookingId, side) {
  const queryClient = useQueryClient();
  const queryKey = [...getBookingKey(bookingId), side];
  useRealtimeFrame("booking.status", (frame) => {
    if (frame.bookingId === bookingId) refreshQueries(queryClient, { queryKey });
  });

  return useQuery({
    ...ACCOUNT_OFFLINE_OPTIONS,
    queryKey,
    queryFn: () => fetchBooking(bookingId, side),
    initialData: () => findListedBooking(queryClient, bookingId, side)?.booking,
    initialDataUpdatedAt: () => findListedBooking(queryClient, bookingId, side)?.updatedAt,
  });
}

/**
 * mutate({ request, night, isRepeatConfirmed }) resolves to { booking }, or to { existingBooking }
 * without sending when the guest already has one at that venue that night.
 */
export function useCreateBookingMutation() {
  const queryClient = useQueryClient();
  const getRequestId = useRequestIds();

  return useMutation({
    async mutationFn({ request, night, isRepeatConfirmed }) {
      const id = getRequestId(request);
      if (!isRepeatConfirmed) {
        const page = await fetchBookings({ period: "upcoming", venueId: request.venueId, night });
        const isStored = page.items.some((booking) => booking.id === id);
        if (page.items.length > 0 && !isStored) return { existingBooking: page.items[0] };
      }
      return { booking: await createBooking({ id, ...request }) };
    },
    onSuccess({ booking }) {
      if (!booking) return;
      queryClient.setQueryData([...getBookingKey(booking.id), "guest"], booking);
      queryClient.invalidateQueries(buildListFilter("guest"));
    },
  });
}

/** Removes a booking from the venue's cached requests, whose refetch may be slow or fail. */
function removeCachedRequest(queryClient, { id, venueId }) {
  const filterPage = (page) => ({ ...page, items: page.items.filter((item) => item.id !== id) });
  queryClient.setQueryData(
    getVenueBookingsKey(venueId, "requests"),
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}

/** mutate({ status, declineReason? }) makes a transition for side ("guest" or "venue"). */
export function useBookingStatusMutation(bookingId, side) {
  const queryClient = useQueryClient();
  const queryKey = [...getBookingKey(bookingId), side];

  function refreshBookings() {
    refreshQueries(queryClient, buildListFilter(side));
    queryClient.invalidateQueries({ queryKey: REQUEST_COUNTS_KEY });
  }

  return useMutation({
    mutationFn: (update) => updateBooking(bookingId, update),
    async onSuccess(booking) {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.cancelQueries(buildListFilter(side));
      queryClient.setQueryData(queryKey, booking);
      removeCachedRequest(queryClient, booking);
      refreshBookings();
    },
    onError(error) {
      // 409: another transition won, so every copy of the booking is stale.
      if (error.response?.status !== 409) return;
      queryClient.invalidateQueries({ queryKey });
      refreshBookings();
    },
  });
}
