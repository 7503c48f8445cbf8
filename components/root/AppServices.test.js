import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { createNotificationsFake } from "../../dev/fakes/notifications";
import { WebSocketFake } from "../../dev/fakes/WebSocketFake";
import { advanceTime, emitFrame, mockApi, renderApp } from "../../dev/testing";
import { buildNotification } from "../../dev/testing/notifications";
import { useDoorStore } from "../../lib/session/door";

const BOOKING_URL = "/booking/booking-1";

function mockPendingNotifications(items) {
  mockApi.onGet("/notifications").reply(200, { items, nextCursor: null });
}

async function launchApp(notificationOptions, appOptions) {
  const notifications = createNotificationsFake(notificationOptions);
  await renderApp({ isSignedIn: true, adapters: { notifications }, ...appOptions });
  await advanceTime(100);
  return notifications;
}

test("presents a notification that arrives on the socket", async () => {
  const notifications = await launchApp();

  await emitFrame({ type: "notification", notification: buildNotification() });

  expect(notifications.present).toHaveBeenCalledTimes(1);
});

test("presents a notification missed while the socket was down", async () => {
  mockPendingNotifications([]);
  const notifications = await launchApp();
  act(() => WebSocketFake.instances.at(-1).close());
  mockPendingNotifications([buildNotification()]);

  await advanceTime(1000);

  expect(notifications.present).toHaveBeenCalledTimes(1);
});

test("without permission, shows the notification inside the app", async () => {
  await launchApp({ status: "denied" });

  await emitFrame({ type: "notification", notification: buildNotification() });

  expect(screen.getByText("Copper Heron confirmed your table")).toBeOnTheScreen();
});

test("inside the app, a plan's notification includes its result", async () => {
  await launchApp({ status: "denied" });
  const fields = { channel: "default", title: "Maya's birthday", body: "It's Rosé Hour." };

  await emitFrame({ type: "notification", notification: buildNotification(fields) });

  expect(screen.getByText(/Maya's birthday\sIt's Rosé Hour/)).toBeOnTheScreen();
});

test("registers the installation and the background task", async () => {
  const notifications = await launchApp();

  expect(notifications.registerBackgroundTask).toHaveBeenCalled();
  expect(mockApi.history.post.map((request) => request.url)).toContain("/devices");
});

test("a tap that launched the app opens its booking", async () => {
  await launchApp({ launchUrl: BOOKING_URL });

  expect(screen).toHavePathname(BOOKING_URL);
});

test("a tap for the booking on screen does not open it a second time", async () => {
  const notifications = await launchApp({ launchUrl: BOOKING_URL });

  act(() => notifications.tap(BOOKING_URL));
  act(() => router.back());

  expect(screen).toHavePathname("/");
});

test("a tap while signed out opens sign-in", async () => {
  await launchApp({ launchUrl: BOOKING_URL }, { isSignedIn: false });

  expect(screen).toHavePathname("/sign-in");
});

test("a tap does not leave door mode", async () => {
  useDoorStore.setState({ doorToken: "door-token", pairing: { venueName: "Copper Heron" } });
  const notifications = await launchApp();

  act(() => notifications.tap(BOOKING_URL));

  expect(screen).toHavePathname("/door");
});
