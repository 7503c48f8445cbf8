import { showNotificationBanner } from "./notificationBanner";

const PERMISSION_KEY = "preview:notificationPermission";
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const tapListeners = new Set();
const timerIdsByNotificationId = new Map();

async function getPermission() {
  const status = localStorage.getItem(PERMISSION_KEY) ?? "undetermined";
  return { status, canAskAgain: status === "undetermined" };
}

function grantPermission() {
  localStorage.setItem(PERMISSION_KEY, "granted");
  return getPermission();
}

async function present(notification) {
  showNotificationBanner(notification, () => {
    if (notification.url) tapListeners.forEach((listener) => listener(notification.url));
  });
}

async function cancelScheduled(id) {
  clearTimeout(timerIdsByNotificationId.get(id));
  timerIdsByNotificationId.delete(id);
}

/** Shows notifications as banners in the page. A browser tab has no background task. */
export const notificationsAdapter = {
  platform: "web",
  getPermission,
  requestPermission: grantPermission,
  async openSettings() {
    await grantPermission();
    window.location.reload();
  },
  present,
  async schedule({ date, ...notification }) {
    await cancelScheduled(notification.id);
    const delayMs = date - Date.now();
    if (delayMs > MAX_TIMEOUT_MS) return;
    timerIdsByNotificationId.set(notification.id, setTimeout(present, delayMs, notification));
  },
  listScheduledIds: async () => [...timerIdsByNotificationId.keys()],
  cancelScheduled,
  dismissAll: async () => document.getElementById("notification-banners")?.remove(),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  defineBackgroundTask() {},
  async registerBackgroundTask() {},
  async unregisterBackgroundTask() {},
};
