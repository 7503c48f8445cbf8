import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * Each secret has its own secure store entry. That store cannot list its keys, so AsyncStorage
 * holds an index entry under the same key, with the offer's validTo as the value. The iOS keychain
 * outlives a reinstall and the index does not, so a previous account's secret is never read.
 */
const KEY_PREFIX = "sahra.offerSecret.v1.";

async function listIndexKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

async function deleteSecrets(secureStore, keys) {
  await Promise.all(
    keys.flatMap((key) => [AsyncStorage.removeItem(key), secureStore.deleteItem(key)]),
  );
}

/** @returns {Promise<{ id: string, secret: string } | null>} */
export async function readOfferSecret(secureStore, offerId) {
  const key = KEY_PREFIX + offerId;
  if ((await AsyncStorage.getItem(key)) === null) return null;
  return JSON.parse(await secureStore.getItem(key));
}

export async function saveOfferSecret(secureStore, offer, offerSecret) {
  const key = KEY_PREFIX + offer.id;
  await Promise.all([
    AsyncStorage.setItem(key, offer.validTo),
    secureStore.setItem(key, JSON.stringify(offerSecret)),
  ]);
}

export async function deleteEndedOfferSecrets(secureStore, now) {
  const keys = await listIndexKeys();
  const validToInstants = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const endedKeys = keys.filter((_, index) => Date.parse(validToInstants[index]) <= now);
  await deleteSecrets(secureStore, endedKeys);
}

export async function clearOfferSecrets(secureStore) {
  await deleteSecrets(secureStore, await listIndexKeys());
}
