import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { advanceTime, mockApi, renderWithProviders, setOnline } from "../../dev/testing";
import { buildListing, buildPage, toJanuaryInstant } from "../../dev/testing/listings";
import { HOUR_MS, MINUTE_MS } from "../../lib/domain/dubaiTime";
import TonightScreen from "./TonightScreen";

const LIVE_LISTING = buildListing({
  offerTitle: "25% off food",
  offerValidTo: toJanuaryInstant("16 01:00"),
});
const LATER_LISTING = buildListing({
  id: "event-1",
  title: "Dune Frequency",
  kind: "dj",
  startsAt: toJanuaryInstant("15 22:00"),
  endsAt: toJanuaryInstant("16 03:00"),
});
const SATURDAY_LISTING = buildListing({
  id: "event-2",
  title: "Citrus Table",
  kind: "brunch",
  startsAt: toJanuaryInstant("16 13:00"),
  endsAt: toJanuaryInstant("16 17:00"),
});

const queryCard = (title) => screen.queryByRole("button", { name: new RegExp(`^${title},`) });

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(10);
}

function mockListings(tonightListings = [LATER_LISTING, LIVE_LISTING]) {
  mockApi.onGet("/events").reply(({ params }) => {
    const extraListings = params.slot === "weekend" ? [SATURDAY_LISTING] : [];
    return [200, buildPage([...tonightListings, ...extraListings])];
  });
}

async function renderTonight(options) {
  await renderWithProviders(<TonightScreen />, options);
  await advanceTime(10);
}

test("a running event has the Live and offer badges", async () => {
  mockListings();
  await renderTonight();

  const card = within(queryCard("Oud After Dark"));
  expect(card.getByText("Live since 21:00")).toBeVisible();
  expect(card.getByText("25% off food")).toBeVisible();
});

test("at 06:00 the new night's listings load at once", async () => {
  mockListings([]);
  await renderTonight({ now: toJanuaryInstant("16 05:59") });
  mockListings([SATURDAY_LISTING]);

  await advanceTime(MINUTE_MS);
  await advanceTime(10);

  expect(queryCard("Citrus Table")).toBeVisible();
});

test("a card opens Event detail", async () => {
  mockListings();
  await renderTonight();

  await press("button", /^Dune Frequency,/);

  expect(screen).toHavePathname("/event/event-1");
});

test("See all opens Live now, without the later events", async () => {
  mockListings();
  await renderTonight();

  await press("button", "See all 1");

  expect(screen.getByRole("tab", { name: "Live now" })).toBeSelected();
  expect(queryCard("Oud After Dark")).toBeVisible();
  expect(queryCard("Dune Frequency")).toBeNull();
});

test("a chip filters the list without a request", async () => {
  mockListings();
  await renderTonight();
  mockApi.resetHistory();

  await press("checkbox", "DJ");

  expect(queryCard("Oud After Dark")).toBeNull();
  expect(queryCard("Dune Frequency")).toBeVisible();
  expect(mockApi.history).toHaveLength(0);
});

test("the weekend is grouped by day", async () => {
  mockListings();
  await renderTonight();

  await press("tab", "Weekend");

  expect(screen.getByRole("heading", { name: "Friday" })).toBeVisible();
  expect(screen.getByRole("heading", { name: "Saturday" })).toBeVisible();
});

test("no brunch tonight leads to the weekend's brunches", async () => {
  mockListings();
  await renderTonight();
  await press("checkbox", "Brunch");
  expect(screen.getByText("Nothing listed for this slot yet.")).toBeVisible();

  await press("button", "See the weekend");

  expect(queryCard("Citrus Table")).toBeVisible();
});

test("the filters stay usable while loading", async () => {
  mockApi.onGet("/events").reply(() => new Promise(() => {}));
  await renderTonight();

  await press("checkbox", "DJ");

  expect(screen.getByRole("progressbar", { name: "Loading nights" })).toBeVisible();
  expect(screen.getByRole("checkbox", { name: "DJ" })).toBeChecked();
});

test("a failed first request can be retried", async () => {
  mockApi.onGet("/events").networkError();
  await renderTonight();
  expect(screen.getByText("No connection")).toBeVisible();

  mockListings();
  await press("button", "Retry");

  expect(queryCard("Oud After Dark")).toBeVisible();
});

test("pulling down refreshes the list", async () => {
  mockListings([LIVE_LISTING]);
  await renderTonight();

  mockListings();
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(10);

  expect(queryCard("Dune Frequency")).toBeVisible();
});

test("the calendar opens a later night", async () => {
  mockListings();
  await renderTonight();

  await press("button", "Pick a night");
  await press("radio", "Sunday 14 February");

  expect(screen).toHavePathname("/event/night/2027-02-14");
});

describe("offline", () => {
  async function renderThenDisconnect(options) {
    mockListings();
    await renderTonight(options);
    mockApi.onGet("/events").networkError();
    await setOnline(false);
  }

  test("the cached list shows when it was last updated", async () => {
    await renderThenDisconnect();

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText("Last updated 21:40")).toBeVisible();
    expect(queryCard("Oud After Dark")).toBeVisible();
  });

  test("an event becomes live when it starts", async () => {
    await renderThenDisconnect();

    await advanceTime(20 * MINUTE_MS);

    expect(within(queryCard("Dune Frequency")).getByText("Live")).toBeVisible();
  });

  test("an event drops out when it ends", async () => {
    await renderThenDisconnect({ now: toJanuaryInstant("16 00:59") });

    await advanceTime(MINUTE_MS);

    expect(queryCard("Oud After Dark")).toBeNull();
    expect(queryCard("Dune Frequency")).toBeVisible();
  });

  test("last night's cache does not claim that nothing is listed", async () => {
    await renderThenDisconnect();

    jest.setSystemTime(Date.now() + 20 * HOUR_MS);
    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText("No connection")).toBeVisible();
  });

  test("reconnecting refreshes the list", async () => {
    await renderThenDisconnect();

    mockListings([LATER_LISTING]);
    await setOnline(true);
    await advanceTime(10);

    expect(screen.queryByText(/Last updated/)).toBeNull();
    expect(queryCard("Oud After Dark")).toBeNull();
  });
});
