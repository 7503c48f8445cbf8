import { createNotificationsFake } from "../../dev/fakes/notifications";
import { mockApi } from "../../dev/testing/api";
import { useClockStore } from "../api/serverClock";
import { useAccountStore } from "../session/account";
import { clearNotifications } from "./cleanup";
import { reconcileReminders, synchronizeReminders } from "./reminders";

const BOOKING = {
  id: "booking-1",
  status: "confirmed",
  startsAt: "2027-01-15T22:30:00+04:00",
  partySize: 4,
  venue: { name: "Copper Heron" },
};

let adapter;

function getReminder() {
  return adapter.scheduled.get("reminder-booking-1");
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-15T12:00:00+04:00") });
  adapter = createNotificationsFake();
  useAccountStore.setState({ token: "account-token" });
});

test("schedules a reminder 2 hours before a confirmed booking", async () => {
  await reconcileReminders(adapter, [BOOKING]);

  expect(getReminder().date).toEqual(new Date("2027-01-15T20:30:00+04:00"));
});

test("a reminder states the booking's absolute time", async () => {
  await reconcileReminders(adapter, [BOOKING]);

  expect(getReminder().title).toMatch("Copper Heron at 22:30");
});

test("schedules by the device's clock when it is 10 minutes fast", async () => {
  useClockStore.setState({ offsetMs: -600_000 });

  await reconcileReminders(adapter, [BOOKING]);

  expect(getReminder().date).toEqual(new Date("2027-01-15T20:40:00+04:00"));
});

test.each([
  ["a request", { status: "requested" }],
  ["a booking less than 2 hours away", { startsAt: "2027-01-15T13:30:00+04:00" }],
])("schedules no reminder for %s", async (_, overrides) => {
  await reconcileReminders(adapter, [{ ...BOOKING, ...overrides }]);

  expect(adapter.scheduled.size).toBe(0);
});

test("removes the reminder of a cancelled booking", async () => {
  await reconcileReminders(adapter, [BOOKING]);

  await reconcileReminders(adapter, [{ ...BOOKING, status: "cancelled" }]);

  expect(adapter.scheduled.size).toBe(0);
});

test("removes reminders when booking updates are turned off", async () => {
  await reconcileReminders(adapter, [BOOKING]);
  mockApi.onGet("/me").reply(200, { notifyBookingUpdates: false });
  mockApi.onGet("/bookings").reply(200, { items: [BOOKING], nextCursor: null });

  await synchronizeReminders(adapter);

  expect(adapter.scheduled.size).toBe(0);
});

test("keeps reminders when the server is unreachable", async () => {
  await reconcileReminders(adapter, [BOOKING]);
  mockApi.onGet().networkError();

  await expect(synchronizeReminders(adapter)).rejects.toThrow();

  expect(adapter.scheduled.size).toBe(1);
});

test("sign-out removes every reminder", async () => {
  await reconcileReminders(adapter, [BOOKING]);

  await clearNotifications(adapter);

  expect(adapter.scheduled.size).toBe(0);
});
