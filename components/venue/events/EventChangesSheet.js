import { useState } from "react";

import ConfirmationSheet from "../../ui/ConfirmationSheet";
import SeriesScopeField from "./SeriesScopeField";

/** Confirms changes that reach other nights or booked guests; closed while changes is null. */
export default function EventChangesSheet({ event, changes, onConfirm, onClose }) {
  const [scope, setScope] = useState("single");
  const isInSeries = event.followingCount > 0;
  const isMoved = Boolean(changes?.startsAt) && event.status === "published";
  const verb = changes?.status ? "Publish" : "Save";
  const nights = scope === "single" ? "this night" : `${event.followingCount + 1} nights`;

  return (
    <ConfirmationSheet
      visible={changes !== null}
      title={isInSeries ? "Which nights?" : "Move this event?"}
      message={
        isMoved
          ? "We’ll tell guests who have booked about the new time. Their tables stay as they are."
          : "This event repeats weekly. Cancelled nights stay cancelled."
      }
      confirmLabel={isInSeries ? `${verb} ${nights}` : "Move event"}
      cancelLabel="Keep editing"
      onConfirm={() => onConfirm(scope)}
      onClose={onClose}
    >
      {isInSeries && <SeriesScopeField event={event} value={scope} onChange={setScope} />}
    </ConfirmationSheet>
  );
}
