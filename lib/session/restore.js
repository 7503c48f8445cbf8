import { restoreClock } from "../api/serverClock";
import { clearAccount, restoreAccount } from "./account";
import { restoreAge, useAgeStore } from "./age";
import { clearDoorStorage, restoreDoorMode } from "./door";
import { restoreDoorQueue, useDoorQueueStore } from "./doorQueue";
import { restoreVenueMode } from "./venueMode";

/**
 * Loads the state that the route guards need before the first frame. The iOS keychain outlives a
 * reinstall and ageConfirmedAt does not, so without it the keychain is not read.
 */
export async function restoreSession(secureStore) {
  await restoreAge();
  if (useAgeStore.getState().ageConfirmedAt === null) return;

  await Promise.all([
    restoreClock(),
    restoreAccount(secureStore),
    restoreDoorMode(secureStore),
    restoreVenueMode(),
  ]);
}

/** Deletes what a previous install left in the keychain. Call it before ageConfirmedAt is stored. */
export async function clearPreviousInstall(secureStore) {
  await Promise.all([clearAccount(secureStore), restoreDoorQueue()]);
  // The queue does not outlive a reinstall, so a pairing with queued items belongs to this install.
  const hasQueuedItems = useDoorQueueStore.getState().items.length > 0;
  await (hasQueuedItems ? restoreDoorMode(secureStore) : clearDoorStorage(secureStore));
}
