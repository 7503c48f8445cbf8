import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation } from "@tanstack/react-query";

import { getNow } from "../api/serverClock";
import { isOfAge } from "../domain/age";
import { blockUnderAge, confirmAge } from "../session/age";
import { DOOR_QUEUE_KEY } from "../session/doorQueue";
import { clearPreviousInstall } from "../session/restore";
import { useAdapters } from "./adapters";
import { queryClient } from "./queryClient";
import { clearAccountData } from "./signOut";

/** Takes a birth date. Under 21 it changes only memory: no storage access and no request. */
export function useAgeCheckMutation() {
  const { secureStore } = useAdapters();
  return useMutation({
    async mutationFn(birthDate) {
      if (!isOfAge(birthDate, getNow())) return blockUnderAge();
      await clearPreviousInstall(secureStore);
      await confirmAge(birthDate);
    },
  });
}

/**
 * Follows the server's under_age refusal: shows the blocked screen and erases the phone's data,
 * except the door queue, which is the only copy of a venue's unsent scans.
 */
export async function blockAndEraseData(adapters) {
  blockUnderAge();
  await queryClient.cancelQueries();
  await clearAccountData(adapters);
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== DOOR_QUEUE_KEY));
}
