import { act, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import { buildManagedVenue, mockManagedVenues, pressControl } from "../../dev/testing/venues";
import { queryClient } from "../../lib/hooks/queryClient";
import { useAccountStore } from "../../lib/session/account";
import { restoreVenueMode, useVenueModeStore } from "../../lib/session/venueMode";
import VenueGate from "./VenueGate";
import VenueSwitcher from "./VenueSwitcher";

const HERON = buildManagedVenue();
const YARD = buildManagedVenue({ id: "yard", name: "Amber Yard" });

function renderGate(options = { isSignedIn: true }) {
  return renderWithProviders(
    <VenueGate>
      <VenueSwitcher subtitle="Venue tabs" />
    </VenueGate>,
    options,
  );
}

test("asks a signed-out visitor to sign in", async () => {
  await renderGate({ isSignedIn: false });

  expect(screen.getByText("Sign in to run your venue")).toBeVisible();
});

test("replaces the tabs with the second factor when it is due", async () => {
  mockManagedVenues([HERON]);
  mockApi.onPost("/auth/mfa/challenge").reply(202, { sentTo: "m***", resendAfterSeconds: 30 });
  await renderGate();

  act(() => useAccountStore.setState({ mfaRequired: true }));
  await advanceTime();

  expect(screen.getByText("Confirm it’s you")).toBeVisible();
  expect(screen.queryByText("Venue tabs")).toBeNull();
});

test("tells an account without a venue how venues join", async () => {
  mockManagedVenues([]);
  await renderGate();

  expect(await screen.findByText("No venue on this account")).toBeVisible();
});

test("offers a retry when the venues do not load", async () => {
  mockApi.onGet("/me/venues").networkError();
  await renderGate();
  mockManagedVenues([HERON]);

  await pressControl("Retry");

  expect(screen.getByText("Venue tabs")).toBeVisible();
});

test.each([
  ["pending", "Pending approval"],
  ["suspended", "Venue suspended"],
])("shows a %s venue as %s", async (status, expectedTitle) => {
  mockManagedVenues([{ ...HERON, status }]);
  await renderGate();

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(screen.queryByText("Venue tabs")).toBeNull();
});

test("opens the tabs once a check finds the venue approved", async () => {
  mockManagedVenues([{ ...HERON, status: "pending" }]);
  await renderGate();
  mockManagedVenues([HERON]);

  await pressControl("Check again");

  expect(screen.getByText("Venue tabs")).toBeVisible();
});

test("starts on an active venue when another is pending", async () => {
  mockManagedVenues([{ ...YARD, status: "pending" }, HERON]);
  await renderGate();

  expect(await screen.findByText("Copper Heron")).toBeVisible();
});

test("stays on the venue in use when another is linked", async () => {
  mockManagedVenues([HERON]);
  await renderGate();
  await screen.findByText("Copper Heron");
  mockManagedVenues([YARD, HERON]);

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByRole("button", { name: "Copper Heron, switch venue" })).toBeVisible();
});

test("switches to the venue with waiting requests and stores the selection", async () => {
  mockManagedVenues([HERON, YARD], [{ venueId: "yard", requestCount: 2 }]);
  await renderGate();

  await pressControl("Copper Heron, switch venue, 2 requests elsewhere");
  await pressControl(/^Amber Yard.*2 requests waiting$/, "radio");
  await act(restoreVenueMode);

  expect(screen.getByRole("button", { name: "Amber Yard, switch venue" })).toBeVisible();
  expect(useVenueModeStore.getState().venueId).toBe("yard");
});
