import { useAccountStore } from "../session/account";
import { useAgeStore } from "../session/age";
import { useDoorStore } from "../session/door";
import { restoreSession } from "../session/restore";
import { deliverPendingNotifications } from "./delivery";

/** The body of the background task: delivers pending notifications. */
export async function synchronizeInBackground({ notifications, secureStore }) {
  await restoreSession(secureStore);
  const { token, mfaRequired } = useAccountStore.getState();
  const isAgeConfirmed = useAgeStore.getState().ageConfirmedAt !== null;
  if (!isAgeConfirmed || !token || mfaRequired || useDoorStore.getState().doorToken) return;

  await deliverPendingNotifications({ adapter: notifications });
}
