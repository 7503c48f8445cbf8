import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";

import { useNow } from "../../../lib/hooks/clock";
import { useVenueEventListQuery } from "../../../lib/hooks/venueProgramme";
import { useCurrentVenue, useManagedVenuesQuery } from "../../../lib/hooks/venues";
import ActionButton from "../../ui/ActionButton";
import EmptyLayout from "../../ui/EmptyLayout";
import IconButton from "../../ui/IconButton";
import Screen from "../../ui/Screen";
import ScreenTitle from "../../ui/ScreenTitle";
import SegmentedControl from "../../ui/SegmentedControl";
import ProgrammeList from "../ProgrammeList";
import EventActionsSheet from "./EventActionsSheet";
import EventCommandSheet from "./EventCommandSheet";
import ManagedEventItem from "./ManagedEventItem";

const VIEWS = [
  {
    value: "upcoming",
    label: "Upcoming",
    emptyTitle: "Nothing coming up",
    emptyMessage: "Publish a night and guests will find it in their list and on the map.",
  },
  {
    value: "drafts",
    label: "Drafts",
    emptyTitle: "No drafts",
    emptyMessage: "A draft stays private until you publish it.",
  },
  {
    value: "past",
    label: "Past",
    emptyTitle: "No past nights yet",
    emptyMessage: "Nights that have ended move here, ready to duplicate.",
  },
];

export default function VenueEventsScreen() {
  const router = useRouter();
  const now = useNow();
  const venue = useCurrentVenue();
  const { data: venues = [] } = useManagedVenuesQuery();
  const params = useLocalSearchParams();
  const view = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
  const query = useVenueEventListQuery(venue.id, view.value);
  // command is null while the event's list of actions is open.
  const [selection, setSelection] = useState(null);

  function openNewEvent() {
    router.push("/venue/event/new");
  }

  function renderEvent(event) {
    const showActions = () => setSelection({ event, command: null });
    const openEditor = () => router.push(`/venue/event/${event.id}`);
    return (
      <ManagedEventItem
        event={event}
        photoUrl={venue.photos[0]}
        now={now}
        onPress={event.status === "cancelled" ? showActions : openEditor}
        onShowActions={showActions}
      />
    );
  }

  return (
    <Screen>
      <ScreenTitle
        title="Events"
        subtitle={venues.length > 1 ? venue.name : undefined}
        trailing={
          <>
            <ActionButton
              label="Offers"
              icon="pricetag-outline"
              variant="tonal"
              compact
              onPress={() => router.push("/venue/offer")}
            />
            <IconButton icon="add" label="New event" variant="brand" onPress={openNewEvent} />
          </>
        }
      />
      <SegmentedControl
        label="Events"
        options={VIEWS}
        value={view.value}
        onChange={(value) => router.setParams({ view: value })}
        className="mx-5 mb-2"
      />
      <ProgrammeList
        key={`${venue.id}/${view.value}`}
        query={query}
        renderItem={renderEvent}
        emptyLayout={
          <EmptyLayout
            title={view.emptyTitle}
            message={view.emptyMessage}
            actionLabel="Create an event"
            onAction={openNewEvent}
          />
        }
      />
      <EventActionsSheet
        event={selection?.command === null ? selection.event : null}
        now={now}
        onCommand={(command) => setSelection({ ...selection, command })}
        onClose={() => setSelection(null)}
      />
      <EventCommandSheet {...selection} onClose={() => setSelection(null)} />
    </Screen>
  );
}
