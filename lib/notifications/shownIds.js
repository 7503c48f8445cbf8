import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * The ids of recently shown notifications. They are stored before the acknowledgement is sent, so
 * that a lost acknowledgement does not show a notification twice.
 */

const SHOWN_IDS_KEY = "sahra.shownNotificationIds.v1";
const MAX_ID_COUNT = 500;

export async function readShownIds() {
  return JSON.parse(await AsyncStorage.getItem(SHOWN_IDS_KEY)) ?? [];
}

export async function addShownId(id) {
  const ids = [...(await readShownIds()), id].slice(-MAX_ID_COUNT);
  await AsyncStorage.setItem(SHOWN_IDS_KEY, JSON.stringify(ids));
}

export async function clearShownIds() {
  await AsyncStorage.removeItem(SHOWN_IDS_KEY);
}
