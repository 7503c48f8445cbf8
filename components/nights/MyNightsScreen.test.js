import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { advanceTime, emitFrame, mockApi, renderWithProviders, setOnline } from "../../dev/testing";
import { buildBooking } from "../../dev/testing/bookings";
import { buildClosedPlan, buildPlan } from "../../dev/testing/plans";
import MyNightsScreen from "./MyNightsScreen";

/** Serves each list from `pagesByList`, whose values are arrays of pages. A cursor is a page index. */
function mockLists(pagesByList) {
  mockApi
    .onGet("/me/savings")
    .reply(200, { monthSavedAmount: "385.00", totalSavedAmount: "2140.00" });
  mockApi.onGet(/^\/(bookings|plans)$/).reply(({ params }) => {
    const pages = pagesByList[params.period ?? params.status] ?? [[]];
    const index = Number(params.cursor ?? 0);
    const nextCursor = index + 1 < pages.length ? String(index + 1) : null;
    return pages[index] ? [200, { items: pages[index], nextCursor }] : [500];
  });
}

async function renderScreen(pagesByList) {
  mockLists(pagesByList);
  await renderWithProviders(<MyNightsScreen />, { isSignedIn: true });
  await advanceTime(100);
}

async function reachListEnd() {
  act(() => screen.UNSAFE_getByType(FlashList).props.onEndReached());
  await advanceTime(100);
}

function buildPastBooking(id, name) {
  const booking = buildBooking({ id, status: "arrived" });
  return { ...booking, venue: { ...booking.venue, name } };
}

test("signed out, it offers sign-in and Tonight and sends no request", async () => {
  await renderWithProviders(<MyNightsScreen />);

  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect(screen.getByRole("button", { name: "See what’s on tonight" })).toBeVisible();
  expect(mockApi.history.get).toEqual([]);
});

test("with no bookings and no plans it links to Tonight", async () => {
  await renderScreen({});

  expect(screen.getByRole("button", { name: "See what’s on tonight" })).toBeVisible();
});

test("shows savings, unread marks and plans", async () => {
  await renderScreen({ upcoming: [[buildBooking({ unreadCount: 2 })]], open: [[buildPlan()]] });

  expect(screen.getByText("AED 385")).toBeOnTheScreen();
  expect(screen.getByText("2 new messages")).toBeOnTheScreen();
  expect(screen.getByText("2 options · 3 votes")).toBeOnTheScreen();
});

test("the end of the list loads older bookings", async () => {
  await renderScreen({
    past: [[buildPastBooking("1", "Pearl Static")], [buildPastBooking("2", "Ninth Dune")]],
  });

  await reachListEnd();

  expect(screen.getByText("Ninth Dune")).toBeOnTheScreen();
});

test("a failed page keeps the rows and offers a retry", async () => {
  await renderScreen({ past: [[buildPastBooking("1", "Pearl Static")], null] });

  await reachListEnd();

  expect(screen.getByText("Pearl Static")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("ended plans are shown on request", async () => {
  await renderScreen({ closed: [[buildClosedPlan({ winnerEventId: null })]] });

  fireEvent.press(screen.getByRole("button", { name: "Show ended plans" }));

  expect(await screen.findByText("Maya's birthday")).toBeOnTheScreen();
});

test("a plan that closes on another device shows its winner", async () => {
  await renderScreen({ open: [[buildPlan()]] });
  mockLists({ closed: [[buildClosedPlan()]] });

  await emitFrame({ type: "plan.changed", planId: "plan-1" });

  expect(await screen.findByText("Winner: Rosé Hour")).toBeOnTheScreen();
});

test("pulling refreshes the lists", async () => {
  await renderScreen({});
  mockLists({ open: [[buildPlan()]] });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("Maya's birthday")).toBeOnTheScreen();
});

test("offline, the rows stay under the time of the last update", async () => {
  await renderScreen({ open: [[buildPlan()]] });

  await setOnline(false);

  expect(screen.getByText("Last updated 21:40")).toBeOnTheScreen();
  expect(screen.getByText("Maya's birthday")).toBeOnTheScreen();
});
