import { fetchBookings } from "../api/bookings";
import { fetchProfile } from "../api/profile";
import { getNow, toDeviceTime } from "../api/serverClock";
import { formatTime, getTimeZoneLabel, HOUR_MS } from "../domain/dubaiTime";
import { useAccountStore } from "../session/account";
import { NOTIFICATION_CHANNELS } from "./channels";

const REMINDER_LEAD_MS = 2 * HOUR_MS;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

function getReminderTime(booking) {
  return Date.parse(booking.startsAt) - REMINDER_LEAD_MS;
}

// Android may deliver a reminder late, so the text states the absolute time.
function buildReminder(booking) {
  const time = [formatTime(booking.startsAt), getTimeZoneLabel(getNow())].filter(Boolean).join(" ");
  return {
    id: `reminder-${booking.id}`,
    title: `${booking.venue.name} at ${time}`,
    body: `Your table for ${booking.partySize} is confirmed. Plans changed? Let them know.`,
    url: `/booking/${booking.id}`,
    channel: NOTIFICATION_CHANNELS.booking,
    date: new Date(toDeviceTime(getReminderTime(booking))),
  };
}

/** Leaves exactly one scheduled reminder for each confirmed booking in bookings. */
export async function reconcileReminders(adapter, bookings) {
  const confirmedBookings = bookings.filter((booking) => booking.status === "confirmed");
  const confirmedIds = new Set(confirmedBookings.map((booking) => `reminder-${booking.id}`));

  for (const id of await adapter.listScheduledIds()) {
    if (!confirmedIds.has(id)) await adapter.cancelScheduled(id);
  }

  for (const booking of confirmedBookings) {
    if (getReminderTime(booking) > getNow()) await adapter.schedule(buildReminder(booking));
  }
}

/** Reconciles the reminders with the server's bookings; cached ones could undo a newer change. */
export async function synchronizeReminders(adapter) {
  const { token } = useAccountStore.getState();
  const [profile, page] = await Promise.all([
    fetchProfile(),
    fetchBookings({ period: "upcoming", limit: MAX_REMINDER_COUNT }),
  ]);
  const hasSignedOut = useAccountStore.getState().token !== token;
  if (hasSignedOut) return;
  await reconcileReminders(adapter, profile.notifyBookingUpdates ? page.items : []);
}
