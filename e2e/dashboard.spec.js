import { randomUUID } from "node:crypto";

import { expect, LOGINS, test } from "./support/fixtures";

const getFigure = (page, name) => page.getByRole("group", { name, exact: true });

async function countBookings(queryDatabase, firstNight, status = null) {
  const [{ count }] = await queryDatabase(
    `SELECT count(*)::int FROM bookings JOIN venues ON venues.id = venue_id
     WHERE name = 'Copper Heron' AND night BETWEEN $1 AND '2027-01-15'
       AND bookings.status = coalesce($2, bookings.status)`,
    [firstNight, status],
  );
  return count;
}

test("the dashboard follows a booking from request to confirmation", async ({
  page,
  openApp,
  api,
  queryDatabase,
}) => {
  const [venue] = await queryDatabase("SELECT id FROM venues WHERE name = 'Copper Heron'");
  const bookingCount = await countBookings(queryDatabase, "2027-01-15");
  const confirmedCount = await countBookings(queryDatabase, "2027-01-15", "confirmed");
  const { token } = await openApp("/venue/dashboard", { signedInAs: LOGINS.manager });
  await expect(getFigure(page, `${bookingCount} bookings tonight`)).toBeVisible();

  const booking = await api.request("POST", "/bookings", {
    token: await api.signIn(LOGINS.secondGuest),
    body: { id: randomUUID(), venueId: venue.id, date: "2027-01-16", time: "00:30", partySize: 4 },
  });
  await expect(getFigure(page, `${bookingCount + 1} bookings tonight`)).toBeVisible();

  await api.request("PATCH", `/bookings/${booking.id}`, { token, body: { status: "confirmed" } });
  await expect(getFigure(page, `Confirmed, ${confirmedCount + 1}`)).toBeVisible();
});

test("the 7-day and 30-day totals match the database", async ({ page, openApp, queryDatabase }) => {
  await openApp("/venue/dashboard", { signedInAs: LOGINS.manager });

  for (const [period, firstNight] of [
    ["7 days", "2027-01-09"],
    ["30 days", "2026-12-17"],
  ]) {
    await page.getByRole("tab", { name: period }).click();
    const count = (await countBookings(queryDatabase, firstNight)).toLocaleString("en-GB");
    await expect(getFigure(page, `Bookings in total, ${count}`)).toBeVisible();
  }
});
