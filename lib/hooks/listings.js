import { queryOptions, usePrefetchQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import {
  fetchEvent,
  fetchNightListings,
  fetchOffer,
  fetchSlotListings,
  fetchVenue,
} from "../api/listings";
import { toServerTime } from "../api/serverClock";
import { MINUTE_MS } from "../domain/dubaiTime";
import { filterByKinds, filterBySlot, getSlotRange, hasEnded } from "../domain/slots";
import { useNow } from "./clock";
import { PUBLIC_OFFLINE_OPTIONS } from "./queryClient";

const NO_LISTINGS = [];
const ALL_KINDS = [];

const LIST_OPTIONS = {
  ...PUBLIC_OFFLINE_OPTIONS,
  staleTime: MINUTE_MS,
  refetchInterval: 5 * MINUTE_MS,
  refetchOnReconnect: "always",
};

// The response for Tonight includes the running events, so Live now needs no request.
const getRequestedSlot = (slot) => (slot === "live" ? "tonight" : slot);

function buildSlotQueryOptions(slot) {
  const requestedSlot = getRequestedSlot(slot);
  return queryOptions({
    ...LIST_OPTIONS,
    queryKey: ["listings", "slot", requestedSlot],
    queryFn: () => fetchSlotListings(requestedSlot),
  });
}

function buildDetailQueryOptions(resource, id, fetchDetail) {
  return queryOptions({
    ...PUBLIC_OFFLINE_OPTIONS,
    queryKey: ["listings", resource, id],
    queryFn: () => fetchDetail(id),
    enabled: Boolean(id),
  });
}

export const buildEventQueryOptions = (id) => buildDetailQueryOptions("event", id, fetchEvent);
export const buildVenueQueryOptions = (id) => buildDetailQueryOptions("venue", id, fetchVenue);
export const buildOfferQueryOptions = (id) => buildDetailQueryOptions("offer", id, fetchOffer);

export function useEventQuery(eventId) {
  return useQuery(buildEventQueryOptions(eventId));
}

/** Returns the event's listing from any list in memory, or undefined. It does not subscribe. */
export function useCachedListing(eventId) {
  const queryClient = useQueryClient();
  return ["slot", "night"]
    .flatMap((listType) => queryClient.getQueriesData({ queryKey: ["listings", listType] }))
    .flatMap(([, listings]) => listings ?? NO_LISTINGS)
    .find((listing) => listing.id === eventId);
}

export function useVenueQuery(venueId) {
  return useQuery(buildVenueQueryOptions(venueId));
}

export function useOfferQuery(offerId) {
  return useQuery(buildOfferQueryOptions(offerId));
}

/** Filters by kinds. The result keeps its identity across clock ticks that change no member. */
function useKindListings(listings, kinds) {
  const getStableListings = useShallow((value) => value);
  const stableListings = getStableListings(listings);
  return useMemo(() => filterByKinds(stableListings, kinds), [stableListings, kinds]);
}

/** Refetches query when its slot moves on to the next night or weekend. */
function useRolloverRefetch(query, slot, now) {
  const getSlotEnd = (instant) => getSlotRange(getRequestedSlot(slot), instant).end;
  const slotEnd = getSlotEnd(now);
  const isOutdated = Boolean(query.data) && getSlotEnd(toServerTime(query.dataUpdatedAt)) < slotEnd;
  const { refetch } = query;

  useEffect(() => {
    if (isOutdated) refetch({ cancelRefetch: false });
  }, [isOutdated, slotEnd, refetch]);
}

/** Returns the listings that are in slot by the corrected clock, sorted by startsAt. */
export function useSlotListings(slot, kinds) {
  const query = useQuery(buildSlotQueryOptions(slot));
  const now = useNow();
  useRolloverRefetch(query, slot, now);
  const slotListings = useMemo(
    () => filterBySlot(query.data ?? NO_LISTINGS, slot, now),
    [query.data, slot, now],
  );
  return { listings: useKindListings(slotListings, kinds), query, now };
}

/** Returns the listings of night ("YYYY-MM-DD") that have not ended, sorted by startsAt. */
export function useNightListings(night, kinds = ALL_KINDS) {
  const query = useQuery({
    ...LIST_OPTIONS,
    queryKey: ["listings", "night", night],
    queryFn: () => fetchNightListings(night),
    enabled: Boolean(night),
  });
  const now = useNow();
  const nightListings = useMemo(
    () => (query.data ?? NO_LISTINGS).filter((listing) => !hasEnded(listing, now)),
    [query.data, now],
  );
  return { listings: useKindListings(nightListings, kinds), query, now };
}

/** Loads slot in the background, so that its segment opens at once and works offline. */
export function useSlotPrefetch(slot) {
  usePrefetchQuery(buildSlotQueryOptions(slot));
}
