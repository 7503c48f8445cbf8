import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

export async function registerDevice({ pushToken, platform }) {
  await httpClient.post("/devices", { pushToken, platform });
}

/** Returns the first page of unacknowledged notifications, oldest first. */
export async function fetchPendingNotifications() {
  const response = await httpClient.get("/notifications");
  return response.data;
}

/** @param {string[]} ids */
export async function acknowledgeNotifications(ids) {
  await httpClient.post("/notifications/ack", { ids });
}
