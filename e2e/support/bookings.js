import { randomUUID } from "node:crypto";

const FRIDAY_NIGHT = "2027-01-15";

/** Returns { venueId, eventId } of the seeded Oud After Dark on FRIDAY_NIGHT. */
export async function findFridayEvent(api) {
  const { items } = await api.request("GET", `/events?night=${FRIDAY_NIGHT}`);
  const listing = items.find(({ title }) => title === "Oud After Dark");
  return { venueId: listing.venueId, eventId: listing.id };
}

/** Requests a table for 4 at 22:30 at that event, and returns the booking. */
export async function requestTable(api, token, overrides = {}) {
  const body = {
    id: randomUUID(),
    ...(await findFridayEvent(api)),
    date: FRIDAY_NIGHT,
    time: "22:30",
    partySize: 4,
    ...overrides,
  };
  return api.request("POST", "/bookings", { token, body });
}

export async function sendChatMessage(page, text) {
  await page.getByRole("textbox", { name: /^Message / }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

/** Lets the next request to url reach the server, and fails it in the page. */
export function dropNextResponse(page, url) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route(url, dropResponse, { times: 1 });
}
