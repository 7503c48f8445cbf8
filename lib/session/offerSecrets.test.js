import AsyncStorage from "@react-native-async-storage/async-storage";

import { createSecureStoreFake } from "../../dev/fakes/secureStore";
import { buildPublicOffer, toJanuaryInstant } from "../../dev/testing/listings";
import {
  clearOfferSecrets,
  deleteEndedOfferSecrets,
  readOfferSecret,
  saveOfferSecret,
} from "./offerSecrets";

const OFFER = buildPublicOffer();
const OFFER_SECRET = { id: "secret-1", secret: "c2VjcmV0" };

let secureStore;

beforeEach(async () => {
  secureStore = createSecureStoreFake();
  await saveOfferSecret(secureStore, OFFER, OFFER_SECRET);
});

test("a saved secret is read back", async () => {
  expect(await readOfferSecret(secureStore, OFFER.id)).toEqual(OFFER_SECRET);
});

test("AsyncStorage never holds the secret", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(OFFER_SECRET.secret);
});

test("a secret that outlived a reinstall is not read", async () => {
  await AsyncStorage.clear();

  expect(await readOfferSecret(secureStore, OFFER.id)).toBeNull();
});

test("clearing removes every secret and its index entry", async () => {
  await saveOfferSecret(secureStore, buildPublicOffer({ id: "offer-2" }), OFFER_SECRET);

  await clearOfferSecrets(secureStore);

  expect(secureStore.items.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("only the secrets of ended offers are deleted", async () => {
  const laterOffer = buildPublicOffer({ id: "offer-2", validTo: toJanuaryInstant("20 01:00") });
  await saveOfferSecret(secureStore, laterOffer, OFFER_SECRET);

  await deleteEndedOfferSecrets(secureStore, Date.parse(OFFER.validTo));

  expect([...secureStore.items.keys()]).toEqual([expect.stringContaining(laterOffer.id)]);
});
