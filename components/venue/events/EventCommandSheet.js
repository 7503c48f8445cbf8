import { useState } from "react";

import { describeDeletion, describeEventCommand } from "../../../lib/domain/eventCommands";
import { useDeleteEventMutation, useUpdateEventMutation } from "../../../lib/hooks/venueProgramme";
import { useCurrentVenue } from "../../../lib/hooks/venues";
import ConfirmationSheet from "../../ui/ConfirmationSheet";
import { showSnackbar } from "../../ui/snackbar";
import SeriesScopeField from "./SeriesScopeField";

const COMMANDS = {
  publish: {
    verb: "Publish",
    status: "published",
    describeResult: () => "Published. Guests can see it now.",
    buttons: { confirmLabel: "Publish", cancelLabel: "Not yet" },
  },
  cancel: {
    verb: "Cancel",
    status: "cancelled",
    describeResult: () => "Cancelled. Guests who booked have been told.",
    buttons: { confirmLabel: "Cancel event", cancelLabel: "Keep it", destructive: true },
  },
  delete: {
    verb: "Delete",
    describeResult: describeDeletion,
    buttons: { confirmLabel: "Delete event", cancelLabel: "Keep it", destructive: true },
  },
};

/** Confirms and runs an EventCommand; closed while command is unset. onDone follows a success. */
export default function EventCommandSheet({ event, command, onClose, onDone }) {
  const venue = useCurrentVenue();
  const updateMutation = useUpdateEventMutation(venue.id);
  const deleteMutation = useDeleteEventMutation(venue.id);
  const [scope, setScope] = useState("single");
  const mutation = command === "delete" ? deleteMutation : updateMutation;

  if (!command) return <ConfirmationSheet visible={false} />;
  const { verb, status, describeResult, buttons } = COMMANDS[command];

  function closeSheet() {
    mutation.reset();
    setScope("single");
    onClose();
  }

  function handleSuccess(result) {
    showSnackbar(describeResult(result));
    closeSheet();
    onDone?.();
  }

  function runCommand() {
    mutation.mutate(
      { eventId: event.id, scope, changes: { status } },
      { onSuccess: handleSuccess },
    );
  }

  return (
    <ConfirmationSheet
      visible
      title={`${verb} ${event.title}?`}
      message={describeEventCommand(command, event, scope)}
      {...buttons}
      busy={mutation.isPending}
      error={mutation.error}
      onConfirm={runCommand}
      onClose={closeSheet}
    >
      {event.followingCount > 0 && (
        <SeriesScopeField event={event} value={scope} onChange={setScope} />
      )}
    </ConfirmationSheet>
  );
}
