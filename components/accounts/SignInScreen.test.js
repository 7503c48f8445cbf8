import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "expo-router/testing-library";
import { BackHandler } from "react-native";

import { advanceTime, mockApi, renderWithProviders } from "../../dev/testing";
import {
  buildProfile,
  buildRefusal,
  enterCode,
  listRequestBodies,
  mockSignIn,
  pressButton,
  submitEmail,
  typeInto,
} from "../../dev/testing/accounts";
import { useAccountStore } from "../../lib/session/account";
import { confirmAge, useAgeStore } from "../../lib/session/age";
import { saveDestination } from "../../lib/session/destination";
import { DOOR_QUEUE_KEY, enqueueItem } from "../../lib/session/doorQueue";
import SignInScreen from "./SignInScreen";

async function renderEmailStep() {
  saveDestination("/booking/new?venueId=1", { label: "Book your table at Copper Heron" });
  return renderWithProviders(<SignInScreen />);
}

async function renderCodeStep() {
  const result = await renderEmailStep();
  await submitEmail();
  return result;
}

async function renderSignUpStep() {
  mockApi.onPost("/auth/verify").reply(422, buildRefusal("profile_required"));
  await renderCodeStep();
  await act(() => confirmAge("1994-03-14"));
  await enterCode();
  await typeInto("Name", "Layla");
}

beforeEach(() => mockSignIn());

test("a code signs in, stores the token and continues to the destination", async () => {
  const { adapters } = await renderCodeStep();

  await enterCode("409 218");

  expect(listRequestBodies("/auth/verify")).toEqual([
    { email: "nadia@example.com", code: "409218" },
  ]);
  expect(adapters.secureStore.items.get("sahra.account.v1")).toContain("new-token");
  expect(screen).toHavePathnameWithParams("/booking/new?venueId=1");
});

test("a malformed address is corrected without a request", async () => {
  await renderEmailStep();

  await submitEmail("nadia@example");

  expect(screen.getByText("Enter an email address like name@example.com.")).toBeVisible();
  expect(listRequestBodies("/auth/email")).toEqual([]);
});

test("an SMTP outage is shown, and Retry sends the typed address", async () => {
  const refusal = buildRefusal("email_unavailable", "We couldn't send the email.");
  mockApi.onPost("/auth/email").reply(503, refusal);
  await renderCodeStep();
  expect(screen.getByText(refusal.detail)).toBeVisible();

  mockSignIn();
  await pressButton("Retry");

  expect(screen.getByText("nadia@example.com")).toBeVisible();
});

test("a code sent seconds ago is used instead of a new one", async () => {
  const refusal = buildRefusal("code_recently_sent", "Wait.", { retryAfterSeconds: 12 });
  mockApi.onPost("/auth/email").reply(429, refusal);

  await renderCodeStep();

  expect(screen.getByText("Resend in 0:12")).toBeVisible();
});

test("resending is offered when the countdown ends", async () => {
  await renderCodeStep();
  await advanceTime(29_000);
  expect(screen.getByText("Resend in 0:01")).toBeVisible();

  await advanceTime(1000);
  await pressButton("Resend code");

  expect(listRequestBodies("/auth/email")).toHaveLength(2);
  expect(screen.getByText("Resend in 0:30")).toBeVisible();
});

test("Change email returns to the typed address", async () => {
  await renderCodeStep();

  await pressButton("Change email");

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("nadia@example.com");
});

test("Android's back button returns from the code to the address", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderCodeStep();

  const [, handleBackPress] = addListener.mock.calls.at(-1);
  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.getByLabelText("Email")).toBeVisible();
});

test("a wrong code shows the reason and clears the cells", async () => {
  mockApi.onPost("/auth/verify").reply(400, buildRefusal("wrong_code", "4 tries left."));
  await renderCodeStep();

  await enterCode();

  expect(screen.getByText("4 tries left.")).toBeVisible();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test.each(["code_expired", "code_used", "too_many_attempts"])(
  "%s offers a new code at once",
  async (refusalCode) => {
    mockApi.onPost("/auth/verify").reply(400, buildRefusal(refusalCode));
    await renderCodeStep();
    await enterCode();

    await pressButton("Send a new code");

    expect(screen.getByText(/We sent a new code/)).toBeVisible();
    expect(screen.queryByText(refusalCode)).toBeNull();
  },
);

test("a network failure keeps the code for Retry", async () => {
  mockApi.onPost("/auth/verify").networkError();
  await renderCodeStep();
  await enterCode();

  mockSignIn();
  await pressButton("Retry");

  expect(screen).toHavePathname("/booking/new");
});

test("sign-up sends the name with the birth date from the gate", async () => {
  await renderSignUpStep();

  mockSignIn();
  await pressButton("Create my account");

  expect(listRequestBodies("/auth/verify").at(-1)).toEqual({
    email: "nadia@example.com",
    code: "409218",
    displayName: "Layla",
    birthDate: "1994-03-14",
  });
  expect(screen).toHavePathname("/booking/new");
});

test("a code that expires during sign-up keeps the typed name", async () => {
  await renderSignUpStep();
  mockApi.onPost("/auth/verify").reply(400, buildRefusal("code_expired"));
  await pressButton("Create my account");

  mockApi.onPost("/auth/verify").reply(422, buildRefusal("profile_required"));
  await pressButton("Send a new code");
  await enterCode();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Layla");
});

test("the server's under_age refusal blocks the app and erases its storage", async () => {
  await renderSignUpStep();
  mockApi.onPost("/auth/verify").reply(403, buildRefusal("under_age"));

  await pressButton("Create my account");

  expect(useAgeStore.getState()).toEqual({
    ageConfirmedAt: null,
    birthDate: null,
    isBlocked: true,
  });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("the under_age refusal keeps the unsent scans of a door phone", async () => {
  await enqueueItem({ type: "scan", id: "scan-1" });
  await renderSignUpStep();
  mockApi.onPost("/auth/verify").reply(403, buildRefusal("under_age"));

  await pressButton("Create my account");

  expect(await AsyncStorage.getAllKeys()).toEqual([DOOR_QUEUE_KEY]);
});

test("a manager continues only after the second factor", async () => {
  const profile = buildProfile({ role: "manager", mfaRequired: true });
  mockSignIn(profile);
  mockApi.onGet("/me").reply(200, profile);
  const challenge = { sentTo: "o•••@example.com", resendAfterSeconds: 30 };
  mockApi.onPost("/auth/mfa/challenge").reply(202, challenge);
  mockApi.onPost("/auth/mfa").reply(200, { token: "verified-token" });
  await renderCodeStep();
  await enterCode();
  expect(screen.getByText(challenge.sentTo)).toBeVisible();

  mockApi.onGet("/me").reply(200, { ...profile, mfaRequired: false });
  await enterCode("551902");

  expect(listRequestBodies("/auth/mfa")).toEqual([{ code: "551902", purpose: "sign_in" }]);
  expect(useAccountStore.getState()).toMatchObject({ token: "verified-token", mfaRequired: false });
  expect(screen).toHavePathname("/booking/new");
});
