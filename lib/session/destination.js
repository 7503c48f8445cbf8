import { create } from "zustand";

/** The route to open once the age gate or sign-in is passed, and how sign-in describes it. */
export const useDestinationStore = create(() => ({ href: null, summary: null }));

export function saveDestination(href, summary = null) {
  useDestinationStore.setState({ href, summary });
}

/** Returns the saved href, or null, and clears it. */
export function takeDestination() {
  const { href } = useDestinationStore.getState();
  saveDestination(null);
  return href;
}
