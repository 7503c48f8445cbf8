import { act, getMockContext, screen } from "expo-router/testing-library";
import { ScreenStack } from "react-native-screens";

import { advanceTime, mockApi, renderApp, TEST_PROFILE } from "../../dev/testing";
import { buildBooking, buildMessage, buildPage } from "../../dev/testing/bookings";
import { buildDoorBooking, pairPhone } from "../../dev/testing/door";
import {
  buildEventDetail,
  buildListing,
  buildPublicOffer,
  buildPublicVenue,
  buildRedemption,
} from "../../dev/testing/listings";
import { getStyleWarnings } from "../../dev/testing/nativeStyles";
import { buildPlan, PLAN_TOKEN } from "../../dev/testing/plans";
import { buildManagedEvent, buildManagedOffer, buildManagedVenue } from "../../dev/testing/venues";
import { setAppearance } from "../../lib/theme/appearance";
import { PALETTES } from "../../lib/theme/tokens";

const signOut = () => ({ isSignedIn: false });
const pairDevice = async () => ({
  adapters: { secureStore: await pairPhone({ doorToken: null }) },
});
const enterDoorMode = async () => ({ adapters: { secureStore: await pairPhone() } });

// A route's file, a URL that opens it, text that it shows once loaded, and its renderApp options.
const ROUTES = [
  ["(tabs)/index", "/", "Oud After Dark"],
  ["(tabs)/map", "/map", "Live now"],
  ["(tabs)/my-nights", "/my-nights", "Maya's birthday"],
  ["(tabs)/profile", "/profile", "Nadia Halabi"],
  ["+not-found", "/missing", "We can’t find that page"],
  ["age-gate", "/age-gate", "Dubai, after dark.", () => ({ isAgeConfirmed: false })],
  ["booking/[id]", "/booking/booking-1", "Shall we bring a candle?"],
  ["booking/new", "/booking/new?eventId=event-5", "Party size"],
  ["door/exit", "/door/exit", "Enter the PIN to exit", pairDevice],
  ["door/forgot-pin", "/door/forgot-pin", "Ask a manager", pairDevice],
  ["door/index", "/door", "Arrivals 0/1", enterDoorMode],
  ["event/[id]", "/event/event-5", "More at Copper Heron"],
  ["event/night/[night]", "/event/night/2027-01-15", "Oud After Dark"],
  ["legal/privacy", "/legal/privacy", "privacy@example.com"],
  ["legal/terms", "/legal/terms", "privacy@example.com"],
  ["offer/[id]", "/offer/offer-1", "Show this to staff"],
  ["plan/[token]/add", `/plan/${PLAN_TOKEN}/add`, "Add nights"],
  ["plan/[token]/index", `/plan/${PLAN_TOKEN}`, "Dune Frequency"],
  ["plan/new", "/plan/new?eventId=event-5", "First option"],
  ["savings", "/savings", "25% off food"],
  ["sign-in/index", "/sign-in", "Email me a code", signOut],
  ["venue/(tabs)/bookings", "/venue/bookings", "Nadia Halabi"],
  ["venue/(tabs)/dashboard", "/venue/dashboard", "Top nights"],
  ["venue/(tabs)/events", "/venue/events", "Late Keys"],
  ["venue/(tabs)/settings", "/venue/settings", "Profile and photos"],
  ["venue/booking/[id]", "/venue/booking/booking-1", "Shall we bring a candle?"],
  ["venue/door-pin/change", "/venue/door-pin/change", "Current PIN"],
  ["venue/door-pin/index", "/venue/door-pin", "No devices yet"],
  ["venue/door-pin/reset", "/venue/door-pin/reset", "Confirm it’s you"],
  ["venue/door-pin/setup", "/venue/door-pin/setup", "Use it at the door"],
  ["venue/event/[id]", "/venue/event/late-keys", "Save changes"],
  ["venue/event/new", "/venue/event/new", "Repeat weekly"],
  ["venue/offer/[id]", "/venue/offer/cocktails", "Save offer"],
  ["venue/offer/index", "/venue/offer", "2 for 1 cocktails"],
  ["venue/offer/new", "/venue/offer/new", "New venue offer"],
  ["venue/profile", "/venue/profile", "Pin on the map"],
  ["venues/[id]", "/venues/venue-1", "Coming nights"],
];

