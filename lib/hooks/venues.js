import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";

import { getRefusalCode } from "../api/errors";
import { deletePhoto, fetchManagedVenues, reorderPhotos, updateVenue } from "../api/venues";
import { getPhotoId } from "../domain/photos";
import { ACCOUNT_OFFLINE_OPTIONS } from "./queryClient";

const MANAGED_VENUES_KEY = ["managedVenues"];

const ACCESS_REFUSAL_CODES = ["not_venue_manager", "venue_not_active"];

export const CurrentVenueContext = createContext(null);

/**
 * Returns the selected venue. The layout of app/venue renders its screens only for an active one.
 * @returns {import("../api/venues").ManagedVenue}
 */
export function useCurrentVenue() {
  return useContext(CurrentVenueContext);
}

/** Returns the venue selected at mount, so that an open editor never saves to another venue. */
export function useInitialVenue() {
  const [venue] = useState(useCurrentVenue());
  return venue;
}

export function useManagedVenuesQuery() {
  return useQuery({
    queryKey: MANAGED_VENUES_KEY,
    queryFn: fetchManagedVenues,
    ...ACCOUNT_OFFLINE_OPTIONS,
  });
}

/** The admin's changes send no signal, so a refused request triggers a refetch of the venues. */
export function useVenueRefetchOnRefusal() {
  const queryClient = useQueryClient();

  useEffect(() => {
    function handleCacheEvent({ action }) {
      if (action?.type === "error" && ACCESS_REFUSAL_CODES.includes(getRefusalCode(action.error))) {
        queryClient.invalidateQueries({ queryKey: MANAGED_VENUES_KEY });
      }
    }
    const caches = [queryClient.getQueryCache(), queryClient.getMutationCache()];
    const unsubscribeFunctions = caches.map((cache) => cache.subscribe(handleCacheEvent));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);
}

/** Returns a function that replaces one cached venue with updateCachedVenue(venue). */
export function useVenueCacheUpdate(venueId) {
  const queryClient = useQueryClient();
  return (updateCachedVenue) => {
    queryClient.setQueryData(MANAGED_VENUES_KEY, (venues) =>
      venues?.map((venue) => (venue.id === venueId ? updateCachedVenue(venue) : venue)),
    );
    queryClient.invalidateQueries({ queryKey: ["listings"] });
  };
}

function useVenueMutation(venueId, mutationFn) {
  const queryClient = useQueryClient();
  const updateVenueCache = useVenueCacheUpdate(venueId);
  return useMutation({
    mutationFn,
    onSuccess: (savedVenue) => updateVenueCache(() => savedVenue),
    // A refusal may mean that another manager has changed the venue.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: MANAGED_VENUES_KEY });
    },
  });
}

export function useUpdateVenueMutation(venueId) {
  return useVenueMutation(venueId, (changes) => updateVenue(venueId, changes));
}

export function useReorderPhotosMutation(venueId) {
  return useVenueMutation(venueId, (photos) => reorderPhotos(venueId, photos));
}

export function useDeletePhotoMutation(venueId) {
  return useVenueMutation(venueId, (photoPath) => deletePhoto(venueId, getPhotoId(photoPath)));
}
