import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, emitFrame, mockApi, renderWithProviders, setOnline } from "../../dev/testing";
import {
  buildDoorBooking,
  buildRedemptionResult,
  listPostedBodies,
  mockRedemptionSync,
  pairPhone,
  QR_TEXT,
} from "../../dev/testing/door";
import { useDoorQueueSync } from "../../lib/hooks/doorQueue";
import DoorScreen from "./DoorScreen";

const ARRIVAL_URL = "/door/bookings/booking-1/arrival";
const ARRIVED_BOOKING = buildDoorBooking({ status: "arrived", arrivedAt: "2027-01-15T17:40:00Z" });

function SyncedDoorScreen() {
  useDoorQueueSync();
  return <DoorScreen />;
}

function mockBookings(items) {
  mockApi.onGet("/door/bookings").reply(200, { items });
}

async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(10);
}

async function renderDoor(bookings = [buildDoorBooking()]) {
  mockBookings(bookings);
  await pairPhone();
  await renderWithProviders(<SyncedDoorScreen />);
  await advanceTime(10);
}

describe("arrivals", () => {
  async function renderArrivals(bookings) {
    await renderDoor(bookings);
    await press(/^Arrivals/, "tab");
  }

  test("an arrival is sent after 5 seconds with the time of the tap", async () => {
    mockApi.onPost(ARRIVAL_URL).reply(200, ARRIVED_BOOKING);
    await renderArrivals();

    await press("Mark arrived: Karim Odell");
    await advanceTime(4900);
    expect(listPostedBodies(ARRIVAL_URL)).toEqual([]);
    await advanceTime(200);

    expect(listPostedBodies(ARRIVAL_URL)[0].arrivedAt).toMatch(/^2027-01-15T17:40:00/);
    expect(screen.getByLabelText("Karim Odell arrived at 21:40")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Arrivals 1/1" })).toBeOnTheScreen();
  });

  test("an undone arrival is never sent", async () => {
    await renderArrivals();
    await press("Mark arrived: Karim Odell");

    await press("Undo arrival: Karim Odell");
    await advanceTime(6000);

    expect(listPostedBodies(ARRIVAL_URL)).toEqual([]);
    expect(screen.getByRole("button", { name: "Mark arrived: Karim Odell" })).toBeOnTheScreen();
  });

  test("a row ignores a tap just after it has replaced an arrived one", async () => {
    mockApi.onPost(ARRIVAL_URL).reply(200, ARRIVED_BOOKING);
    await renderArrivals([buildDoorBooking(), buildDoorBooking({ id: "2", guestName: "Hana" })]);
    await press("Mark arrived: Karim Odell");
    await advanceTime(5000);

    await press("Mark arrived: Hana");

    expect(screen.queryByRole("button", { name: "Undo arrival: Hana" })).toBeNull();
  });

  test("an offline arrival waits, then syncs on reconnecting", async () => {
    mockApi.onPost(ARRIVAL_URL).networkError();
    await renderArrivals();
    await setOnline(false);
    await press("Mark arrived: Karim Odell");
    await advanceTime(5000);
    expect(screen.getByText("1 waiting to sync")).toBeOnTheScreen();
    expect(screen.getByLabelText(/arrived at 21:40, not synced yet/)).toBeOnTheScreen();

    mockApi.onPost(ARRIVAL_URL).reply(200, ARRIVED_BOOKING);
    await setOnline(true);

    expect(screen.getByText("1 item synced")).toBeOnTheScreen();
  });

  test("a refused arrival is listed with the server's reason", async () => {
    const refusal = { code: "booking_status_conflict", detail: "This booking was cancelled." };
    mockApi.onPost(ARRIVAL_URL).reply(409, refusal);
    await renderArrivals();
    await press("Mark arrived: Karim Odell");
    await advanceTime(5000);

    await press("Review");

    expect(screen.getByText("Karim Odell · This booking was cancelled.")).toBeOnTheScreen();
  });

  test("search finds a later booking that the list hides", async () => {
    const bookings = ["Hana", "Karim", "Sofia", "Nadia", "Zoë"].map((guestName) =>
      buildDoorBooking({ id: guestName, guestName, startsAt: "2027-01-15T20:00:00Z" }),
    );
    await renderArrivals(bookings);
    expect(screen.getByRole("button", { name: "Show 1 later booking" })).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText("Search by name"), "zoe");

    expect(screen.getByText("Zoë")).toBeOnTheScreen();
    expect(screen.queryByText("Hana")).toBeNull();
  });

  test("a booking confirmed elsewhere appears live", async () => {
    await renderArrivals([]);
    expect(screen.getByText("No tables booked tonight")).toBeOnTheScreen();

    mockBookings([buildDoorBooking()]);
    await emitFrame({ type: "booking.status", bookingId: "booking-1", status: "confirmed" });

    expect(await screen.findByText("Karim Odell")).toBeOnTheScreen();
  });
});

describe("queued scans", () => {
  beforeEach(async () => {
    mockApi.onPost("/redemptions").networkError();
    mockApi.onPost("/redemptions/sync").networkError();
    await renderDoor();
    fireEvent(screen.getByTestId("viewfinder"), "scan", QR_TEXT);
    await advanceTime(10);
  });

  test("are retried, and the result replaces the pending one", async () => {
    expect(screen.getByText("1 waiting to sync")).toBeOnTheScreen();

    mockRedemptionSync();
    await advanceTime(10_000);

    expect(screen.getByLabelText("Valid – 25% off food")).toBeOnTheScreen();
  });

  test("show which were rejected until staff clear them", async () => {
    await press("Scan next");
    mockRedemptionSync({ status: "rejected", reason: "limit_reached" });
    await advanceTime(10_000);
    expect(screen.getByText("1 refused")).toBeOnTheScreen();

    await press("Review");
    expect(screen.getByText("Limit reached")).toBeOnTheScreen();
    expect(screen.getByText("K7M2QX · Nadia H. · 25% off food")).toBeOnTheScreen();
    await press("Clear results");

    expect(screen.queryByText("1 refused")).toBeNull();
  });
});

test("a tap on Arrivals during a code check does not discard the verdict", async () => {
  const response = [200, buildRedemptionResult()];
  mockApi
    .onPost("/redemptions")
    .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, response)));
  await renderDoor();
  fireEvent(screen.getByTestId("viewfinder"), "scan", QR_TEXT);
  await advanceTime(10);

  await press(/^Arrivals/, "tab");
  await advanceTime(1100);

  expect(screen.getByLabelText("Valid – 25% off food")).toBeOnTheScreen();
});
