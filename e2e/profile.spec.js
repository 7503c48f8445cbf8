import { listStoredKeys } from "./support/accounts";
import { expect, LOGINS, test } from "./support/fixtures";

test("the name and a notification switch are saved", async ({ page, openApp, queryDatabase }) => {
  await openApp("/profile", { signedInAs: LOGINS.guest });

  await page.getByRole("switch", { name: "Messages from venues" }).click();
  await page.getByRole("button", { name: "Edit name" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("نادية حلبي");
  await page.getByRole("button", { name: "Save name" }).click();

  await expect(page.getByText("نادية حلبي")).toBeVisible();
  const sql = "SELECT display_name, notify_messages FROM profiles WHERE email = $1";
  expect(await queryDatabase(sql, [LOGINS.guest])).toEqual([
    { display_name: "نادية حلبي", notify_messages: false },
  ]);
});

test("signing out offline clears the phone, and the server on reconnecting", async ({
  page,
  openApp,
  queryDatabase,
}) => {
  await openApp("/profile", { signedInAs: LOGINS.guest });
  await expect(page.getByText("Nadia Halabi")).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByText("You’re signed out.")).toBeVisible();
  expect((await listStoredKeys(page)).filter((key) => /account/i.test(key))).toEqual([]);
  await page.context().setOffline(false);
  await expect.poll(() => queryDatabase("SELECT id FROM sessions")).toEqual([]);
});

test("Delete my data closes the account, and the job purges it", async ({
  page,
  api,
  openApp,
  queryDatabase,
}) => {
  await openApp("/profile", { signedInAs: LOGINS.guest });

  await page.getByRole("button", { name: "Delete my data" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete my data" }).click();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await api.setClock("2027-02-13T21:40:00+04:00");
  await api.runJobs();
  const sql = "SELECT email, display_name, birth_date FROM profiles WHERE purged_at IS NOT NULL";
  expect(await queryDatabase(sql)).toEqual([
    { email: null, display_name: "Deleted guest", birth_date: null },
  ]);
});
