import { act, fireEvent, screen } from "expo-router/testing-library";

import DashboardRoute from "../../app/venue/(tabs)/dashboard";
import { advanceTime, emitFrame, mockApi, renderWithProviders, setOnline } from "../../dev/testing";
import { addDays, MINUTE_MS } from "../../lib/domain/dubaiTime";
import { REFETCH_DELAY_MS } from "../../lib/hooks/frameRefetch";
import { CurrentVenueContext } from "../../lib/hooks/venues";

const VENUE = { id: "heron", name: "Copper Heron", status: "active" };
const RESULTS_PATH = "/venues/heron/results";
const TONIGHT = "2027-01-15";
const REFUSAL = { code: "rate_limited", detail: "Try again in a minute." };

const ZERO_FIGURES = {
  bookingCount: 0,
  guestCount: 0,
  arrivalCount: 0,
  noShowCount: 0,
  redemptionCount: 0,
  savedAmount: "0.00",
};
const ZERO_STATUS_COUNTS = {
  requested: 0,
  confirmed: 0,
  arrived: 0,
  noShow: 0,
  declined: 0,
  cancelled: 0,
};
const TONIGHT_FIGURES = {
  bookingCount: 24,
  guestCount: 34,
  arrivalCount: 9,
  noShowCount: 0,
  redemptionCount: 17,
  savedAmount: "955.00",
};
const STATUS_COUNTS = {
  ...ZERO_STATUS_COUNTS,
  requested: 3,
  confirmed: 11,
  arrived: 9,
  cancelled: 1,
};

function buildResults({ days = 7, tonight, ...overrides } = {}) {
  const nights = Array.from({ length: days }, (_, index) => ({
    ...ZERO_FIGURES,
    night: addDays(TONIGHT, index + 1 - days),
    bookingCount: index,
  }));
  return {
    tonight: { ...TONIGHT_FIGURES, night: TONIGHT, statusCounts: STATUS_COUNTS, ...tonight },
    totals: {
      bookingCount: 100 * days,
      guestCount: 412,
      arrivalCount: 98,
      noShowCount: 6,
      redemptionCount: 86,
      savedAmount: "4870.50",
    },
    nights,
    topNights: [{ title: "Oud After Dark", bookingCount: 61, guestCount: 208 }],
    topOffers: [{ title: "25% off food", redemptionCount: 52, savedAmount: "2600.00" }],
    ...overrides,
  };
}

function mockResults(overrides) {
  mockApi
    .onGet(RESULTS_PATH)
    .reply(({ params }) => [200, buildResults({ ...params, ...overrides })]);
}

async function renderDashboard(options) {
  mockApi.onGet("/me/venues").reply(200, { items: [VENUE] });
  mockApi
    .onGet("/me/booking-request-counts")
    .reply(200, { items: [{ venueId: VENUE.id, requestCount: 5 }] });
  await renderWithProviders(
    <CurrentVenueContext value={VENUE}>
      <DashboardRoute />
    </CurrentVenueContext>,
    { isSignedIn: true, ...options },
  );
  await advanceTime(1);
}

async function selectMonth() {
  fireEvent.press(screen.getByRole("tab", { name: "30 days" }));
  await advanceTime(1);
}

const countResultRequests = () =>
  mockApi.history.get.filter(({ url }) => url === RESULTS_PATH).length;

