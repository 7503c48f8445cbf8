import { reconcileReminders } from "./reminders";
import { clearShownIds } from "./shownIds";

/** Removes the signed-out account's reminders and notifications from the device. */
export async function clearNotifications(adapter) {
  await reconcileReminders(adapter, []);
  await adapter.dismissAll();
  await adapter.unregisterBackgroundTask();
  await clearShownIds();
}
