import { fireEvent, screen } from "expo-router/testing-library";

import { mockApi } from "./api";
import { advanceTime } from "./render";

export function buildProfile(overrides) {
  return {
    id: "7c1f0a52-3d0e-4b0c-9a51-0d6a2f6b1e01",
    email: "nadia@example.com",
    displayName: "Nadia Halabi",
    birthDate: "1994-03-14",
    role: "guest",
    notifyBookingUpdates: true,
    notifyMessages: true,
    createdAt: "2026-07-19T17:40:00Z",
    mfaRequired: false,
    ...overrides,
  };
}

export function buildRefusal(code, detail = code, extra = {}) {
  return { code, detail, fields: {}, ...extra };
}

/** Makes the code request and its verification succeed for profile. */
export function mockSignIn(profile = buildProfile()) {
  const session = { token: "new-token", profile, mfaRequired: profile.mfaRequired };
  mockApi.onPost("/auth/email").reply(202, { resendAfterSeconds: 30 });
  mockApi.onPost("/auth/verify").reply(200, session);
}

/** Returns the JSON bodies that were sent to url, oldest first. */
export function listRequestBodies(url, method = "post") {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await advanceTime();
}

export async function submitBirthDate(text) {
  await typeInto("Day", text);
  await pressButton("Continue");
}

export async function submitEmail(email = "nadia@example.com") {
  await typeInto("Email", email);
  await pressButton("Email me a code");
}

export function enterCode(code = "409218") {
  return typeInto("6-digit code", code);
}
