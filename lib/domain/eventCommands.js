import { hasEnded } from "./slots";
import { formatCount } from "./text";

/** @typedef {"publish" | "cancel" | "delete"} EventCommand */

/** Returns the commands that the server accepts for the managed event. */
export function listEventCommands(event, now) {
  const isAhead = !hasEnded(event, now);
  return [
    event.status === "draft" && isAhead && "publish",
    event.status === "published" && isAhead && "cancel",
    event.isRemovable && "delete",
  ].filter(Boolean);
}

/** Returns the command behind the editor's bin, or undefined when the event must be kept. */
export function findRemovalCommand(event, now) {
  const commands = listEventCommands(event, now);
  return ["delete", "cancel"].find((command) => commands.includes(command));
}

/** Returns the consequence of command, as text for the user. */
export function describeEventCommand(command, event, scope) {
  if (command === "publish") return "Guests will see it straight away and can book a table.";
  if (command === "delete") {
    return scope === "following"
      ? "You can’t undo this. Any night with bookings or plans is cancelled instead, and we’ll tell its guests."
      : "Its offers go with it. You can’t undo this.";
  }
  const hasKnownCount = scope === "single" && event.bookingCount > 0;
  const audience = hasKnownCount
    ? `It has ${formatCount(event.bookingCount, "booking")}, and we’ll tell those guests.`
    : "We’ll tell any guests who have booked.";
  return `It leaves the listings and shows as cancelled. ${audience} You can’t undo this.`;
}

/** "Event deleted" or "2 nights deleted, 1 night cancelled" */
export function describeDeletion({ deletedCount, cancelledCount }) {
  if (deletedCount === 1 && cancelledCount === 0) return "Event deleted";
  const deleted = `${formatCount(deletedCount, "night")} deleted`;
  const cancelled = `${formatCount(cancelledCount, "night")} cancelled`;
  if (cancelledCount === 0) return deleted;
  return deletedCount === 0 ? cancelled : `${deleted}, ${cancelled}`;
}
