import { useState } from "react";
import { Keyboard } from "react-native";

import { getNow } from "../../../lib/api/serverClock";
import { findRemovalCommand } from "../../../lib/domain/eventCommands";
import { getEventChanges, toEventFormValues } from "../../../lib/domain/eventForm";
import { useUpdateEventMutation } from "../../../lib/hooks/venueProgramme";
import FormScreen from "../../ui/FormScreen";
import IconButton from "../../ui/IconButton";
import ScreenHeader from "../../ui/ScreenHeader";
import { showSnackbar } from "../../ui/snackbar";
import { useUnsavedChangesGuard } from "../../ui/unsavedChanges";
import { showFieldErrors } from "../fieldErrors";
import EventChangesSheet from "./EventChangesSheet";
import EventCommandSheet from "./EventCommandSheet";
import EventFields from "./EventFields";
import { useEventForm } from "./eventForm";
import EventSaveFooter from "./EventSaveFooter";
import { useReturnToEventList } from "./navigation";

export default function EditEventForm({ venue, event }) {
  const isPublished = event.status === "published";
  const returnToEventList = useReturnToEventList();
  const [initialValues] = useState(() => toEventFormValues(event));
  const form = useEventForm(initialValues, isPublished ? event.endsAt : undefined);
  const mutation = useUpdateEventMutation(venue.id);
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const [unconfirmedChanges, setUnconfirmedChanges] = useState(null);
  const [command, setCommand] = useState(null);
  const removalCommand = findRemovalCommand(event, getNow());

  function closeEditor(savedEvent) {
    allowLeaving();
    returnToEventList(savedEvent);
  }

  function saveChanges(changes, scope) {
    setUnconfirmedChanges(null);
    mutation.mutate(
      { eventId: event.id, changes, scope },
      {
        onSuccess: (savedEvent) => {
          showSnackbar(changes.status ? "Published. Guests can see it now." : "Changes saved");
          closeEditor(savedEvent);
        },
        onError: (error) => showFieldErrors(form, error),
      },
    );
  }

  function submitValues(values, status) {
    const changes = getEventChanges(initialValues, values);
    if (status !== event.status) changes.status = status;
    const movesBookings = "startsAt" in changes && event.bookingCount > 0;

    Keyboard.dismiss();
    if (Object.keys(changes).length === 0) closeEditor(event);
    else if (event.followingCount > 0 || movesBookings) setUnconfirmedChanges(changes);
    else saveChanges(changes, "single");
  }

  const removeButton = removalCommand && (
    <IconButton
      icon="trash-outline"
      color="statusNegative"
      label={removalCommand === "delete" ? "Delete event" : "Cancel event"}
      onPress={() => setCommand(removalCommand)}
    />
  );
  return (
    <FormScreen
      header={
        <ScreenHeader
          title="Edit event"
          leading="close"
          fallbackHref="/venue/events"
          trailing={removeButton}
        />
      }
      footer={
        <EventSaveFooter
          form={form}
          isPublished={isPublished}
          savingStatus={mutation.isPending && (mutation.variables.changes.status ?? event.status)}
          error={mutation.error}
          onSave={submitValues}
        />
      }
    >
      <EventFields form={form} eventId={event.id} photoUrl={venue.photos[0]} />
      <EventChangesSheet
        event={event}
        changes={unconfirmedChanges}
        onConfirm={(scope) => saveChanges(unconfirmedChanges, scope)}
        onClose={() => setUnconfirmedChanges(null)}
      />
      <EventCommandSheet
        event={event}
        command={command}
        onClose={() => setCommand(null)}
        onDone={() => closeEditor(event)}
      />
      {guardSheet}
    </FormScreen>
  );
}
