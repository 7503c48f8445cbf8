import { isSignedIn, useAccountStore } from "../session/account";
import { useDoorStore } from "../session/door";
import { restoreSession } from "../session/restore";
import { deliverPendingNotifications } from "./delivery";
import { synchronizeReminders } from "./reminders";

/** The body of the background task. It may run in a process that has mounted no component. */
export async function synchronizeInBackground({ notifications, secureStore }) {
  if (useAccountStore.getState().token === null) await restoreSession(secureStore);
  if (!isSignedIn(useAccountStore.getState()) || useDoorStore.getState().doorToken) return;

  await deliverPendingNotifications({ adapter: notifications });
  await synchronizeReminders(notifications);
}
