import { useLocalSearchParams } from "expo-router";

import DuplicateEventScreen from "../../../components/venue/events/DuplicateEventScreen";
import NewEventScreen from "../../../components/venue/events/NewEventScreen";

export default function NewEventRoute() {
  const { sourceEventId } = useLocalSearchParams();
  return sourceEventId ? <DuplicateEventScreen eventId={sourceEventId} /> : <NewEventScreen />;
}
