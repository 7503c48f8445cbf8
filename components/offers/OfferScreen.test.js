import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { useReducedMotion } from "react-native-reanimated";

import {
  advanceTime,
  emitFrame,
  mockApi,
  renderWithProviders,
  setAppState,
  setOnline,
  TEST_NOW,
} from "../../dev/testing";
import {
  buildEventDetail,
  buildPage,
  buildPublicOffer,
  buildPublicVenue,
  buildRedemption,
  toJanuaryInstant,
} from "../../dev/testing/listings";
import { computeOfferCode, getCodeWindow } from "../../lib/domain/offerCode";
import { clearAccount } from "../../lib/session/account";
import OfferScreen from "./OfferScreen";

const OFFER_SECRET = { id: "secret-1", secret: "AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=" };
const FIRST_WINDOW = getCodeWindow(Date.parse(TEST_NOW));
const NEW_REDEMPTION = buildRedemption({ redeemedAt: toJanuaryInstant("15 21:40:05") });

const computeCode = (windowOffset) =>
  computeOfferCode(OFFER_SECRET.secret, FIRST_WINDOW + windowOffset);

function mockRedemptions(redemptions) {
  mockApi.onGet("/offers/offer-1/redemptions").reply(200, buildPage(redemptions));
}

function mockOffer(overrides, headers) {
  const offer = { ...buildPublicOffer(overrides), venue: buildPublicVenue() };
  mockApi.onGet("/offers/offer-1").reply(200, offer, headers);
}

async function renderOffer(options) {
  const element = <OfferScreen offerId="offer-1" eventId="event-5" />;
  const result = await renderWithProviders(element, { isSignedIn: true, ...options });
  await settle();
  return result;
}

// The offer, the secret and the code load one after another, each after a render.
async function settle() {
  for (let step = 0; step < 4; step += 1) await advanceTime(10);
}

async function confirmRedemption() {
  mockRedemptions([NEW_REDEMPTION]);
  await emitFrame({ type: "redemption", id: NEW_REDEMPTION.id, offerId: "offer-1" });
  await settle();
}

beforeEach(() => {
  // The animated ring renders on every frame, which makes advancing the clock slow.
  useReducedMotion.mockReturnValue(true);
  mockOffer();
  mockRedemptions([]);
  mockApi.onGet("/events/event-5").reply(200, buildEventDetail());
  mockApi.onPost("/offers/offer-1/secret").reply(200, OFFER_SECRET);
  mockApi
    .onGet("/me/savings")
    .reply(200, { monthSavedAmount: "385.00", totalSavedAmount: "2140.00" });
});

test("the code changes on the 10-second boundary", async () => {
  await renderOffer({ now: toJanuaryInstant("15 21:40:08") });
  await advanceTime(1900);
  expect(screen.getByTestId("offer-code")).toHaveTextContent(await computeCode(0));
  expect(screen.getByText("New code in 1 second")).toBeVisible();

  await advanceTime(100);
  await settle();

  expect(screen.getByTestId("offer-code")).toHaveTextContent(await computeCode(1));
  expect(screen.getByText("New code in 10 seconds")).toBeVisible();
});

test("offline with a clock 25 seconds fast, the code follows the server's time", async () => {
  mockOffer({}, { date: new Date(TEST_NOW).toUTCString() });
  await renderOffer({ now: toJanuaryInstant("15 21:40:25") });

  await setOnline(false);
  await advanceTime(10_100);
  await settle();

  expect(screen.getByTestId("offer-code")).toHaveTextContent(await computeCode(1));
  expect(screen.getByText("You're offline. Your code still works.")).toBeVisible();
});

test("offline without a secret, the code loads on reconnecting", async () => {
  mockApi.onGet("/offers/offer-1").networkError();
  mockApi.onPost("/offers/offer-1/secret").networkError();
  await renderOffer();
  await setOnline(false);
  expect(screen.getByText("Connect once to get your code")).toBeVisible();

  mockApi.onPost("/offers/offer-1/secret").reply(200, OFFER_SECRET);
  await setOnline(true);
  await settle();

  expect(screen.getByTestId("offer-code")).toHaveTextContent(await computeCode(0));
});

