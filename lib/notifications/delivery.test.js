import { createNotificationsFake } from "../../dev/fakes/notifications";
import { mockApi } from "../../dev/testing/api";
import { buildNotification } from "../../dev/testing/notifications";
import { useAccountStore } from "../session/account";
import { deliverNotifications, deliverPendingNotifications, useOpenChatStore } from "./delivery";

function listAcknowledgedIds() {
  return mockApi.history.post.flatMap((request) => JSON.parse(request.data).ids);
}

beforeEach(() => {
  useAccountStore.setState({ token: "account-token" });
  mockApi.onPost("/notifications/ack").reply(204);
});

test.each([
  ["booking", "booking_alert.wav"],
  ["default", null],
])("a notification on the %s channel has the sound file %s", async (channel, expectedSoundFile) => {
  const adapter = createNotificationsFake();

  await deliverNotifications([buildNotification({ channel })], { adapter });

  expect(adapter.present.mock.calls[0][0].channel.soundFile).toBe(expectedSoundFile);
});

test("acknowledges a notification after showing it", async () => {
  await deliverNotifications([buildNotification()], { adapter: createNotificationsFake() });

  expect(listAcknowledgedIds()).toEqual(["notification-1"]);
});

test("does not acknowledge a notification that the system failed to show", async () => {
  const adapter = createNotificationsFake();
  adapter.present.mockRejectedValue(new Error("present failed"));

  await expect(deliverNotifications([buildNotification()], { adapter })).rejects.toThrow();

  expect(listAcknowledgedIds()).toEqual([]);
});

test("shows a notification once when it is delivered twice concurrently", async () => {
  const adapter = createNotificationsFake();
  const deliver = () => deliverNotifications([buildNotification()], { adapter });

  await Promise.all([deliver(), deliver()]);

  expect(adapter.present).toHaveBeenCalledTimes(1);
});

test("shows a notification once when its acknowledgement was lost", async () => {
  const adapter = createNotificationsFake();
  mockApi.onPost("/notifications/ack").networkError();
  await expect(deliverNotifications([buildNotification()], { adapter })).rejects.toThrow();
  mockApi.onPost("/notifications/ack").reply(204);

  await deliverNotifications([buildNotification()], { adapter });

  expect(adapter.present).toHaveBeenCalledTimes(1);
});

test("acknowledges a message in the open chat without showing it", async () => {
  const adapter = createNotificationsFake();
  useOpenChatStore.setState({ bookingId: "booking-1" });

  await deliverNotifications([buildNotification({ kind: "booking_message" })], { adapter });

  expect(adapter.present).not.toHaveBeenCalled();
  expect(listAcknowledgedIds()).toEqual(["notification-1"]);
});

test.each([
  ["a status change of the open booking", { kind: "booking_status" }],
  ["a message in another chat", { kind: "booking_message", bookingId: "booking-2" }],
])("shows %s while a chat is open", async (_, overrides) => {
  const adapter = createNotificationsFake();
  useOpenChatStore.setState({ bookingId: "booking-1" });

  await deliverNotifications([buildNotification(overrides)], { adapter });

  expect(adapter.present).toHaveBeenCalledTimes(1);
});

test("without permission in the background, leaves the notification for the email", async () => {
  const adapter = createNotificationsFake({ status: "denied" });

  await deliverNotifications([buildNotification()], { adapter });

  expect(listAcknowledgedIds()).toEqual([]);
});

test("shows nothing that arrives after sign-out", async () => {
  const adapter = createNotificationsFake();
  useAccountStore.setState({ token: null });

  await deliverNotifications([buildNotification()], { adapter });

  expect(adapter.present).not.toHaveBeenCalled();
});

test("delivers every page of pending notifications", async () => {
  const firstPage = { items: [buildNotification({ id: "first" })], nextCursor: "cursor" };
  const lastPage = { items: [buildNotification({ id: "last" })], nextCursor: null };
  mockApi.onGet("/notifications").replyOnce(200, firstPage);
  mockApi.onGet("/notifications").replyOnce(200, lastPage);

  await deliverPendingNotifications({ adapter: createNotificationsFake() });

  expect(listAcknowledgedIds()).toEqual(["first", "last"]);
});
