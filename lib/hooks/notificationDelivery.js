import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { isTransientError } from "../api/errors";
import { deliverNotifications, deliverPendingNotifications } from "../notifications/delivery";
import { registerInstallation } from "../notifications/registration";
import { synchronizeReminders } from "../notifications/reminders";
import { useProfileQuery } from "./account";
import { useAdapters } from "./adapters";
import { isAppActive, useIsAppActive } from "./appState";
import { useBookingListQuery } from "./bookings";
import { useRealtimeFrame } from "./realtime";

const MAX_RETRY_COUNT = 3;

/** Runs unattended work. A failure is retried, then logged; the next trigger runs it again. */
function useUnattendedMutation(taskName, mutationFn) {
  return useMutation({
    mutationFn,
    // Runs of one task are serial, so an older response cannot overwrite a newer one.
    scope: { id: taskName },
    retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
    onError: (error) => console.warn(`${taskName} failed: ${error.message}`),
  }).mutate;
}

/** Registers the installation with the server and the background task with the system. */
export function useNotificationRegistration() {
  const { notifications } = useAdapters();
  const isAppInForeground = useIsAppActive();
  const register = useUnattendedMutation("Device registration", async () => {
    await notifications.registerBackgroundTask();
    await registerInstallation(notifications);
  });

  useEffect(() => {
    if (isAppInForeground) register();
  }, [isAppInForeground, register]);
}

/** Presents the account's notifications; showInApp is used when permission is missing. */
export function useNotificationDelivery(showInApp) {
  const { notifications } = useAdapters();
  const isAppInForeground = useIsAppActive();
  const getPresenter = () => ({ adapter: notifications, showInApp: isAppActive() && showInApp });

  const deliverOne = useUnattendedMutation("Notification delivery", (notification) =>
    deliverNotifications([notification], getPresenter()),
  );
  const deliverPending = useUnattendedMutation("Pending notification delivery", () =>
    deliverPendingNotifications(getPresenter()),
  );

  useRealtimeFrame("notification", (frame) => deliverOne(frame.notification));
  useRealtimeFrame("ready", () => deliverPending());
  useRealtimeFrame("refetch", () => deliverPending());
  useEffect(() => {
    if (isAppInForeground) deliverPending();
  }, [isAppInForeground, deliverPending]);
}

/** Keeps one reminder scheduled for each confirmed booking. */
export function useBookingReminders() {
  const { notifications } = useAdapters();
  const isAppInForeground = useIsAppActive();
  const areRemindersEnabled = useProfileQuery().data?.notifyBookingUpdates;
  const confirmedBookingIds = useBookingListQuery("upcoming")
    .data?.filter((booking) => booking.status === "confirmed")
    .map((booking) => booking.id)
    .join();
  const synchronize = useUnattendedMutation("Reminder synchronization", () =>
    synchronizeReminders(notifications),
  );

  useEffect(() => {
    if (isAppInForeground && confirmedBookingIds !== undefined) synchronize();
  }, [isAppInForeground, areRemindersEnabled, confirmedBookingIds, synchronize]);
}