const FIGURES = {
  night: "2027-01-15",
  bookingCount: 1,
  guestCount: 0,
  arrivalCount: 0,
  noShowCount: 0,
  redemptionCount: 0,
  savedAmount: "0.00",
};
const STATUS_COUNTS = { requested: 1, confirmed: 0, arrived: 0, noShow: 0, cancelled: 0 };
const LEGAL_DOCUMENT = { title: "Notice", sections: [], contactEmail: "privacy@example.com" };

const RESPONSES_BY_PATH = {
  "/bookings/booking-1": buildBooking(),
  "/bookings/booking-1/messages": buildPage([buildMessage({ readAt: "2027-01-15T17:36:00Z" })]),
  "/door/bookings": buildPage([buildDoorBooking()]),
  "/events": buildPage([buildListing()]),
  "/events/event-5": buildEventDetail(),
  "/legal-documents/privacy": LEGAL_DOCUMENT,
  "/legal-documents/terms": LEGAL_DOCUMENT,
  "/me": { ...TEST_PROFILE, role: "manager" },
  "/me/booking-request-counts": buildPage([{ venueId: "heron", requestCount: 1 }]),
  "/me/redemptions": buildPage([buildRedemption()]),
  "/me/savings": { monthSavedAmount: "50.00", totalSavedAmount: "50.00" },
  "/me/venues": buildPage([buildManagedVenue({ pinUpdatedAt: "2027-01-10T12:00:00Z" })]),
  "/offers/offer-1": buildPublicOffer({ venue: buildPublicVenue() }),
  "/offers/offer-1/redemptions": buildPage([]),
  "/plans": buildPage([buildPlan()]),
  [`/plans/${PLAN_TOKEN}`]: buildPlan({ isCreator: true }),
  "/venues/heron/bookings": buildPage([buildBooking({ nearbyGuestCount: 0 })]),
  "/venues/heron/door-devices": buildPage([]),
  "/venues/heron/events": buildPage([buildManagedEvent()]),
  "/venues/heron/events/late-keys": buildManagedEvent(),
  "/venues/heron/offers": buildPage([buildManagedOffer()]),
  "/venues/heron/offers/cocktails": buildManagedOffer(),
  "/venues/heron/results": {
    tonight: { ...FIGURES, statusCounts: STATUS_COUNTS },
    totals: FIGURES,
    nights: [FIGURES],
    topNights: [{ title: "Oud After Dark", bookingCount: 1, guestCount: 0 }],
    topOffers: [],
  },
  "/venues/venue-1": buildPublicVenue({ events: [buildListing()], offers: [] }),
};

/** Returns the strings outside a Text. They throw on a phone, but not in the test renderer. */
function listBareStrings(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : node.children.flatMap(listBareStrings);
}

beforeEach(() => {
  for (const [path, body] of Object.entries(RESPONSES_BY_PATH)) {
    mockApi.onGet(path).reply(200, body);
  }
  mockApi.onPost("/offers/offer-1/secret").reply(200, { id: "secret-1", secret: "AAECAw==" });
  jest.spyOn(console, "error");
});

test("the route table lists every route file", () => {
  const routeNames = getMockContext("./app")
    .keys()
    .map((path) => path.replace(/^\.\/|\.js$/g, ""))
    .filter((name) => !/_layout$|^\+native-intent$/.test(name));

  expect(ROUTES.map(([name]) => name).sort()).toEqual(routeNames.sort());
});

test.each(ROUTES.map(([name, url, text, getOptions]) => ({ name, url, text, getOptions })))(
  "$name renders with native styles and without an error",
  async ({ url, text, getOptions }) => {
    await renderApp({ url, isSignedIn: true, ...(await getOptions?.()) });
    await screen.findAllByText(text);
    await advanceTime(100);

    expect(console.error).not.toHaveBeenCalled();
    expect(listBareStrings(screen.root)).toEqual([]);
    expect([...getStyleWarnings().keys()]).toEqual([]);
  },
);

describe.each(["dark", "light"])("after switching to the %s theme", (colorScheme) => {
  const palette = PALETTES[colorScheme];

  beforeEach(async () => {
    await renderApp({ url: "/missing" });
    act(() => setAppearance(colorScheme));
  });

  test("a class name resolves to the theme's color", () => {
    expect(screen.getByRole("button")).toHaveStyle({ backgroundColor: palette.brand });
  });

  test("the native stack behind the screens has the theme's background", () => {
    const { nativeContainerStyle } = screen.UNSAFE_getByType(ScreenStack).props;

    expect(nativeContainerStyle).toEqual({ backgroundColor: palette.background });
  });
});
