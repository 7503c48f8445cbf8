import { passAgeGate, signInThroughUi } from "./support/accounts";
import { expect, LOGINS, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import {
  createPlan,
  findEventId,
  findSeededPlan,
  getVoteOption,
  SEEDED_PLAN_TITLE,
} from "./support/plans";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function createPlanFromEvent(page, title) {
  await getButton(page, "Add to a plan").click();
  await getButton(page, "New plan").click();
  await page.getByRole("textbox", { name: "Plan name" }).fill(title);
  await getButton(page, "Create plan").click();
}

async function addOption(page, title) {
  await getButton(page, "Add nights").click();
  const candidate = page.getByRole("checkbox", { name: new RegExp(`^${title},`) });
  await candidate.click();
  await expect(candidate).toBeChecked();
  await page.getByRole("button", { name: /^Done/ }).click();
}

async function readSharedPath(page) {
  await getButton(page, "Share link").click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  return message.match(/\/plan\/\w{22}$/)[0];
}

test("acceptance check 10: a friend's vote updates the counts live on both devices", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
}) => {
  await openApp(`/event/${await findEventId(api, "Dune Frequency")}`, { signedInAs: LOGINS.guest });
  await createPlanFromEvent(page, "Maya's birthday");
  await addOption(page, "Oud After Dark");

  const { page: friendPage } = await openAppOnOtherDevice(await readSharedPath(page), {
    isFreshInstall: true,
  });
  await passAgeGate(friendPage);
  await getVoteOption(friendPage, "Oud After Dark").click();
  await signInThroughUi(friendPage, api, LOGINS.secondGuest);

  await expect(getVoteOption(friendPage, "Oud After Dark")).toBeChecked();
  await expect(getVoteOption(page, "Oud After Dark")).toContainText("1 vote");

  await getVoteOption(page, "Dune Frequency").click();
  await expect(getVoteOption(friendPage, "Dune Frequency")).toContainText("1 vote");

  await getVoteOption(friendPage, "Dune Frequency").click();
  for (const devicePage of [page, friendPage]) {
    await expect(getVoteOption(devicePage, "Dune Frequency")).toContainText("2 votes");
    await expect(getVoteOption(devicePage, "Oud After Dark")).toContainText("0 votes");
  }
});

test("a member sees the winner, then the status of its table", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
}) => {
  const token = await api.signIn(LOGINS.guest);
  const plan = await createPlan(api, token, {
    eventIds: [await findEventId(api, "Oud After Dark", "2027-02-10")],
  });
  const path = `/plan/${plan.shareToken}`;
  const { page: memberPage } = await openAppOnOtherDevice(path, { signedInAs: LOGINS.secondGuest });
  await expect(memberPage.getByRole("button", { name: "Plan actions" })).toBeVisible();
  await openApp(path, { token });

  await getButton(page, "Pick the winner").click();
  await getButton(page, "Go with Oud After Dark").click();
  await expect(memberPage.getByRole("button", { name: /^Winner: Oud After Dark/ })).toBeVisible();

  await getButton(page, "Book a table").click();
  await page.getByRole("button", { name: /^Request a table for 2/ }).click();
  await expect(memberPage.getByText("Requested", { exact: true })).toBeVisible();

  const { booking } = await api.request("GET", `/plans/${plan.shareToken}`, { token });
  const managerToken = await api.signIn(LOGINS.manager);
  await api.request("PATCH", `/bookings/${booking.id}`, {
    token: managerToken,
    body: { status: "confirmed" },
  });
  await expect(memberPage.getByText("Confirmed", { exact: true })).toBeVisible();
});

test("a member votes again after the creator removes their option", async ({
  page,
  api,
  openApp,
  openAppOnOtherDevice,
}) => {
  const token = await api.signIn(LOGINS.guest);
  const path = `/plan/${(await findSeededPlan(api, token)).shareToken}`;
  const { page: memberPage } = await openAppOnOtherDevice(path, { signedInAs: LOGINS.secondGuest });
  await expect(getVoteOption(memberPage, "Brass on the Creek")).toBeChecked();
  await openApp(path, { token });

  await getButton(page, "Plan actions").click();
  await getButton(page, "Remove a night").click();
  await getVoteOption(page.getByRole("dialog"), "Brass on the Creek").click();
  await getButton(page, "Remove Brass on the Creek").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getVoteOption(memberPage, "Brass on the Creek")).toBeHidden();
  await getVoteOption(memberPage, "Rosé Hour").click();

  await expect(getVoteOption(page, "Rosé Hour")).toContainText("2 votes");
});

test("an unknown link reads Plan ended and leads to Tonight", async ({ page, openApp }) => {
  await openApp("/plan/aaaaaaaaaaaaaaaaaaaaaa");
  await expect(page.getByRole("heading", { name: "Plan ended" })).toBeVisible();

  await getButton(page, "See what’s on tonight").click();

  await expect(page.getByRole("heading", { name: "Friday night" })).toBeVisible();
});

test("closing the new plan form asks before discarding a typed name", async ({ page, openApp }) => {
  await openApp("/my-nights", { signedInAs: LOGINS.guest });
  await getButton(page, "New plan").click();
  await page.getByRole("textbox", { name: "Plan name" }).fill("Maya");

  await getButton(page, "Close").click();
  await getButton(page, "Discard changes").click();

  await expect(page.getByRole("heading", { name: "My nights" })).toBeVisible();
});

test("My nights opens without a connection and shows when it was last updated", async ({
  page,
  api,
  openApp,
}) => {
  await openApp("/my-nights", { signedInAs: LOGINS.guest });
  await expect(page.getByText(SEEDED_PLAN_TITLE)).toBeVisible();
  await page.route(`${api.url}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText(/^Last updated 21:4\d/)).toBeVisible();
  await expect(page.getByText(SEEDED_PLAN_TITLE)).toBeVisible();
});

test("a member who left rejoins by opening the link again", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.secondGuest);
  const path = `/plan/${(await findSeededPlan(api, token)).shareToken}`;
  await openApp(path, { token });
  await getButton(page, "Plan actions").click();
  await getButton(page, "Leave this plan").click();
  await getButton(page, "Leave the plan").click();
  await expect(page.getByText("You’ve left the plan.")).toBeVisible();
  expect(await findSeededPlan(api, token)).toBeUndefined();

  await page.goto(path);

  await expect.poll(() => findSeededPlan(api, token)).toMatchObject({ votedOptionId: null });
});

test("a tap on the scrim closes a sheet", async ({ page, api, openApp }) => {
  const token = await api.signIn(LOGINS.guest);
  await openApp(`/plan/${(await findSeededPlan(api, token)).shareToken}`, { token });
  await getButton(page, "Plan actions").click();

  await page.getByRole("button", { name: "Dismiss" }).click({ position: { x: 100, y: 200 } });

  await expect(page.getByRole("dialog")).toBeHidden();
});
