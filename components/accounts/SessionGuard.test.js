import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { redirectSystemPath } from "../../app/+native-intent";
import { advanceTime, mockApi, renderApp, setAppState, setOnline } from "../../dev/testing";
import {
  buildProfile,
  buildRefusal,
  enterCode,
  mockSignIn,
  pressButton,
  submitEmail,
} from "../../dev/testing/accounts";
import { fetchProfile } from "../../lib/api/profile";
import { httpClient } from "../../lib/api/client";
import { queryClient } from "../../lib/hooks/queryClient";
import { useAccountStore } from "../../lib/session/account";
import { useDoorStore } from "../../lib/session/door";

const CACHED_KEY = ["bookings", "cached"];

async function renderSignedInProfile() {
  mockApi.onGet("/me").reply(200, buildProfile());
  const result = await renderApp({ url: "/profile", isSignedIn: true });
  queryClient.setQueryData(CACHED_KEY, ["booking"]);
  return result;
}

async function revokeSessionWhileOffline() {
  await setOnline(false);
  mockApi.onGet("/me").reply(401, buildRefusal("not_signed_in"));
  await setOnline(true);
}

async function signInAs(profile) {
  mockSignIn(profile);
  mockApi.onGet("/me").reply(200, profile);
  await submitEmail(profile.email);
  await enterCode();
}

async function enterDoorMode() {
  act(() => useDoorStore.setState({ doorToken: "door_token" }));
  await advanceTime();
}

test("a session that expired in the background opens sign-in in the foreground", async () => {
  // Without a booking list no reminders are synchronized, so only the profile query requests /me.
  mockApi.onGet("/bookings").networkError();
  await renderSignedInProfile();
  await setAppState("background");
  mockApi.onGet("/me").reply(401, buildRefusal("not_signed_in"));

  await setAppState("active");

  expect(screen).toHavePathname("/sign-in");
});

test("a revoked session leads to sign-in and back", async () => {
  await renderSignedInProfile();
  await revokeSessionWhileOffline();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("nadia@example.com");

  await signInAs(buildProfile());

  expect(screen).toHavePathname("/profile");
  expect(queryClient.getQueryData(CACHED_KEY)).toEqual(["booking"]);
});

test("another account that signs in then sees none of the previous one's data", async () => {
  await renderSignedInProfile();
  await revokeSessionWhileOffline();

  await signInAs(buildProfile({ id: "2", email: "omar@example.com", displayName: "Omar" }));

  expect(screen.getByText("omar@example.com")).toBeVisible();
  expect(queryClient.getQueryData(CACHED_KEY)).toBeUndefined();
});

test("closing sign-in after a revoked session signs out", async () => {
  const { adapters } = await renderSignedInProfile();
  await revokeSessionWhileOffline();

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeVisible();
  expect(adapters.secureStore.items.has("sahra.account.v1")).toBe(false);
});

test("a 401 for another token does not end the session", async () => {
  await renderSignedInProfile();
  mockApi.onGet("/me").reply(401, buildRefusal("not_signed_in"));

  const request = httpClient.get("/me", { headers: { Authorization: "Bearer old" } });

  await expect(request).rejects.toThrow("401");
  expect(useAccountStore.getState().isExpired).toBe(false);
});

test("mfa_required in mid-session opens the second factor", async () => {
  await renderSignedInProfile();
  mockApi.onGet("/me").reply(200, buildProfile({ role: "manager", mfaRequired: true }));
  mockApi.onPatch("/me").reply(403, buildRefusal("mfa_required"));

  await act(() => expect(httpClient.patch("/me", {})).rejects.toThrow("403"));
  await advanceTime();

  expect(screen).toHavePathname("/sign-in");
  expect(screen.getByLabelText("6-digit code")).toBeVisible();
});

test("in door mode a revoked session signs out without leaving the door", async () => {
  await renderSignedInProfile();
  await enterDoorMode();
  mockApi.onGet("/me").reply(401, buildRefusal("not_signed_in"));

  await act(() => expect(fetchProfile()).rejects.toThrow("401"));
  await advanceTime();

  expect(useAccountStore.getState().token).toBeNull();
  expect(screen).toHavePathname("/door");
});

test("in door mode every other top-level route is removed", async () => {
  await renderSignedInProfile();

  await enterDoorMode();

  expect(screen.getRouterState().routes[0].state.routeNames).toEqual(["door"]);
  expect(router.canGoBack()).toBe(false);
});

test.each([
  [null, "/plan/abc"],
  ["door_token", null],
])("with doorToken %s a link resolves to %s", (doorToken, expectedPath) => {
  useDoorStore.setState({ doorToken });

  expect(redirectSystemPath({ path: "/plan/abc", initial: false })).toBe(expectedPath);
});
