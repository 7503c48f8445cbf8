import AsyncStorage from "@react-native-async-storage/async-storage";

import { mockApi } from "../../dev/testing/api";
import {
  buildDoorBooking,
  buildRedemptionResult,
  listPostedBodies,
  mockRedemptionSync,
  PAIRING,
  pairPhone,
} from "../../dev/testing/door";
import { isDoorSessionOpen, useDoorStore } from "./door";
import { useDoorQueueStore } from "./doorQueue";
import { holdArrival, submitScan, syncDeferredItems } from "./doorSync";

const ARRIVAL_URL = "/door/bookings/booking-1/arrival";

const getQueue = () => useDoorQueueStore.getState();
const readStoredQueue = () => AsyncStorage.getItem("sahra.doorQueue");

async function queueScans(scanCount = 1) {
  mockApi.onPost("/redemptions").networkError();
  for (let index = 0; index < scanCount; index += 1) await submitScan({ code: "K7M2QX" });
}

async function restartApp() {
  const storedQueue = await readStoredQueue();
  await useDoorQueueStore.setState({ items: [], results: [] });
  await AsyncStorage.setItem("sahra.doorQueue", storedQueue);
  await useDoorQueueStore.persist.rehydrate();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-15T23:10:00+04:00") });
  await pairPhone();
});

test("a scan is stored before it is sent, and removed on its result", async () => {
  let queueDuringRequest;
  mockApi.onPost("/redemptions").reply(async () => {
    queueDuringRequest = await readStoredQueue();
    return [200, buildRedemptionResult()];
  });

  await submitScan({ code: "K7M2QX" });

  expect(queueDuringRequest).toContain("K7M2QX");
  expect(await readStoredQueue()).not.toContain("K7M2QX");
});

test("a scan without an answer in 3 seconds is pending_sync", async () => {
  mockApi.onPost("/redemptions").timeout();

  const result = await submitScan({ code: "K7M2QX" });

  expect(mockApi.history.post[0].timeout).toBe(3000);
  expect(result.status).toBe("pending_sync");
});

test("a scan at 23:10 syncs after a restart at 23:40 with its id and time, once", async () => {
  await queueScans();
  jest.setSystemTime(new Date("2027-01-15T23:40:00+04:00"));
  await restartApp();
  mockRedemptionSync();

  await Promise.all([syncDeferredItems(), syncDeferredItems()]);
  await syncDeferredItems();

  const [attempt] = listPostedBodies("/redemptions");
  expect(listPostedBodies("/redemptions/sync")).toEqual([
    { items: [{ ...attempt, scannedAt: "2027-01-15T19:10:00.000Z" }] },
  ]);
  expect(getQueue()).toMatchObject({ items: [], results: [{ status: "confirmed" }] });
});

test("scans sync oldest first in batches of 20", async () => {
  await queueScans(21);
  mockRedemptionSync();

  await syncDeferredItems();

  const batches = listPostedBodies("/redemptions/sync").map(({ items }) => items);
  expect(batches.map((batch) => batch.length)).toEqual([20, 1]);
  expect(batches.flat()).toMatchObject(listPostedBodies("/redemptions"));
});

test("a scan leaves the queue only on its own final result", async () => {
  await queueScans(3);
  const [settledId, pendingId, omittedId] = getQueue().items.map(({ id }) => id);
  const items = [
    buildRedemptionResult({ id: settledId }),
    { id: pendingId, status: "pending_sync" },
  ];
  mockApi.onPost("/redemptions/sync").reply(200, { items });

  await syncDeferredItems();

  expect(getQueue().items.map(({ id }) => id)).toEqual([pendingId, omittedId]);
});

test.each([422, 503])("a sync that fails with %i keeps every scan", async (status) => {
  await queueScans(2);
  mockApi.onPost("/redemptions/sync").reply(status);

  await syncDeferredItems();

  expect(getQueue().items).toHaveLength(2);
});

test("a scan refused after a PIN change syncs with the next door token", async () => {
  mockApi.onPost("/redemptions").reply(401, { code: "door_session_ended" });
  await submitScan({ code: "K7M2QX" });
  expect(isDoorSessionOpen(useDoorStore.getState())).toBe(false);
  await pairPhone({ doorToken: "door_next" });
  mockRedemptionSync();

  await syncDeferredItems();

  expect(mockApi.history.post.at(-1).headers.Authorization).toBe("Bearer door_next");
  expect(getQueue().items).toEqual([]);
});

test("scans are not sent to another venue after pairing there", async () => {
  await queueScans();
  await pairPhone({ pairing: { ...PAIRING, venueId: "venue-2" } });

  await syncDeferredItems();

  expect(listPostedBodies("/redemptions/sync")).toEqual([]);
  expect(getQueue().items).toHaveLength(1);
});

test("an arrival held at a restart is sent with its own time", async () => {
  await holdArrival(buildDoorBooking());
  jest.setSystemTime(new Date("2027-01-16T02:00:00+04:00"));
  await restartApp();
  mockApi.onPost(ARRIVAL_URL).reply(200, buildDoorBooking({ status: "arrived" }));

  await syncDeferredItems(jest.fn());

  expect(listPostedBodies(ARRIVAL_URL)).toEqual([{ arrivedAt: "2027-01-15T19:10:00.000Z" }]);
});
