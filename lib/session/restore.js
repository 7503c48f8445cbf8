import { restoreClock } from "../api/serverClock";
import { restoreAccount } from "./account";
import { restoreAge } from "./age";
import { restoreDoorMode } from "./door";

/** Loads the state that the route guards need before the first frame. */
export async function restoreSession(secureStore) {
  await Promise.all([
    restoreClock(),
    restoreAge(),
    restoreAccount(secureStore),
    restoreDoorMode(secureStore),
  ]);
}
