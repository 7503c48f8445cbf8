import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { createNotificationsFake } from "../../dev/fakes/notifications";
import { advanceTime, emitFrame, mockApi, renderApp } from "../../dev/testing";
import { buildPage } from "../../dev/testing/bookings";
import { buildManagedVenue, mockManagedVenues } from "../../dev/testing/venues";
import { REFETCH_DELAY_MS } from "../../lib/hooks/frameRefetch";
import { enterVenueMode } from "../../lib/session/venueMode";

const BOOKING_URL = "/venue/booking/booking-1";

async function launchInVenueMode(options) {
  mockManagedVenues([buildManagedVenue()]);
  mockApi.onGet("/venues/heron/bookings").reply(200, buildPage([]));
  enterVenueMode();
  await renderApp({ isSignedIn: true, ...options });
  await advanceTime(100);
}

function launchFromNotification() {
  const notifications = createNotificationsFake({ launchUrl: BOOKING_URL });
  return launchInVenueMode({ adapters: { notifications } });
}

test("a notification tap that launched the app opens its booking", async () => {
  await launchFromNotification();

  expect(screen).toHavePathname(BOOKING_URL);
});

test("going back from that booking opens the dashboard", async () => {
  await launchFromNotification();

  act(() => router.back());
  await advanceTime(100);

  expect(screen).toHavePathname("/venue/dashboard");
});

test.each(["/me/booking-request-counts", "/venues/heron/bookings"])(
  "a burst of booking frames requests %s once",
  async (path) => {
    await launchInVenueMode({ url: "/venue/bookings" });
    mockApi.resetHistory();

    for (let index = 0; index < 20; index += 1) {
      await emitFrame({ type: "booking.status", venueId: "heron", bookingId: `booking-${index}` });
    }
    await advanceTime(REFETCH_DELAY_MS + 1);

    expect(mockApi.history.get.filter(({ url }) => url === path)).toHaveLength(1);
  },
);
