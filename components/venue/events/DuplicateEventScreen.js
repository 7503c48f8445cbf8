import { getNow } from "../../../lib/api/serverClock";
import { createDuplicateValues } from "../../../lib/domain/eventForm";
import { useVenueEventQuery } from "../../../lib/hooks/venueProgramme";
import { useInitialVenue } from "../../../lib/hooks/venues";
import EditorPlaceholder from "../EditorPlaceholder";
import NewEventScreen from "./NewEventScreen";

const TITLE = "Duplicate event";

export default function DuplicateEventScreen({ eventId }) {
  const query = useVenueEventQuery(useInitialVenue().id, eventId);

  if (!query.data) return <EditorPlaceholder title={TITLE} query={query} />;
  return (
    <NewEventScreen title={TITLE} initialValues={createDuplicateValues(query.data, getNow())} />
  );
}
