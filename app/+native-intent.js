import { useDoorStore } from "../lib/session/door";

/** Ignores links in door mode. At a cold start the root navigator's guard does the same. */
export function redirectSystemPath({ path }) {
  return useDoorStore.getState().doorToken ? null : path;
}
