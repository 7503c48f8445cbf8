import { randomUUID } from "node:crypto";

export const SEEDED_PLAN_TITLE = "Omar's last night in town";

export async function findEventId(api, title, night = "2027-01-15") {
  const { items } = await api.request("GET", `/events?night=${night}`);
  return items.find((listing) => listing.title === title).id;
}

export function createPlan(api, token, { title = "Friday night", eventIds = [] }) {
  return api.request("POST", "/plans", { token, body: { id: randomUUID(), title, eventIds } });
}

/** Returns the open plan of the seed, which the first guest created and the second is in. */
export async function findSeededPlan(api, token) {
  const { items } = await api.request("GET", "/plans?status=open", { token });
  return items.find((plan) => plan.title === SEEDED_PLAN_TITLE);
}

export function getVoteOption(page, title) {
  return page.getByRole("radio", { name: new RegExp(`^${title},`) });
}
