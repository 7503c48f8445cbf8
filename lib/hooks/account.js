import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";

import { deleteProfile, fetchProfile, updateProfile } from "../api/profile";
import { setMfaRequired, useAccountStore } from "../session/account";
import { useAdapters } from "./adapters";
import { ACCOUNT_OFFLINE_OPTIONS, queryClient } from "./queryClient";
import { clearAccountData } from "./signOut";

export const PROFILE_KEY = ["profile"];
const PROFILE_UPDATE_KEY = ["profile", "update"];

/** GET /me. Each response also tells the account store whether the second factor is due. */
export function useProfileQuery() {
  const { secureStore } = useAdapters();
  const hasToken = useAccountStore((state) => state.token !== null);

  return useQuery({
    ...ACCOUNT_OFFLINE_OPTIONS,
    queryKey: PROFILE_KEY,
    enabled: hasToken,
    async queryFn({ signal }) {
      const profile = await fetchProfile();
      if (!signal.aborted) await setMfaRequired(secureStore, profile.mfaRequired);
      return profile;
    },
  });
}

export function useUpdateProfileMutation() {
  return useMutation({
    mutationKey: PROFILE_UPDATE_KEY,
    // The scope sends updates one at a time, so the last tap on a switch is the last write.
    scope: { id: "profile" },
    mutationFn: updateProfile,
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      // Without cached data the account has signed out meanwhile, and nothing is stored.
      queryClient.setQueryData(PROFILE_KEY, (cachedProfile) => cachedProfile && profile);
    },
  });
}

/** Returns the changes that are being saved, so that a switch moves before the server answers. */
export function usePendingProfileChanges() {
  const changes = useMutationState({
    filters: { mutationKey: PROFILE_UPDATE_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables,
  });
  return Object.assign({}, ...changes);
}

export function useDeleteAccountMutation(onDeleted) {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: deleteProfile,
    async onSuccess() {
      await clearAccountData(adapters);
      onDeleted();
    },
  });
}
