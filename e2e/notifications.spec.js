import { expect, LOGINS, test } from "./support/fixtures";

const BOOKING_SOUND_URL = /booking_alert.*\.wav$/;

function getBanner(page, text) {
  const banners = page.getByRole("region", { name: "System notifications" });
  return banners.getByRole("button").filter({ hasText: text });
}

async function findOudAfterDark(api) {
  const { items } = await api.request("GET", "/events?slot=live");
  return items.find((event) => event.title === "Oud After Dark");
}

async function createRequest(api, token) {
  const { venueId } = await findOudAfterDark(api);
  const body = {
    id: crypto.randomUUID(),
    venueId,
    date: "2027-01-16",
    time: "21:00",
    partySize: 4,
  };
  return api.request("POST", "/bookings", { token, body });
}

async function confirmBooking(api, booking) {
  const token = await api.signIn(LOGINS.manager);
  await api.request("PATCH", `/bookings/${booking.id}`, { token, body: { status: "confirmed" } });
}

function signUpGuest(api) {
  return api.signIn("lina@example.com", { displayName: "Lina Sayegh", birthDate: "1995-05-02" });
}

test("acceptance check 4: a confirmed request reaches the guest with the booking sound", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
}) => {
  const event = await findOudAfterDark(api);
  const { page: venuePage } = await openAppOnOtherDevice("/venue/bookings", {
    signedInAs: LOGINS.manager,
  });
  await openApp(`/event/${event.id}`, { token: await signUpGuest(api) });

  await page.getByRole("button", { name: "Book a table" }).click();
  await page.getByRole("button", { name: "Increase Party size" }).click({ clickCount: 2 });
  await page.getByRole("button", { name: /^Request a table for 4 at/ }).click();
  await expect(getBanner(venuePage, "Lina Sayegh")).toHaveAttribute(
    "data-channel-id",
    "booking_v1",
  );

  const soundRequest = page.waitForRequest(BOOKING_SOUND_URL);
  await venuePage.getByRole("button", { name: "Confirm Lina Sayegh" }).click();

  await expect(getBanner(page, "Copper Heron confirmed your table")).toHaveAttribute(
    "data-channel-id",
    "booking_v1",
  );
  await soundRequest;
  await expect(page.getByLabel("Status: Confirmed")).toBeVisible();
});

test("a confirmation sent while the app was closed opens its booking", async ({
  page,
  api,
  openApp,
}) => {
  const token = await signUpGuest(api);
  const booking = await createRequest(api, token);
  await confirmBooking(api, booking);

  await openApp("/", { token });
  await getBanner(page, "confirmed your table").click();

  await expect(page).toHaveURL(`/booking/${booking.id}`);
});

test("a shown notification is acknowledged and sends no email", async ({ page, api, openApp }) => {
  const token = await signUpGuest(api);
  await confirmBooking(api, await createRequest(api, token));
  const acknowledgement = page.waitForResponse(`${api.url}/notifications/ack`);
  await openApp("/", { token });
  await acknowledgement;
  const emailCount = (await api.listEmails("lina@example.com")).length;

  await api.setClock("2027-01-15T21:50:00+04:00");
  await api.runJobs();

  expect(await api.listEmails("lina@example.com")).toHaveLength(emailCount);
});

test("a closed app's notification arrives by email", async ({ api }) => {
  await confirmBooking(api, await createRequest(api, await signUpGuest(api)));

  await api.setClock("2027-01-15T21:50:00+04:00");
  await api.runJobs();

  const emails = await api.listEmails("lina@example.com");
  expect(emails.at(-1).text).toContain("Copper Heron confirmed your table");
});

test("a message in the open chat shows no banner", async ({ page, api, openApp }) => {
  const token = await signUpGuest(api);
  const booking = await createRequest(api, token);
  const managerToken = await api.signIn(LOGINS.manager);
  await openApp(`/booking/${booking.id}`, { token });
  await expect(page.getByLabel("Status: Requested")).toBeVisible();

  await api.request("POST", `/bookings/${booking.id}/messages`, {
    token: managerToken,
    body: { id: crypto.randomUUID(), body: "Terrace or inside?" },
  });

  await expect(page.getByText("Terrace or inside?")).toBeVisible();
  await expect
    .poll(async () => (await api.request("GET", "/notifications", { token })).items)
    .toEqual([]);
  expect(await getBanner(page, "Terrace or inside?").count()).toBe(0);
});

test("the first request is followed by the reason for notifications", async ({
  page,
  api,
  openApp,
}) => {
  const token = await signUpGuest(api);
  const booking = await createRequest(api, token);
  await openApp(`/booking/${booking.id}`, { token, notificationPermission: "undetermined" });

  await page.getByRole("button", { name: "Turn on notifications" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await confirmBooking(api, booking);

  await expect(getBanner(page, "confirmed your table")).toBeVisible();
});
