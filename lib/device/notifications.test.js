import fs from "node:fs";
import path from "node:path";

import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import { buildNotification } from "../../dev/testing/notifications";
import { NOTIFICATION_CHANNELS } from "../notifications/channels";
import { notificationsAdapter } from "./notifications";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted", canAskAgain: true })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.calls[0];
const bookingNotification = buildNotification({ channel: NOTIFICATION_CHANNELS.booking });

function getSubmittedRequest() {
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

/** Returns the sound as the system resolves it: from the channel on Android, else the content. */
function getEffectiveSound() {
  const { content, trigger } = getSubmittedRequest();
  if (Platform.OS === "ios") return content.sound;
  const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
  const { sound = "default" } = channels[trigger.channelId];
  return sound;
}

test("a booking notification plays the booking sound", async () => {
  await notificationsAdapter.present(bookingNotification);

  expect(getEffectiveSound()).toBe("booking_alert.wav");
});

test("the booking notification's sound is the file that the app config bundles", async () => {
  process.env.APP_VARIANT = "development";
  const [, { sounds }] = require("../../app.config").plugins.find(
    ([pluginName]) => pluginName === "expo-notifications",
  );

  await notificationsAdapter.present(bookingNotification);

  const soundPath = sounds.find((candidate) => path.basename(candidate) === getEffectiveSound());
  expect(fs.existsSync(path.join(__dirname, "../..", soundPath))).toBe(true);
});

test("any other notification plays the default sound", async () => {
  await notificationsAdapter.present(buildNotification({ channel: NOTIFICATION_CHANNELS.default }));

  expect(getEffectiveSound()).toBe("default");
});

test("a reminder is scheduled at its date on the booking channel", async () => {
  const date = new Date("2027-01-15T20:30:00+04:00");

  await notificationsAdapter.schedule({ ...bookingNotification, date });

  expect(getSubmittedRequest().trigger).toEqual({ type: "date", date, channelId: "booking_v1" });
});

test("a notification in the foreground shows a banner and plays its sound", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("the platform's channels exist before permission is requested", async () => {
  let channelCountAtRequest;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtRequest = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: "granted" };
  });

  await notificationsAdapter.requestPermission(Object.values(NOTIFICATION_CHANNELS));

  expect(channelCountAtRequest).toBe(Platform.select({ android: 2, ios: 0 }));
});

test("a tap that launched the app is reported and then cleared", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { url: "/booking/booking-1" } } } },
  });

  notificationsAdapter.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith("/booking/booking-1");
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("the defined background task is registered to run every 15 minutes", async () => {
  notificationsAdapter.defineBackgroundTask(jest.fn());
  const [taskName] = TaskManager.defineTask.mock.calls[0];

  await notificationsAdapter.registerBackgroundTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
