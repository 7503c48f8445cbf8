/**
 * `scheduled` holds the pending reminders by id, and `tap(url)` imitates a notification tap.
 * launchUrl is the url of a notification whose tap launched the app.
 */
export function createNotificationsFake({
  status = "granted",
  requestResult = "granted",
  launchUrl = null,
} = {}) {
  const tapListeners = new Set();
  const scheduled = new Map();
  const state = { status, launchUrl };
  const getPermission = async () => ({
    status: state.status,
    canAskAgain: state.status === "undetermined",
  });

  return {
    scheduled,
    tap: (url) => tapListeners.forEach((listener) => listener(url)),
    setStatus: (nextStatus) => Object.assign(state, { status: nextStatus }),

    platform: "ios",
    getPermission,
    requestPermission: jest.fn(() => {
      state.status = requestResult;
      return getPermission();
    }),
    openSettings: jest.fn(async () => {}),
    present: jest.fn(async () => {}),
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async (id) => void scheduled.delete(id),
    dismissAll: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      if (state.launchUrl) listener(state.launchUrl);
      state.launchUrl = null;
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    defineBackgroundTask: jest.fn(),
    registerBackgroundTask: jest.fn(async () => {}),
    unregisterBackgroundTask: jest.fn(async () => {}),
  };
}
