import { useMutation } from "@tanstack/react-query";

import { closeDoorSession, openDoorSession } from "../api/door";
import { getRefusalCode } from "../api/errors";
import { getNow } from "../api/serverClock";
import { fetchManagedVenues } from "../api/venues";
import { setMfaRequired } from "../session/account";
import { saveDoorState, useDoorStore } from "../session/door";
import { useAdapters } from "./adapters";
import { flushDoorQueue } from "./doorQueue";
import { clearAccountQueries } from "./queryClient";

/** Switches door mode off on the phone and deletes the cached guest list. The queue is kept. */
export async function leaveDoorMode(secureStore) {
  await saveDoorState(secureStore, { doorToken: null });
  await clearAccountQueries();
}

async function mirrorRefusal(secureStore, error) {
  const refusalCode = getRefusalCode(error);
  if (refusalCode === "pin_locked") {
    const lockedUntil = getNow() + error.response.data.retryAfterSeconds * 1000;
    await saveDoorState(secureStore, { lockedUntil });
  } else if (refusalCode === "device_not_paired") {
    await saveDoorState(secureStore, { pairing: null, lockedUntil: null });
  }
}

/** A mutation that takes the PIN and calls submitCredentials(credentials, secureStore). */
function usePinMutation(submitCredentials) {
  const { secureStore } = useAdapters();
  return useMutation({
    mutationFn(pin) {
      const { deviceToken } = useDoorStore.getState().pairing;
      return submitCredentials({ deviceToken, pin }, secureStore);
    },
    onError: (error) => mirrorRefusal(secureStore, error),
    // The mutation's variable is the PIN.
    gcTime: 0,
  });
}

export function useEnterDoorModeMutation() {
  return usePinMutation(async (credentials, secureStore) => {
    const doorToken = await openDoorSession(credentials);
    await saveDoorState(secureStore, { doorToken, lockedUntil: null });
    await setMfaRequired(secureStore, true);
  });
}

export function useExitDoorModeMutation(onExited) {
  return usePinMutation(async (credentials, secureStore) => {
    await flushDoorQueue();
    await closeDoorSession(credentials);
    await leaveDoorMode(secureStore);
    onExited();
  });
}

/** Leaves door mode without the PIN if the server lists the paired venue for this account. */
export function useManagerExitMutation(onExited) {
  const { secureStore } = useAdapters();
  return useMutation({
    async mutationFn() {
      const { pairing, doorToken } = useDoorStore.getState();
      const isManager = (await fetchManagedVenues()).some(({ id }) => id === pairing.venueId);
      if (!isManager) return { isManager };

      if (doorToken !== null) {
        await flushDoorQueue();
        await leaveDoorMode(secureStore);
      }
      onExited();
      return { isManager };
    },
  });
}
