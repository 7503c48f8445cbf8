import { randomUUID } from "node:crypto";

import { expect, LOGINS, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import {
  createPlan,
  findEventId,
  findSeededPlan,
  getVoteOption,
  SEEDED_PLAN_TITLE,
} from "../support/plans";
import { captureScreen, captureWithText } from "../support/screens";

const LONG_TITLE = "Farewell drinks for Omar before he moves to Lisbon 🎉 سهرة";

async function signInWithSeededPlan(api, email = LOGINS.guest) {
  const token = await api.signIn(email);
  const plan = await findSeededPlan(api, token);
  return { token, plan, path: `/plan/${plan.shareToken}` };
}

test("open plan and its sheets", async ({ page, api, openApp }) => {
  const { token, path } = await signInWithSeededPlan(api);
  await openApp(path, { token });
  await captureWithText(page, "Your vote", "plan-open");
  await getButton(page, "Plan actions").click();
  await captureWithText(page, "Rename", "plan-menu");
  await getButton(page, "Rename").click();
  await captureWithText(page, "Save name", "plan-rename");
  await page.keyboard.press("Escape");
  await getButton(page, "Pick the winner").click();
  await captureWithText(page, "Keep voting", "plan-pick-winner");
  await getButton(page, "Go with Dune Frequency").click();
  await captureWithText(page, "Final votes", "plan-closed");
});

test("closed plan with a table", async ({ page, api, openApp }) => {
  const { token, plan, path } = await signInWithSeededPlan(api);
  const { event } = plan.options[0];
  const booking = {
    id: randomUUID(),
    venueId: event.venueId,
    date: "2027-01-15",
    time: "23:00",
    partySize: 7,
  };
  await api.request("POST", `/plans/${plan.shareToken}/close`, {
    token,
    body: { winnerEventId: event.id },
  });
  await api.request("POST", "/bookings", { token, body: booking });
  await api.request("PUT", `/plans/${plan.shareToken}/booking`, {
    token,
    body: { bookingId: booking.id },
  });
  await openApp(path, { signedInAs: LOGINS.secondGuest });
  await captureWithText(page, "Table for 7", "plan-closed-member");
});

test("long title, several nights and a cancelled option, offline", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  const eventIds = [
    await findEventId(api, "Brass on the Creek", "2027-01-23"),
    await findEventId(api, "Rosé Hour"),
    await findEventId(api, "Citrus Table", "2027-01-16"),
  ];
  const plan = await createPlan(api, await api.signIn(LOGINS.guest), {
    title: LONG_TITLE,
    eventIds,
  });
  await queryDatabase("UPDATE events SET status = 'cancelled' WHERE id = $1", [eventIds[1]]);
  await openApp(`/plan/${plan.shareToken}`, { signedInAs: LOGINS.secondGuest });
  await expect(page.getByRole("button", { name: "Plan actions" })).toBeVisible();
  await captureScreen(page, "plan-long");
  await page.context().setOffline(true);
  await getVoteOption(page, "Brass on the Creek").click();
  await captureWithText(page, "Check your connection", "plan-offline");
});

test("from an event to a new plan", async ({ page, api, openApp }) => {
  await openApp(`/event/${await findEventId(api, "Oud After Dark")}`, { signedInAs: LOGINS.guest });
  await getButton(page, "Add to a plan").click();
  await captureWithText(page, SEEDED_PLAN_TITLE, "plan-add-sheet");
  await getButton(page, "New plan").click();
  await captureWithText(page, "First option", "plan-new");
  await getButton(page, "Friday night").click();
  await getButton(page, "Create plan").click();
  await getButton(page, "Add nights").click();
  await captureWithText(page, "Rosé Hour", "plan-add-nights");
});

test("empty, ended and loading plans", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.guest);
  const plan = await createPlan(api, token, {});
  await openApp(`/plan/${plan.shareToken}`, { token });
  await captureWithText(page, "Nothing to vote on yet", "plan-empty");
  await page.goto("/plan/unknown");
  await captureWithText(page, "Plan ended", "plan-ended");
  await page.route(`${api.url}/plans/*`, () => {});
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "plan-loading");
});

test("landing page", async ({ page, api }) => {
  const { path } = await signInWithSeededPlan(api);
  await page.goto(api.url + path);
  await captureWithText(page, "Open in Sahra", "plan-landing");
});

test("My nights", async ({ page, openApp }) => {
  await openApp("/my-nights", { signedInAs: LOGINS.guest });
  await captureWithText(page, SEEDED_PLAN_TITLE, "my-nights");
  await page.context().setOffline(true);
  await captureWithText(page, "Last updated", "my-nights-offline");
});

test("My nights signed out", async ({ page, openApp }) => {
  await openApp("/my-nights");
  await captureWithText(page, "Keep your nights here", "my-nights-signed-out");
});

test("My nights of a new guest", async ({ page, api, openApp }) => {
  const token = await api.signIn("maya@example.com", {
    displayName: "Maya",
    birthDate: "1995-05-05",
  });
  const listUrl = `${api.url}/plans?*`;
  await page.route(listUrl, (route) => route.abort());
  await openApp("/my-nights", { token });
  await captureWithText(page, "No connection", "my-nights-failed");
  await page.unroute(listUrl);
  await getButton(page, "Retry").click();
  await captureWithText(page, "No nights yet", "my-nights-empty");
});
