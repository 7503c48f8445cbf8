import {
  enterEmailedCode,
  enterWrongCode,
  passAgeGate,
  signInThroughUi,
  submitEmail,
} from "./support/accounts";
import { expect, LOGINS, test } from "./support/fixtures";

const REQUEST_BUTTON = { name: /^Request a table for/ };

async function tapBookTable(page) {
  await page.getByRole("button", { name: /^Oud After Dark/ }).click();
  await page.getByRole("button", { name: "Book a table" }).click();
}

test("acceptance check 3: booking signed out opens sign-in, then the booking form", async ({
  page,
  api,
  openApp,
}) => {
  await openApp("/");
  await tapBookTable(page);
  await expect(page.getByText("Book your table at Copper Heron")).toBeVisible();

  await signInThroughUi(page, api, LOGINS.guest);

  await expect(page.getByRole("button", REQUEST_BUTTON)).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("button", { name: "Book a table" })).toBeVisible();
});

test("signing in to add to a plan returns to the same event screen", async ({
  page,
  api,
  openApp,
}) => {
  await openApp("/");
  await page.getByRole("button", { name: /^Oud After Dark/ }).click();
  await page.getByRole("button", { name: "Add to a plan" }).click();

  await signInThroughUi(page, api, LOGINS.guest);

  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("tab", { name: "Weekend" })).toBeVisible();
});

test("a new guest passes the gate, signs up and requests a table for 4", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await openApp("/", { isFreshInstall: true });
  await passAgeGate(page, "14031994");
  await tapBookTable(page);
  await signInThroughUi(page, api, "layla@example.com");
  await expect(page.getByRole("textbox", { name: "Year" })).toHaveValue("1994");
  await page.getByRole("textbox", { name: "Name" }).fill("Layla Morcant");
  await page.getByRole("button", { name: "Create my account" }).click();

  await page.getByRole("button", { name: /^Increase party size/i }).click({ clickCount: 2 });
  await page.getByRole("button", { name: /^Request a table for 4/ }).click();

  await expect(page.getByRole("heading", { name: /^Table for 4/ })).toBeVisible();
  const rows = await queryDatabase(
    `SELECT display_name, birth_date::text, party_size, status
     FROM bookings JOIN profiles ON profiles.id = profile_id WHERE email = 'layla@example.com'`,
  );
  expect(rows).toEqual([
    { display_name: "Layla Morcant", birth_date: "1994-03-14", party_size: 4, status: "requested" },
  ]);
});

test("a guest recovers from an SMTP outage, a wrong code and an expired code", async ({
  page,
  api,
  openApp,
}) => {
  await api.request("POST", "/dev/email-outage", { body: { enabled: true } });
  await openApp("/profile");
  await page.getByRole("button", { name: "Sign in" }).click();
  await submitEmail(page, " Nadia@Example.com");
  await expect(page.getByRole("alert")).toHaveText(/couldn.t send the email/);
  await api.request("POST", "/dev/email-outage", { body: { enabled: false } });
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  await enterWrongCode(page, api, LOGINS.guest);
  await expect(page.getByRole("alert")).toHaveText(/4 tries left/);

  await api.setClock("2027-01-15T21:55:00+04:00");
  await enterEmailedCode(page, api, LOGINS.guest);
  await expect(page.getByRole("alert")).toHaveText(/expired/);
  await page.getByRole("button", { name: "Send a new code" }).click();
  await expect(page.getByText(/We sent a new code/)).toBeVisible();
  await enterEmailedCode(page, api, LOGINS.guest);

  await expect(page.getByText("Nadia Halabi")).toBeVisible();
});

test("a manager is asked for the second factor", async ({ page, api, openApp }) => {
  await openApp("/profile");
  await page.getByRole("button", { name: "Sign in" }).click();
  await signInThroughUi(page, api, LOGINS.manager);
  await expect(page.getByText("m•••@example.com")).toBeVisible();

  await enterEmailedCode(page, api, LOGINS.manager);

  await expect(page.getByRole("switch", { name: /Venue mode/ })).toBeVisible();
});

test("a guest who is made a manager mid-session is asked for the second factor", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await openApp("/profile", { signedInAs: LOGINS.secondGuest });
  await expect(page.getByText(LOGINS.secondGuest)).toBeVisible();
  // A start-up request after the change would open the second factor before the tap below.
  await page.waitForLoadState("networkidle");
  await queryDatabase(
    "SELECT link_manager(id, $1, 'office@example.com') FROM venues WHERE name = 'Ninth Dune'",
    [LOGINS.secondGuest],
  );

  await page.getByRole("switch", { name: "Booking updates" }).click();
  await enterEmailedCode(page, api, "office@example.com");

  await expect(page.getByRole("switch", { name: /Venue mode/ })).toBeVisible();
});

test("a manager's revoked session resumes the editor after both factors", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await openApp("/venue/event/new", { signedInAs: LOGINS.manager });
  await page.getByRole("textbox", { name: "Title" }).fill("Midnight Oud");
  await page.context().setOffline(true);
  await page.waitForLoadState("networkidle");
  await queryDatabase("DELETE FROM sessions");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await enterEmailedCode(page, api, LOGINS.manager);
  await expect(page.getByText("m•••@example.com")).toBeVisible();
  await enterEmailedCode(page, api, LOGINS.manager);

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Midnight Oud");
});

test("a revoked session leads to sign-in and back to the form, with its text", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await openApp("/", { signedInAs: LOGINS.secondGuest });
  await tapBookTable(page);
  await page.getByRole("textbox", { name: /^Note/ }).fill("Near the band, please");
  await page.waitForLoadState("networkidle");
  await queryDatabase("DELETE FROM sessions");

  await page.getByRole("button", REQUEST_BUTTON).click();
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeVisible();
  await page.getByRole("button", { name: "Email me a code" }).click();
  await enterEmailedCode(page, api, LOGINS.secondGuest);

  await expect(page.getByRole("textbox", { name: /^Note/ })).toHaveValue("Near the band, please");
});
