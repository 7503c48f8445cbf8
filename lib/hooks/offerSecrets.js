import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { fetchOfferSecret } from "../api/savings";
import { getNow } from "../api/serverClock";
import { getOfferPhase } from "../domain/offerValidity";
import { useAccountStore, useIsSignedIn } from "../session/account";
import { deleteEndedOfferSecrets, readOfferSecret, saveOfferSecret } from "../session/offerSecrets";
import { useAdapters } from "./adapters";
import { buildEventQueryOptions, buildOfferQueryOptions, buildVenueQueryOptions } from "./listings";

async function loadOfferSecret(secureStore, offer) {
  const storedSecret = await readOfferSecret(secureStore, offer.id);
  if (storedSecret) return storedSecret;

  await deleteEndedOfferSecrets(secureStore, getNow());
  const { token } = useAccountStore.getState();
  const offerSecret = await fetchOfferSecret(offer.id);
  // A response that arrives after sign-out must not be stored for the next account.
  if (useAccountStore.getState().token === token) {
    await saveOfferSecret(secureStore, offer, offerSecret);
  }
  return offerSecret;
}

// No persister: a secret belongs in the secure store and never in AsyncStorage.
function buildSecretQueryOptions(secureStore, offer) {
  return queryOptions({
    queryKey: ["offerSecret", offer.id],
    queryFn: () => loadOfferSecret(secureStore, offer),
    staleTime: Infinity,
  });
}

export function useOfferSecretQuery(offer) {
  const { secureStore } = useAdapters();
  return useQuery(buildSecretQueryOptions(secureStore, offer));
}

/**
 * Returns a function that stores all that the offer code screen needs offline, for the offers of
 * an event or, without eventId, of a venue. It never rejects: that screen repeats a failed request
 * and shows its error.
 */
export function useOfferPrefetch() {
  const queryClient = useQueryClient();
  const { secureStore } = useAdapters();
  const isSignedIn = useIsSignedIn();

  return useCallback(
    async ({ eventId, venueId }) => {
      if (!isSignedIn) return;
      const options = eventId ? buildEventQueryOptions(eventId) : buildVenueQueryOptions(venueId);
      await queryClient.prefetchQuery({ ...options, staleTime: Infinity });

      const offers = queryClient.getQueryData(options.queryKey)?.offers ?? [];
      await Promise.all(
        offers
          .filter((offer) => getOfferPhase(offer, getNow()) !== "ended")
          .flatMap((offer) => [
            queryClient.prefetchQuery(buildOfferQueryOptions(offer.id)),
            queryClient.prefetchQuery(buildSecretQueryOptions(secureStore, offer)),
          ]),
      );
    },
    [queryClient, secureStore, isSignedIn],
  );
}
