import {
  useBookingReminders,
  useNotificationDelivery,
  useNotificationRegistration,
} from "../../lib/hooks/notificationDelivery";
import { showSnackbar } from "../ui/snackbar";

/** Delivers notifications and reminders. Mounted only while signed in and outside door mode. */
export default function AccountNotifications({ onOpenUrl }) {
  useNotificationRegistration();
  useBookingReminders();
  useNotificationDelivery(({ title, url }) =>
    showSnackbar(title, { tone: "neutral", actionLabel: "View", onAction: () => onOpenUrl(url) }),
  );
  return null;
}
