import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import { pairPhone } from "../../dev/testing/door";
import { CurrentVenueContext } from "../../lib/hooks/venues";
import { useDoorStore } from "../../lib/session/door";
import DoorModeButton from "./DoorModeButton";
import PinFormScreen from "./PinFormScreen";
import PinSettingsScreen from "./PinSettingsScreen";
import ResetPinScreen from "./ResetPinScreen";

const VENUE = { id: "venue-1", name: "Copper Heron", pinUpdatedAt: "2027-01-03T17:00:00Z" };
const PIN_URL = "/venues/venue-1/door-pin";

async function renderInVenue(element) {
  await renderWithProviders(<CurrentVenueContext value={VENUE}>{element}</CurrentVenueContext>, {
    isSignedIn: true,
  });
  await advanceTime(10);
}

async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
}

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(10);
}

async function saveNewPin(pin) {
  await fill("New PIN", pin);
  await fill("Repeat PIN", pin);
  await press("Save PIN");
}

describe("changing the PIN", () => {
  const onSaved = jest.fn();

  beforeEach(async () => {
    await renderInVenue(<PinFormScreen onSaved={onSaved} onForgotPin={jest.fn()} />);
    await fill("Current PIN", "٤٨٢٩١٧");
  });

  test("a weak PIN gets its reason on the sixth digit", async () => {
    await fill("New PIN", "١٢٣٤٥٦");

    expect(screen.getByText(/too easy to guess. Avoid runs like 123456/)).toBeOnTheScreen();
  });

  test("both PINs are sent in ASCII digits", async () => {
    mockApi.onPut(PIN_URL).reply(200, { pinUpdatedAt: "2027-01-15T17:40:00Z" });

    await saveNewPin("730584");

    expect(JSON.parse(mockApi.history.put[0].data)).toEqual({
      pin: "730584",
      currentPin: "482917",
    });
    expect(onSaved).toHaveBeenCalled();
  });

  test("a lockout says how long to wait", async () => {
    mockApi.onPut(PIN_URL).reply(429, { code: "pin_locked", retryAfterSeconds: 200 });

    await saveNewPin("730584");

    expect(screen.getByText("The PIN was wrong 5 times. Try again in 4 min.")).toBeOnTheScreen();
  });

  test("a network failure offers a retry and keeps the input", async () => {
    mockApi.onPut(PIN_URL).networkError();

    await saveNewPin("730584");

    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.getByLabelText("New PIN")).toHaveDisplayValue("730584");
  });
});

test("an expired reset factor returns to the second factor", async () => {
  mockApi.onPost("/auth/mfa/challenge").reply(202, { sentTo: "m@…", resendAfterSeconds: 30 });
  mockApi.onPost("/auth/mfa").reply(200, { token: "account-token" });
  mockApi.onPut(PIN_URL).reply(403, { code: "fresh_mfa_required" });
  await renderInVenue(<ResetPinScreen />);
  await fill("6-digit code", "135246");

  await saveNewPin("730584");

  expect(screen.getByText("The PIN wasn’t changed")).toBeOnTheScreen();
  expect(screen.queryByLabelText("New PIN")).toBeNull();
});

test("unpairing this device removes it from the list and from the phone", async () => {
  const device = { id: "device-1", name: "Front door", pairedBy: "Rania", lastOpenedAt: null };
  mockApi.onGet("/venues/venue-1/door-devices").reply(200, { items: [device] });
  mockApi.onDelete("/venues/venue-1/door-devices/device-1").reply(204);
  await pairPhone({ doorToken: null });
  await renderInVenue(<PinSettingsScreen />);

  await press("Unpair Front door");
  await press("Unpair device");

  expect(screen.getByText("No devices yet")).toBeOnTheScreen();
  expect(useDoorStore.getState().pairing).toBeNull();
});

test.each([
  ["is ready", VENUE, "/door"],
  ["has no PIN", { ...VENUE, pinUpdatedAt: null }, "/venue/door-pin/setup"],
  ["is not the paired one", { ...VENUE, id: "venue-2" }, "/venue/door-pin/setup"],
])("Door mode for a venue that %s opens the next step", async (_, venue, expectedPath) => {
  await pairPhone({ doorToken: null });
  await renderInVenue(<DoorModeButton venue={venue} />);

  await press("Door mode");

  expect(screen).toHavePathname(expectedPath);
});
