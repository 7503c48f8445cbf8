import { createAdapterFakes } from "../../dev/testing/adapters";
import { mockApi } from "../../dev/testing/api";
import { buildNotification } from "../../dev/testing/notifications";
import { saveAccount, useAccountStore } from "../session/account";
import { confirmAge } from "../session/age";
import { useDoorStore } from "../session/door";
import { synchronizeInBackground } from "./backgroundSync";

let adapters;

beforeEach(async () => {
  adapters = createAdapterFakes();
  await confirmAge();
  mockApi.onGet("/notifications").reply(200, { items: [buildNotification()], nextCursor: null });
  mockApi.onPost("/notifications/ack").reply(204);
  mockApi.onGet("/me").reply(200, { notifyBookingUpdates: true });
  mockApi.onGet("/bookings").reply(200, { items: [], nextCursor: null });
});

test("a new process reads the stored session and shows pending notifications", async () => {
  await saveAccount(adapters.secureStore, { token: "account-token", mfaRequired: false });
  useAccountStore.setState(useAccountStore.getInitialState());

  await synchronizeInBackground(adapters);

  expect(adapters.notifications.present).toHaveBeenCalledTimes(1);
});

test("sends no request when signed out", async () => {
  await synchronizeInBackground(adapters);

  expect(mockApi.history.get).toEqual([]);
});

test("sends no request in door mode", async () => {
  await saveAccount(adapters.secureStore, { token: "account-token", mfaRequired: false });
  useDoorStore.setState({ doorToken: "door-token" });

  await synchronizeInBackground(adapters);

  expect(mockApi.history.get).toEqual([]);
});
