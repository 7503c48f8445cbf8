import { usePathname } from "expo-router";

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
  const pathname = usePathname();
  useNotificationDelivery(({ channel, title, body, url }) => {
    // A booking's title states the news. A plan's title is only its name.
    const message = channel === "booking" ? title : `${title}\n${body}`;
    const action = url !== pathname && { actionLabel: "View", onAction: () => onOpenUrl(url) };
    showSnackbar(message, { tone: "neutral", ...action });
  });
  return null;
}
