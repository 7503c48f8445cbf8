import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { registerDevice } from "../api/notifications";

const INSTALLATION_ID_KEY = "sahra.installationId";

async function getInstallationId() {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;

  const installationId = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** Registers this installation with the server. Its random id is the push token. */
export async function registerInstallation(adapter) {
  const pushToken = await getInstallationId();
  await registerDevice({ pushToken, platform: adapter.platform });
}
