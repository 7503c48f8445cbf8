import { formatDayAndTime } from "./dubaiTime";

export const STATUS_LABELS = {
  requested: "Requested",
  no_reply: "No reply",
  confirmed: "Confirmed",
  declined: "Declined",
  cancelled: "Cancelled",
  arrived: "Arrived",
  no_show: "No-show",
};

/** Returns the booking's status, or "no_reply" for a request still unanswered at its time. */
export function getDisplayStatus({ status, startsAt }, now) {
  return status === "requested" && Date.parse(startsAt) <= now ? "no_reply" : status;
}

/** True while the guest can cancel and both sides can chat. */
export function isBookingOpen({ status }) {
  return status === "requested" || status === "confirmed";
}

/** Returns [{ status, changedAt }] for each transition after the request, oldest first. */
export function listStatusChanges(booking) {
  const changes = [];
  if (booking.confirmedAt) changes.push({ status: "confirmed", changedAt: booking.confirmedAt });
  if (!isBookingOpen(booking)) {
    changes.push({ status: booking.status, changedAt: booking.arrivedAt ?? booking.updatedAt });
  }
  return changes;
}

/**
 * Returns the steps of BookingProgress as [{ status, state, changedAt }], where state is "done",
 * "stopped" or "pending". A status that ends the booking replaces the next step.
 */
export function listProgressSteps(booking, now) {
  const changes = [
    { status: "requested", changedAt: booking.createdAt },
    ...listStatusChanges(booking),
  ];
  if (getDisplayStatus(booking, now) === "no_reply") {
    changes.push({ status: "no_reply", changedAt: booking.startsAt });
  }
  const regularStatuses = ["requested", "confirmed", "arrived"];
  const steps = changes.map((change) => ({
    ...change,
    state: regularStatuses.includes(change.status) ? "done" : "stopped",
  }));
  if (steps.at(-1).state === "stopped") return steps;

  const remainingStatuses = regularStatuses.slice(regularStatuses.indexOf(steps.at(-1).status) + 1);
  return [...steps, ...remainingStatuses.map((status) => ({ status, state: "pending" }))];
}

/** Returns the sentence that the chat shows to side ("guest" or "venue") for a transition. */
export function describeStatusChange(status, { venue, guestName }, side) {
  const sentences = {
    confirmed: { guest: `${venue.name} confirmed your table`, venue: "Table confirmed" },
    declined: { guest: `${venue.name} couldn’t take this booking`, venue: "Request declined" },
    cancelled: { guest: "You cancelled this booking", venue: `${guestName} cancelled` },
    arrived: { guest: "You’re in. Enjoy your night", venue: `${guestName} arrived` },
    no_show: { guest: "Marked as a no-show", venue: "Marked as a no-show" },
  };
  return sentences[status][side];
}

/** Returns { label, title, message } for the booking's notice, or null without one. */
export function describeNotice({ notice, event, venue }) {
  switch (notice) {
    case "event_cancelled":
      return {
        label: "Night cancelled",
        title: `${event.title} is cancelled`,
        message: "Your booking stands unless you cancel it.",
      };
    case "event_moved":
      return {
        label: "Night moved",
        title: `${event.title} has moved`,
        message: `It now starts ${formatDayAndTime(event.startsAt)}. Your booking hasn’t changed.`,
      };
    case "venue_suspended":
      return {
        label: "Venue unavailable",
        title: `${venue.name} isn’t on Sahra right now`,
        message: "They can’t see this booking or your messages.",
      };
    default:
      return null;
  }
}
