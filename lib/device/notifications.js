import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Linking, Platform } from "react-native";

const BACKGROUND_TASK_NAME = "sahra-notification-sync";
const BACKGROUND_INTERVAL_MINUTES = 15;

// Without a handler, a notification that arrives in the foreground is neither shown nor heard.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel({ id, name, description, soundFile, isUrgent }) {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    description,
    importance: Notifications.AndroidImportance[isUrgent ? "HIGH" : "DEFAULT"],
    enableVibrate: true,
    // An absent key selects the system sound; null would make the channel silent.
    ...(soundFile && { sound: soundFile }),
  });
}

// Android takes the sound from the trigger's channel, iOS from the content.
async function submitNotification({ id, title, body, url, channel }, trigger) {
  await createChannel(channel);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: channel.soundFile ?? "default" },
    trigger: { ...trigger, channelId: channel.id },
  });
}

function toPermission({ status, canAskAgain }) {
  return { status, canAskAgain };
}

export const notificationsAdapter = {
  platform: Platform.OS,

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  // Android 13 shows the permission prompt only once a channel exists.
  async requestPermission(channels) {
    await Promise.all(channels.map(createChannel));
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  present: (notification) => submitNotification(notification, {}),

  schedule: ({ date, ...notification }) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
    }),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls listener with the url of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      const url = response.notification.request.content.data?.url;
      if (url) listener(url);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Must be called while the bundle loads, because a background launch mounts no component. */
  defineBackgroundTask(runTask) {
    TaskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch (error) {
        console.warn(`Background task ${BACKGROUND_TASK_NAME} failed: ${error.message}`);
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },

  registerBackgroundTask: () =>
    BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
      minimumInterval: BACKGROUND_INTERVAL_MINUTES,
    }),

  unregisterBackgroundTask: () => BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
};