test("a secret that arrives after sign-out is not stored", async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  mockApi.onPost("/offers/offer-1/secret").reply(() => response);
  const { adapters } = await renderOffer();

  await act(() => clearAccount(adapters.secureStore));
  sendResponse([200, OFFER_SECRET]);
  await settle();

  expect(adapters.secureStore.items.size).toBe(0);
});

test("the code appears when the offer becomes valid", async () => {
  mockOffer({ validFrom: toJanuaryInstant("15 21:41") });
  await renderOffer();
  expect(screen.getByText("Your code appears here from 21:41.")).toBeVisible();

  await advanceTime(60_000);
  await settle();

  expect(screen.getByTestId("offer-code")).toBeVisible();
});

test("an ended offer has no code", async () => {
  mockOffer({ validTo: toJanuaryInstant("15 21:30") });
  await renderOffer();

  expect(screen.getByText("This offer has ended")).toBeVisible();
  expect(screen.queryByTestId("offer-code")).toBeNull();
});

test("a withdrawn offer has no code, although the cached event lists it", async () => {
  const detail = "This offer is no longer available.";
  mockApi.onGet("/offers/offer-1").reply(404, { code: "offer_not_found", detail, fields: {} });
  await renderOffer();

  expect(screen.getByRole("heading", { name: detail })).toBeVisible();
});

test("an offer at its nightly limit reads Already used tonight", async () => {
  mockRedemptions([buildRedemption()]);
  await renderOffer();

  expect(screen.getByText("Already used tonight")).toBeVisible();
  expect(screen.getByText("You saved AED 50 at 21:10.")).toBeVisible();
});

test("a redemption of an earlier night does not count", async () => {
  const redeemedAt = toJanuaryInstant("14 23:00");
  mockRedemptions([buildRedemption({ night: "2027-01-14", redeemedAt })]);
  await renderOffer();

  expect(screen.getByTestId("offer-code")).toBeVisible();
});

test("the venue's confirmation shows Redeemed with the savings", async () => {
  useReducedMotion.mockReturnValue(false);
  await renderOffer();

  await confirmRedemption();
  await advanceTime(600);

  expect(screen.getByRole("heading", { name: "Redeemed" })).toBeVisible();
  expect(screen.getByText("AED 50")).toBeVisible();
  expect(screen.getByText("AED 2,140")).toBeVisible();
});

test("a confirmation made offline shows on reconnecting", async () => {
  await renderOffer();
  await setOnline(false);

  mockRedemptions([NEW_REDEMPTION]);
  await setOnline(true);
  await settle();

  expect(screen.getByRole("heading", { name: "Redeemed" })).toBeVisible();
});

test("an offer with uses left can be shown again", async () => {
  mockOffer({ maxPerGuestPerNight: 2 });
  await renderOffer();
  await confirmRedemption();

  fireEvent.press(screen.getByRole("button", { name: "Use this offer again" }));
  await settle();

  expect(screen.getByTestId("offer-code")).toBeVisible();
});

describe("brightness", () => {
  test.each([
    ["the app becomes inactive", () => setAppState("inactive")],
    ["another screen opens", () => act(() => router.push("/savings"))],
    ["the offer is redeemed", confirmRedemption],
  ])("is restored when %s", async (_, leaveCode) => {
    const { adapters } = await renderOffer();
    expect(adapters.brightness.isRaised).toBe(true);

    await leaveCode();
    await settle();

    expect(adapters.brightness.isRaised).toBe(false);
  });

  test("is raised again in the foreground", async () => {
    const { adapters } = await renderOffer();
    await setAppState("background");

    await setAppState("active");

    expect(adapters.brightness.isRaised).toBe(true);
  });
});
