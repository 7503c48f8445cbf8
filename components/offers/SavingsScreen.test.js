import { screen } from "expo-router/testing-library";

import { advanceTime, emitFrame, mockApi, renderWithProviders } from "../../dev/testing";
import { buildPage, buildRedemption } from "../../dev/testing/listings";
import SavingsScreen from "./SavingsScreen";

function mockSavings(monthSavedAmount, redemptions) {
  mockApi.onGet("/me/savings").reply(200, { monthSavedAmount, totalSavedAmount: "2140.50" });
  mockApi.onGet("/me/redemptions").reply(200, buildPage(redemptions));
}

async function renderSavings(options = { isSignedIn: true }) {
  await renderWithProviders(<SavingsScreen />, options);
  await advanceTime(10);
}

test("shows both totals and the redemptions behind them", async () => {
  mockSavings("385.00", [buildRedemption()]);
  await renderSavings();

  expect(screen.getByLabelText("Saved this month, AED 385, AED 2,140.50 all time")).toBeVisible();
  expect(screen.getByRole("button", { name: /^25% off food, .*saved AED 50$/ })).toBeVisible();
});

test("redemptions are grouped by the Dubai calendar month", async () => {
  mockSavings("50.00", [
    buildRedemption({ id: "redemption-2", redeemedAt: "2026-12-31T20:00:00Z" }),
    buildRedemption({ redeemedAt: "2026-12-31T19:59:00Z" }),
  ]);
  await renderSavings();

  expect(screen.getByRole("heading", { name: "January 2027" })).toBeVisible();
  expect(screen.getByRole("heading", { name: "December 2026" })).toBeVisible();
});

test("the next page loads at the end of the list", async () => {
  const olderRedemption = buildRedemption({ id: "redemption-0", offerTitle: "2 for 1 mezze" });
  mockSavings("50.00", []);
  mockApi
    .onGet("/me/redemptions")
    .reply(({ params }) => [
      200,
      params.cursor ? buildPage([olderRedemption]) : buildPage([buildRedemption()], "cursor"),
    ]);

  await renderSavings();

  expect(await screen.findByText("2 for 1 mezze")).toBeVisible();
});

test("a new redemption updates the total", async () => {
  mockSavings("385.00", [buildRedemption()]);
  await renderSavings();

  mockSavings("435.00", [buildRedemption()]);
  await emitFrame({ type: "redemption", id: "redemption-2", offerId: "offer-1" });

  expect(await screen.findByText("AED 435")).toBeVisible();
});

test("without redemptions it leads to the offers", async () => {
  mockSavings("0.00", []);
  await renderSavings();

  expect(screen.getByRole("button", { name: "Find an offer" })).toBeVisible();
});

test("signed out, it asks to sign in and sends no request", async () => {
  await renderSavings({ isSignedIn: false });

  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect(mockApi.history).toHaveLength(0);
});
