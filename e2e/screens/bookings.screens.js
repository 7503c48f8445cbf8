import { randomUUID } from "node:crypto";

import { findFridayEvent, requestTable, sendChatMessage } from "../support/bookings";
import { expect, LOGINS, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { captureScreen, captureWithText } from "../support/screens";

const LONG_NAME = "Alexandria-Maryam Featherstonehaugh bint Abdulrahman";
const LONG_NOTE = `نحتفل بعيد ميلاد مايا 🎂 ${"We would love a table near the band, please. ".repeat(5)}`;

test("booking form", async ({ page, api, openApp }) => {
  const { venueId, eventId } = await findFridayEvent(api);
  await openApp(`/booking/new?venueId=${venueId}&eventId=${eventId}&partySize=4`, {
    signedInAs: LOGINS.guest,
  });
  await page.getByRole("radio", { name: "22:30" }).click();
  await page.getByRole("textbox").fill("It’s Maya’s birthday. Near the band if you can.");
  await captureScreen(page, "booking-form");

  await page.getByRole("button", { name: /^Request a table/ }).click();
  await captureWithText(page, "Request another table at", "booking-form-repeat");
  await getButton(page, "Not now").click();

  await page.getByRole("radio", { name: "Saturday 16 January" }).click();
  await page.getByRole("radio", { name: "00:00" }).click();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: /^Request a table/ }).click();
  await captureWithText(page, "We couldn’t reach Sahra", "booking-form-offline");
});

test("confirmed booking", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.guest);
  const [booking] = (await api.request("GET", "/bookings", { token })).items;
  await openApp(`/booking/${booking.id}`, { token });
  await captureWithText(page, "Yes please", "booking-confirmed");

  await getButton(page, "Cancel booking").click();
  await captureWithText(page, "Keep my booking", "booking-cancel");
  await getButton(page, "Keep my booking").click();

  await getButton(page, "Report this chat").click();
  await captureWithText(page, "Report this chat?", "booking-report");
  await getButton(page, "Not now").click();

  await page.context().setOffline(true);
  await sendChatMessage(page, "Running ten minutes late");
  await captureWithText(page, "Not sent", "booking-offline");
});

test("request, cancelled night and decline", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.secondGuest);
  const managerToken = await api.signIn(LOGINS.manager);
  const booking = await requestTable(api, token, { date: "2027-01-16", time: "00:30" });
  await openApp(`/booking/${booking.id}`, { token });
  await captureWithText(page, "Anything to add", "booking-requested");

  const patchAsManager = (path, body) => api.request("PATCH", path, { token: managerToken, body });
  await patchAsManager(`/events/${booking.eventId}`, { status: "cancelled" });
  await captureWithText(page, "Oud After Dark is cancelled", "booking-event-cancelled");

  await patchAsManager(`/bookings/${booking.id}`, {
    status: "declined",
    declineReason: "Sorry, we’re closing early tonight.",
  });
  await captureWithText(page, "This chat is closed.", "booking-declined");
});

test("unanswered request and attended booking", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.guest);
  const request = await requestTable(api, token, { time: "21:45" });
  await api.setClock("2027-01-15T21:50:00+04:00");
  await openApp(`/booking/${request.id}`, { token });
  await captureWithText(page, "Book again", "booking-no-reply");

  const { items } = await api.request("GET", "/bookings?period=past", { token });
  await page.goto(`/booking/${items.find(({ status }) => status === "arrived").id}`);
  await captureWithText(page, "This chat is closed.", "booking-arrived");
});

test("booking that is loading, then missing", async ({ page, api, openApp }) => {
  const heldRoutes = [];
  await page.route(`${api.url}/bookings/*`, (route) => heldRoutes.push(route));
  await openApp(`/booking/${randomUUID()}`, { signedInAs: LOGINS.guest });
  await captureWithText(page, "Your booking", "booking-loading");

  await Promise.all(heldRoutes.map((route) => route.continue()));
  await captureWithText(page, "Booking not found", "booking-not-found");
});

test("venue lists", async ({ page, openApp }) => {
  await openApp("/venue/bookings", { signedInAs: LOGINS.manager });
  await captureWithText(page, "wheelchair", "venue-bookings-requests");

  await page
    .getByRole("button", { name: /^Decline / })
    .first()
    .click();
  await captureWithText(page, "Fully booked", "venue-bookings-decline");
  await getButton(page, "Not now").click();

  for (const requestCount of [3, 2, 1]) {
    const confirmButtons = page.getByRole("button", { name: /^Confirm / });
    await expect(confirmButtons).toHaveCount(requestCount);
    await confirmButtons.first().click();
  }
  await captureWithText(page, "No requests waiting", "venue-bookings-empty");

  await page.getByRole("tab", { name: "Confirmed" }).click();
  await captureWithText(page, "Nadia Halabi", "venue-bookings-confirmed");
  await page.getByRole("tab", { name: "Past" }).click();
  await captureWithText(page, "Arrived", "venue-bookings-past");

  await page.context().setOffline(true);
  await captureWithText(page, "Last updated", "venue-bookings-offline");
});

test("request with long text at the venue", async ({ page, api, openApp }) => {
  const signUpFields = { displayName: LONG_NAME, birthDate: "1990-05-01" };
  const token = await api.signIn("alexandria@example.com", signUpFields);
  await requestTable(api, token, { time: "22:00", partySize: 20, note: LONG_NOTE });
  await openApp("/venue/bookings", { signedInAs: LOGINS.manager });
  await captureWithText(page, LONG_NAME, "venue-bookings-long-text");

  await getButton(page, `Chat with ${LONG_NAME}`).click();
  await captureWithText(page, "Table for 20, 22:00", "venue-booking");
});
