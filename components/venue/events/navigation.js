import { useRouter } from "expo-router";

import { getNow } from "../../../lib/api/serverClock";
import { hasEnded } from "../../../lib/domain/slots";

function getEventView(event) {
  if (event.status === "draft") return "drafts";
  return hasEnded(event, getNow()) ? "past" : "upcoming";
}

/** Returns a function that closes the editor and shows the list that holds the saved event. */
export function useReturnToEventList() {
  const router = useRouter();
  return (event) => router.dismissTo(`/venue/events?view=${getEventView(event)}`);
}