test("shows tonight's figures", async () => {
  mockResults();

  await renderDashboard();

  for (const label of [
    "24 bookings tonight",
    "Arrived, 9",
    "Confirmed, 11",
    "Requested, 3",
    "Cancelled, 1",
    "Arrivals, 9, 34 guests are in",
    "Redemptions, 17, AED 955 in savings",
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test("lists no-shows and declined bookings only when there are some", async () => {
  mockResults({ tonight: { statusCounts: { ...STATUS_COUNTS, noShow: 2 } } });

  await renderDashboard();

  expect(screen.getByLabelText("No-show, 2")).toBeVisible();
  expect(screen.queryByLabelText(/^Declined/)).toBeNull();
});

test("shows the period's totals and rankings", async () => {
  mockResults();

  await renderDashboard();

  for (const label of [
    "Bookings in total, 700",
    "Guests who came in total, 412",
    "Arrivals in total, 98",
    "No-shows in total, 6",
    "Redemptions in total, 86",
    "Savings given in total, AED 4,870.50",
    "Oud After Dark, 61 bookings, 208 guests came",
    "25% off food, 52 redemptions, AED 2,600 in savings",
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test("the waiting requests of every night lead to Bookings", async () => {
  mockResults();
  await renderDashboard();

  fireEvent.press(screen.getByRole("button", { name: "Answer 5 requests" }));

  expect(screen).toHavePathnameWithParams("/venue/bookings?view=requests");
});

test("30 days charts thirty nights", async () => {
  mockResults();
  await renderDashboard();

  await selectMonth();

  expect(screen.getAllByRole("img", { name: /redemptions$/ })).toHaveLength(30);
  expect(screen.getByLabelText("Bookings in total, 3,000")).toBeVisible();
});

test("holding the 30-day chart shows the night under the finger", async () => {
  mockResults();
  await renderDashboard();
  await selectMonth();
  const { onLayout } = screen.getByTestId("results-plot").props;
  act(() => onLayout({ nativeEvent: { layout: { width: 300 } } }));

  fireEvent(screen.getByTestId("results-plot"), "responderGrant", {
    nativeEvent: { locationX: 225 },
  });

  expect(screen.getByText("Friday 8 January", { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText("22 bookings")).toBeVisible();
});

test("a failure of the 30-day request keeps tonight's figures", async () => {
  mockApi
    .onGet(RESULTS_PATH)
    .reply(({ params }) => (params.days === 7 ? [200, buildResults()] : [429, REFUSAL]));
  await renderDashboard();

  await selectMonth();

  expect(screen.getByText(REFUSAL.detail)).toBeVisible();
  expect(screen.getByLabelText("24 bookings tonight")).toBeVisible();
});

test.each(["booking.status", "redemption"])("a %s frame updates the figures", async (type) => {
  mockResults();
  await renderDashboard();
  mockResults({ tonight: { arrivalCount: 10 } });

  await emitFrame({ type, venueId: VENUE.id });
  await advanceTime(REFETCH_DELAY_MS + 1);

  expect(screen.getByLabelText(/^Arrivals, 10,/)).toBeVisible();
});

test.each([
  ["this venue", VENUE.id, 1],
  ["another venue", "dune", 0],
])(
  "a burst of frames for %s (%s) sends %d requests",
  async (description, venueId, expectedCount) => {
    mockResults();
    await renderDashboard();
    mockApi.resetHistory();

    for (let index = 0; index < 20; index += 1) await emitFrame({ type: "redemption", venueId });
    await advanceTime(REFETCH_DELAY_MS + 1);

    expect(countResultRequests()).toBe(expectedCount);
  },
);

test("starts the next night at 06:00", async () => {
  mockResults();
  await renderDashboard({ now: "2027-01-16T05:59:30+04:00" });
  expect(screen.getByText("Friday 15 January")).toBeVisible();
  mockResults({ tonight: { bookingCount: 1 } });

  await advanceTime(MINUTE_MS);
  await advanceTime(1);

  expect(screen.getByText("Saturday 16 January")).toBeVisible();
  expect(screen.getByLabelText("1 booking tonight")).toBeVisible();
});

test("a new venue is led to its events", async () => {
  mockResults({
    tonight: { ...ZERO_FIGURES, statusCounts: ZERO_STATUS_COUNTS },
    totals: ZERO_FIGURES,
    topNights: [],
    topOffers: [],
  });
  await renderDashboard();
  expect(screen.getByText("No results yet")).toBeVisible();

  fireEvent.press(screen.getByRole("button", { name: "Go to your events" }));

  expect(screen).toHavePathname("/venue/events");
});

test("a refused request shows its reason and can be retried", async () => {
  mockApi.onGet(RESULTS_PATH).reply(429, REFUSAL);
  await renderDashboard();
  expect(screen.getByText(REFUSAL.detail)).toBeVisible();
  mockResults();

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime(1);

  expect(screen.getByLabelText("24 bookings tonight")).toBeVisible();
});

test("offline, keeps the figures under the time of the last update", async () => {
  mockResults();
  await renderDashboard();

  await setOnline(false);

  expect(screen.getByText("Last updated 21:40")).toBeVisible();
  expect(screen.getByLabelText("24 bookings tonight")).toBeVisible();
});
