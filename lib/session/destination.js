import { create } from "zustand";

/** The route to open after sign-in, and summary ({ label, event? }), which describes it there. */
export const useDestinationStore = create(() => ({ href: null, summary: null }));

export function saveDestination(href, summary = null) {
  useDestinationStore.setState({ href, summary });
}
