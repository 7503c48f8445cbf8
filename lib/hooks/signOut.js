import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { clearNotifications } from "../notifications/cleanup";
import { clearAccount, useAccountStore } from "../session/account";
import { clearChatDrafts } from "../session/chatDrafts";
import { clearOfferSecrets } from "../session/offerSecrets";
import { queueRevocation, sendPendingRevocation } from "../session/revocation";
import { clearVenueMode } from "../session/venueMode";
import { useAdapters } from "./adapters";
import { useIsAppActive } from "./appState";
import { useIsOnline } from "./network";
import { clearAccountQueries } from "./queryClient";

/** Removes the token and the account's cache, secrets and reminders from the phone. */
export async function clearAccountData({ secureStore, notifications }) {
  clearVenueMode();
  await Promise.all([
    clearAccount(secureStore),
    clearAccountQueries(),
    clearChatDrafts(),
    clearOfferSecrets(secureStore),
    clearNotifications(notifications),
  ]);
}

export function useSignOutMutation() {
  const adapters = useAdapters();
  return useMutation({
    async mutationFn() {
      await queueRevocation(adapters.secureStore, useAccountStore.getState().token);
      await clearAccountData(adapters);
    },
  });
}

/** Sends a queued revocation at launch, after sign-out, on reconnecting and on foregrounding. */
export function usePendingRevocation() {
  const { secureStore } = useAdapters();
  const token = useAccountStore((state) => state.token);
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  // A failure leaves the token queued for the next of these events.
  const { mutate } = useMutation({ mutationFn: () => sendPendingRevocation(secureStore) });

  useEffect(() => {
    if (isOnline && isAppActive) mutate();
  }, [token, isOnline, isAppActive, mutate]);
}
