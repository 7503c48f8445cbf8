import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  createEvent,
  deleteEvent,
  fetchVenueEvent,
  fetchVenueEvents,
  updateEvent,
} from "../api/venueEvents";
import {
  createOffer,
  deleteOffer,
  fetchVenueOffer,
  fetchVenueOffers,
  updateOffer,
} from "../api/venueOffers";
import { PAGED_LIST_OPTIONS } from "./queryHelpers";

/** Queries and mutations for a venue's programme: the events and offers that its managers edit. */

// An editor copies its record into a form once, so it must never start from a cached record.
const EDITOR_OPTIONS = { gcTime: 0, staleTime: Infinity };

function getListKey(venueId) {
  return ["venue", venueId, "programme"];
}

export function useVenueEventListQuery(venueId, view) {
  return useInfiniteQuery({
    queryKey: [...getListKey(venueId), "events", view],
    queryFn: ({ pageParam }) => fetchVenueEvents(venueId, { view, cursor: pageParam }),
    ...PAGED_LIST_OPTIONS,
  });
}

export function useVenueOfferListQuery(venueId) {
  return useInfiniteQuery({
    queryKey: [...getListKey(venueId), "offers"],
    queryFn: ({ pageParam }) => fetchVenueOffers(venueId, pageParam),
    ...PAGED_LIST_OPTIONS,
  });
}

export function useVenueEventQuery(venueId, eventId) {
  return useQuery({
    queryKey: ["eventEditor", venueId, eventId],
    queryFn: () => fetchVenueEvent(venueId, eventId),
    ...EDITOR_OPTIONS,
  });
}

export function useVenueOfferQuery(venueId, offerId) {
  return useQuery({
    queryKey: ["offerEditor", venueId, offerId],
    queryFn: () => fetchVenueOffer(venueId, offerId),
    ...EDITOR_OPTIONS,
  });
}

function useProgrammeMutation(venueId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Also after a failure: a request that timed out may have been applied.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: getListKey(venueId) });
      queryClient.invalidateQueries({ queryKey: ["listings"] });
    },
  });
}

export function useCreateEventMutation(venueId) {
  return useProgrammeMutation(venueId, (body) => createEvent(venueId, body));
}

export function useUpdateEventMutation(venueId) {
  return useProgrammeMutation(venueId, updateEvent);
}

export function useDeleteEventMutation(venueId) {
  return useProgrammeMutation(venueId, deleteEvent);
}

export function useCreateOfferMutation(venueId) {
  return useProgrammeMutation(venueId, (body) => createOffer(venueId, body));
}

export function useUpdateOfferMutation(venueId) {
  return useProgrammeMutation(venueId, updateOffer);
}

export function useDeleteOfferMutation(venueId) {
  return useProgrammeMutation(venueId, deleteOffer);
}
