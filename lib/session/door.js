import { create } from "zustand";

import { restoreDoorQueue } from "./doorQueue";

const DOOR_STATE_KEY = "sahra.door.v1";

/**
 * @typedef {{ deviceId: string, deviceToken: string, venueId: string, venueName: string }} Pairing
 *
 * Door mode is on while doorToken is set, also after the server has ended that session: only the
 * PIN or a manager leaves it. lockedUntil mirrors the server's PIN lockout, in epoch milliseconds.
 */
export const useDoorStore = create(() => ({
  /** @type {Pairing | null} */
  pairing: null,
  doorToken: null,
  lockedUntil: null,
  refusedToken: null,
}));

export async function restoreDoorMode(secureStore) {
  const [storedState] = await Promise.all([
    secureStore.getItem(DOOR_STATE_KEY),
    restoreDoorQueue(),
  ]);
  if (storedState) useDoorStore.setState(JSON.parse(storedState));
}

/** Deletes the pairing that the iOS keychain keeps across a reinstall. */
export async function clearDoorStorage(secureStore) {
  await secureStore.deleteItem(DOOR_STATE_KEY);
}

/** Writes changes to the secure store, then applies them. */
export async function saveDoorState(secureStore, changes) {
  const { pairing, doorToken, lockedUntil } = { ...useDoorStore.getState(), ...changes };
  await secureStore.setItem(DOOR_STATE_KEY, JSON.stringify({ pairing, doorToken, lockedUntil }));
  useDoorStore.setState(changes);
}

/** True while staff can check codes: the phone is paired and the server accepts its door token. */
export function isDoorSessionOpen({ pairing, doorToken, refusedToken }) {
  return pairing !== null && doorToken !== null && doorToken !== refusedToken;
}

/** Calls sendRequest(doorToken). A 401 marks the token as refused, which brings up the keypad. */
export async function callWithDoorToken(sendRequest) {
  const { doorToken } = useDoorStore.getState();
  try {
    return await sendRequest(doorToken);
  } catch (error) {
    if (error.response?.status === 401 && doorToken === useDoorStore.getState().doorToken) {
      // A PIN change, the usual cause, has also cleared the lockout on the server.
      useDoorStore.setState({ refusedToken: doorToken, lockedUntil: null });
    }
    throw error;
  }
}
