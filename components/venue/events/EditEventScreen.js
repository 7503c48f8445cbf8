import { useRouter } from "expo-router";

import { useVenueEventQuery } from "../../../lib/hooks/venueProgramme";
import { useInitialVenue } from "../../../lib/hooks/venues";
import EmptyLayout from "../../ui/EmptyLayout";
import Screen from "../../ui/Screen";
import ScreenHeader from "../../ui/ScreenHeader";
import EditorPlaceholder from "../EditorPlaceholder";
import EditEventForm from "./EditEventForm";

export default function EditEventScreen({ eventId }) {
  const router = useRouter();
  const venue = useInitialVenue();
  const query = useVenueEventQuery(venue.id, eventId);

  if (!query.data) return <EditorPlaceholder title="Edit event" query={query} />;
  if (query.data.status !== "cancelled") return <EditEventForm venue={venue} event={query.data} />;
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={query.data.title} leading="close" fallbackHref="/venue/events" />
      <EmptyLayout
        title="This event is cancelled"
        message="Duplicate it to run it again."
        actionLabel="Duplicate"
        onAction={() => router.replace(`/venue/event/new?sourceEventId=${eventId}`)}
      />
    </Screen>
  );
}
