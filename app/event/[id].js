import { useLocalSearchParams } from "expo-router";

import EventScreen from "../../components/events/EventScreen";

export default function EventRoute() {
  const { id } = useLocalSearchParams();
  return <EventScreen eventId={id} />;
}
