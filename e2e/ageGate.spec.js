import { listStoredKeys, passAgeGate, signInThroughUi } from "./support/accounts";
import { expect, test } from "./support/fixtures";

const BLOCKED_HEADING = { name: "Sahra is for guests aged 21 and over" };
const GATE_HEADING = { name: "Dubai, after dark." };
const FRESH_INSTALL = { isFreshInstall: true };

/** The gate reads the phone's clock, since it may not contact the server. */
function getBirthDigits(yearCount) {
  const date = new Date();
  date.setUTCFullYear(date.getUTCFullYear() - yearCount);
  return date.toISOString().slice(0, 10).split("-").reverse().join("");
}

function recordApiRequests(page, api) {
  const urls = [];
  page.on("request", (request) => request.url().startsWith(api.url) && urls.push(request.url()));
  page.on("websocket", (socket) => urls.push(socket.url()));
  return urls;
}

test.use({ isSeeded: false });

test("acceptance check 1: a birth date 20 years ago blocks entry", async ({
  page,
  api,
  openApp,
}) => {
  const requestUrls = recordApiRequests(page, api);
  await openApp("/", FRESH_INSTALL);

  await passAgeGate(page, getBirthDigits(20));

  await expect(page.getByRole("heading", BLOCKED_HEADING)).toBeVisible();
  await expect(page.getByRole("button").or(page.getByRole("tab"))).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole("heading", GATE_HEADING)).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  expect(await listStoredKeys(page)).toEqual([]);
  expect(requestUrls).toEqual([]);
});

test("the gate is passed once, and the birth date is not stored", async ({ page, openApp }) => {
  await openApp("/", FRESH_INSTALL);
  await passAgeGate(page, "14031994");
  await expect(page.getByRole("tab", { name: "My nights" })).toBeVisible();

  await page.reload();

  await expect(page.getByRole("tab", { name: "My nights" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("1994-03-14");
});

test("Backspace crosses the fields, and 31 February is corrected", async ({ page, openApp }) => {
  await openApp("/", FRESH_INSTALL);
  await passAgeGate(page, "3121994");
  await expect(page.getByRole("alert")).toHaveText(/February 1994 has 28 days/);

  await page.getByRole("textbox", { name: "Year" }).fill("");
  await page.keyboard.press("Backspace");
  await page.keyboard.type("31994");

  await expect(page.getByRole("textbox", { name: "Month" })).toHaveValue("03");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("tab", { name: "My nights" })).toBeVisible();
});

test("the server blocks an under-21 sign-up, and the app erases its data", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await openApp("/sign-in");
  await signInThroughUi(page, api, "sami@example.com");
  await page.getByRole("textbox", { name: "Name" }).fill("Sami Young");
  await page.getByRole("textbox", { name: "Day" }).fill("16/01/2006");

  await page.getByRole("button", { name: "Create my account" }).click();

  await expect(page.getByRole("heading", BLOCKED_HEADING)).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
  const sql = "SELECT email FROM profiles UNION SELECT email FROM email_codes";
  expect(await queryDatabase(sql)).toEqual([]);
});

test.describe("with seeded data", () => {
  test.use({ isSeeded: true });

  test("a plan link waits for the gate, then opens", async ({
    page,
    api,
    openApp,
    queryDatabase,
  }) => {
    const [plan] = await queryDatabase("SELECT * FROM plans WHERE status = 'open' LIMIT 1");
    const requestUrls = recordApiRequests(page, api);
    await openApp(`/plan/${plan.share_token}`, FRESH_INSTALL);
    await expect(page.getByRole("heading", GATE_HEADING)).toBeVisible();
    expect(requestUrls).toEqual([]);

    await passAgeGate(page);

    await expect(page.getByRole("heading", { name: plan.title })).toBeVisible();
  });
});
