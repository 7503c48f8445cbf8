import { useLocalSearchParams } from "expo-router";

import EditEventScreen from "../../../components/venue/events/EditEventScreen";

export default function EditEventRoute() {
  const { id } = useLocalSearchParams();
  return <EditEventScreen key={id} eventId={id} />;
}
