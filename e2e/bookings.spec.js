import { enterEmailedCode, passAgeGate } from "./support/accounts";
import {
  dropNextResponse,
  findFridayEvent,
  requestTable,
  sendChatMessage,
} from "./support/bookings";
import { expect, LOGINS, test } from "./support/fixtures";
import { getButton } from "./support/locators";

async function openOwnRequest({ api, openApp }) {
  const token = await api.signIn(LOGINS.secondGuest);
  const booking = await requestTable(api, token);
  await openApp(`/booking/${booking.id}`, { token });
  return booking;
}

test("a new guest passes the gate, signs in and requests a table for 4 at a live event", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  const email = "layla@example.com";
  const getTextbox = (name) => page.getByRole("textbox", { name, exact: true });
  await openApp("/", { isFreshInstall: true });
  await passAgeGate(page);
  await page.getByRole("tab", { name: "Live now" }).click();
  await getButton(page, /^Oud After Dark, Copper Heron/).click();
  await getButton(page, "Book a table").click();

  await getTextbox("Email").fill(email);
  await getButton(page, "Email me a code").click();
  await enterEmailedCode(page, api, email);
  await getTextbox("Name").fill("Layla Marwick");
  await getTextbox("Day").fill("14");
  await getTextbox("Month").fill("3");
  await getTextbox("Year").fill("1994");
  await getButton(page, "Create my account").click();

  await page.getByRole("radio", { name: "22:30" }).click();
  await getButton(page, "Increase Party size").click();
  await getButton(page, "Increase Party size").click();
  await getButton(page, "Request a table for 4 at 22:30").click();

  await expect(page.getByLabel("Status: Requested")).toBeVisible();
  const rows = await queryDatabase(
    `SELECT bookings.date::text, bookings.time, party_size, bookings.status, events.title
     FROM bookings JOIN profiles ON profiles.id = profile_id JOIN events ON events.id = event_id
     WHERE email = $1`,
    [email],
  );
  expect(rows).toEqual([
    {
      date: "2027-01-15",
      time: "22:30:00",
      party_size: 4,
      status: "requested",
      title: "Oud After Dark",
    },
  ]);
});

test("a retry after a lost response creates one booking and keeps the note", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  const { venueId, eventId } = await findFridayEvent(api);
  await openApp(`/booking/new?venueId=${venueId}&eventId=${eventId}`, {
    signedInAs: LOGINS.secondGuest,
  });
  await dropNextResponse(page, `${api.url}/bookings`);

  await page.getByRole("textbox", { name: "Note (optional)" }).fill("طاولة هادئة 🎂");
  await getButton(page, /^Request a table/).click();
  await getButton(page, "Retry").click();

  await expect(page.getByLabel("Status: Requested")).toBeVisible();
  expect(
    await queryDatabase("SELECT id FROM bookings WHERE note = $1", ["طاولة هادئة 🎂"]),
  ).toHaveLength(1);
});

test("a request appears live at the venue, whose decline reaches the guest with its reason", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
}) => {
  const { page: venuePage } = await openAppOnOtherDevice("/venue/bookings", {
    signedInAs: LOGINS.manager,
  });
  await expect(venuePage.getByRole("tab", { name: "Requests 3" })).toBeVisible();

  await openOwnRequest({ api, openApp });
  await expect(venuePage.getByRole("tab", { name: "Requests 4" })).toBeVisible();
  await getButton(venuePage, "Decline Omar Castellan").click();
  await venuePage.getByRole("radio", { name: "Fully booked" }).click();
  await getButton(venuePage, "Decline request").click();

  await expect(page.getByLabel("Status: Declined")).toBeVisible();
  await expect(page.getByLabel("Messages").getByText("Fully booked")).toBeVisible();
  await expect(page.getByText("This chat is closed.")).toBeVisible();
  await expect(venuePage.getByRole("tab", { name: "Requests 3" })).toBeVisible();
});

test("a guest and a manager chat with unread counts and read marks until the guest cancels", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
}) => {
  await openOwnRequest({ api, openApp });
  const { page: venuePage } = await openAppOnOtherDevice("/venue/bookings", {
    signedInAs: LOGINS.manager,
  });

  await sendChatMessage(page, "Is the terrace open?");
  await getButton(venuePage, "Chat with Omar Castellan, 1 new message").click();
  await expect(page.getByText(/^\d\d:\d\d · Read$/)).toBeVisible();
  await sendChatMessage(venuePage, "It is, until one.");
  await expect(page.getByLabel("Messages").getByText("It is, until one.")).toBeVisible();

  await getButton(page, "Cancel booking").click();
  await getButton(page, "Cancel my table").click();

  await expect(
    venuePage.getByLabel("Messages").getByText("Omar Castellan cancelled"),
  ).toBeVisible();
  await expect(venuePage.getByText("This chat is closed.")).toBeVisible();
});

test("a message that failed offline survives a restart and is sent once", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  const booking = await openOwnRequest({ api, openApp });
  await expect(page.getByText(/Anything to add/)).toBeVisible();
  await page.route(`${api.url}/**`, (route) => route.abort());
  await sendChatMessage(page, "Running ten minutes late");
  await expect(page.getByText("Not sent")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("status").getByText(/^Last updated/)).toBeVisible();
  await page.unrouteAll();
  await getButton(page, "Retry sending").click();

  await expect(page.getByText(/^(Not sent|Sending)$/)).toBeHidden();
  await expect(page.getByText("Running ten minutes late")).toHaveCount(1);
  expect(
    await queryDatabase("SELECT body FROM messages WHERE booking_id = $1", [booking.id]),
  ).toEqual([{ body: "Running ten minutes late" }]);
});

test("a long chat opens at its newest message and scrolls to its oldest", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  const token = await api.signIn(LOGINS.secondGuest);
  const booking = await requestTable(api, token);
  await queryDatabase(
    `INSERT INTO messages (id, booking_id, sender_id, side, body, sent_at)
     SELECT gen_random_uuid(), id, profile_id, 'guest', 'Message ' || number, created_at
     FROM bookings, generate_series(1, 70) AS number WHERE id = $1 ORDER BY number`,
    [booking.id],
  );
  await openApp(`/booking/${booking.id}`, { token });
  await expect(page.getByText("Message 70")).toBeInViewport();

  const oldestMessage = page.getByText("Message 1", { exact: true });
  await page.getByLabel("Messages", { exact: true }).hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -2000);
      return oldestMessage.count();
    })
    .toBe(1);
});
