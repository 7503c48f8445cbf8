import { router } from "expo-router";

import ConfirmationSheet from "../ui/ConfirmationSheet";
import LinkButton from "../ui/LinkButton";

function describeExistingBooking({ status, partySize, time }) {
  const table = status === "confirmed" ? "a confirmed table" : "a request";
  return `You already have ${table} for ${partySize} at ${time} that night. To change it, message the venue from that booking.`;
}

/**
 * Asks before a second request at the venue and on the night of `existingBooking`.
 * onUseForPlan(existingBooking) is given when the table is for a plan.
 */
export default function RepeatRequestSheet({ existingBooking, onConfirm, onUseForPlan, onClose }) {
  function openExistingBooking() {
    onClose();
    if (onUseForPlan) onUseForPlan(existingBooking);
    else router.push(`/booking/${existingBooking.id}`);
  }

  return (
    <ConfirmationSheet
      visible={Boolean(existingBooking)}
      title={existingBooking && `Request another table at ${existingBooking.venue.name}?`}
      message={existingBooking && describeExistingBooking(existingBooking)}
      confirmLabel="Request another table"
      cancelLabel="Not now"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <LinkButton
        label={onUseForPlan ? "Use that booking for the plan" : "Open that booking"}
        className="-my-2 self-start"
        onPress={openExistingBooking}
      />
    </ConfirmationSheet>
  );
}
