import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";

import AppProviders from "../../components/root/AppProviders";
import SnackbarHost from "../../components/ui/SnackbarHost";
import { subscribeToFocus } from "../../lib/hooks/appState";
import { useRealtimeConnection } from "../../lib/hooks/realtime";
import { queryClient } from "../../lib/hooks/queryClient";
import { saveAccount } from "../../lib/session/account";
import { confirmAge } from "../../lib/session/age";
import { WebSocketFake } from "../fakes/WebSocketFake";
import { createAdapterFakes } from "./adapters";
import { mockApi } from "./api";

/** Friday 15 January 2027, 21:40 in Dubai. */
export const TEST_NOW = "2027-01-15T21:40:00+04:00";
export const TEST_TOKEN = "account-token";
export const TEST_PROFILE = {
  id: "profile-1",
  email: "nadia@example.com",
  displayName: "Nadia Halabi",
  birthDate: "1994-03-14",
  role: "guest",
  notifyBookingUpdates: true,
  notifyMessages: true,
  mfaRequired: false,
};

const appStateListeners = new Set();

beforeEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  // focusManager subscribed at import, before the mock above recorded listeners.
  focusManager.setEventListener(subscribeToFocus);
  focusManager.setFocused(true);
});

/** Runs due timers and pending promise callbacks, after advancing the clock by elapsedMs. */
export function advanceTime(elapsedMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

async function renderRoutes(routes, options) {
  const { url = "/", now = TEST_NOW, isAgeConfirmed = true, isSignedIn = false } = options;
  const adapters = createAdapterFakes(options.adapters);

  jest.useFakeTimers({ now: new Date(now) });
  if (isAgeConfirmed) await confirmAge();
  if (isSignedIn)
    await saveAccount(adapters.secureStore, { token: TEST_TOKEN, mfaRequired: false });

  const result = renderRouter(routes, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await advanceTime();
  return Object.assign(result, { adapters });
}

// A signed-in app sends these on every screen. A handler that the test added earlier wins.
function mockAccountServiceRequests() {
  const emptyPage = { items: [], nextCursor: null };
  mockApi.onGet(/^\/(notifications|bookings)$/).reply(200, emptyPage);
  mockApi.onGet(/^\/me$/).reply(200, TEST_PROFILE);
  mockApi.onPost(/^\/(devices|notifications\/ack)$/).reply(204);
}

/**
 * Renders the whole app under fake timers.
 * @param {{ url?, now?, isAgeConfirmed?, isSignedIn?, adapters? }} options
 */
export function renderApp(options = {}) {
  mockAccountServiceRequests();
  return renderRoutes("./app", options);
}

/** Renders element as the only screen; every other route is blank. Options as for renderApp. */
export function renderWithProviders(element, options = {}) {
  function TestScreen() {
    useRealtimeConnection();
    return (
      <>
        {element}
        <SnackbarHost />
      </>
    );
  }
  return renderRoutes({ index: TestScreen, "[...path]": () => null }, options);
}

/** Delivers frame on the app's WebSocket. */
export async function emitFrame(frame) {
  act(() => WebSocketFake.instances.at(-1).receive(frame));
  await advanceTime();
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

/** @param {"active" | "inactive" | "background"} state */
export async function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}
