import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext } from "react";

import { deletePhoto, fetchManagedVenues, reorderPhotos, updateVenue } from "../api/venues";
import { getPhotoId } from "../domain/photos";
import { ACCOUNT_OFFLINE_OPTIONS } from "./queryClient";

export const MANAGED_VENUES_KEY = ["managedVenues"];

export const CurrentVenueContext = createContext(null);

/**
 * Returns the selected venue. The layout of app/venue renders its screens only for an active one.
 * @returns {import("../api/venues").ManagedVenue}
 */
export function useCurrentVenue() {
  return useContext(CurrentVenueContext);
}

export function useManagedVenuesQuery() {
  return useQuery({
    queryKey: MANAGED_VENUES_KEY,
    queryFn: fetchManagedVenues,
    ...ACCOUNT_OFFLINE_OPTIONS,
  });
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
    // A refusal may mean that another manager or the admin has changed the venue.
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
