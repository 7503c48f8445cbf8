import { create } from "zustand";

const DOOR_SESSION_KEY = "sahra.doorSession.v1";

/** Door mode is active while doorToken is set. */
export const useDoorStore = create(() => ({ doorToken: null }));

export async function restoreDoorMode(secureStore) {
  const storedSession = await secureStore.getItem(DOOR_SESSION_KEY);
  if (storedSession) useDoorStore.setState(JSON.parse(storedSession));
}
