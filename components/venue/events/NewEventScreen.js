import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { getNow } from "../../../lib/api/serverClock";
import { createNewEventValues, toEventCreateBody } from "../../../lib/domain/eventForm";
import { useCreateEventMutation } from "../../../lib/hooks/venueProgramme";
import { useInitialVenue } from "../../../lib/hooks/venues";
import FormScreen from "../../ui/FormScreen";
import ScreenHeader from "../../ui/ScreenHeader";
import { showSnackbar } from "../../ui/snackbar";
import { useUnsavedChangesGuard } from "../../ui/unsavedChanges";
import { showFieldErrors } from "../fieldErrors";
import EventFields from "./EventFields";
import { useEventForm } from "./eventForm";
import EventSaveFooter from "./EventSaveFooter";
import { useReturnToEventList } from "./navigation";
import WeeklyRepeatField from "./WeeklyRepeatField";

function describeCreation({ status, weekCount }) {
  if (status === "draft") return weekCount > 1 ? `${weekCount} drafts saved` : "Draft saved";
  return weekCount > 1 ? `${weekCount} nights published` : "Published. Guests can see it now.";
}

export default function NewEventScreen({ title = "New event", initialValues }) {
  const venue = useInitialVenue();
  const returnToEventList = useReturnToEventList();
  // A repeated request carries the same id, so it cannot create the event twice.
  const [eventId] = useState(randomUUID);
  const form = useEventForm(initialValues ?? createNewEventValues(getNow()));
  const mutation = useCreateEventMutation(venue.id);
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function createEvent(values, status) {
    const body = toEventCreateBody(values, { id: eventId, status });
    mutation.mutate(body, {
      onSuccess: (event) => {
        showSnackbar(describeCreation(body));
        allowLeaving();
        returnToEventList(event);
      },
      onError: (error) => showFieldErrors(form, error),
    });
  }

  return (
    <FormScreen
      header={<ScreenHeader title={title} leading="close" fallbackHref="/venue/events" />}
      footer={
        <EventSaveFooter
          form={form}
          savingStatus={mutation.isPending ? mutation.variables.status : null}
          error={mutation.error}
          onSave={createEvent}
        />
      }
    >
      <EventFields form={form} eventId={eventId} photoUrl={venue.photos[0]}>
        <WeeklyRepeatField control={form.control} />
      </EventFields>
      {guardSheet}
    </FormScreen>
  );
}
