import {
  enterEmailedCode,
  enterWrongCode,
  getCodeField,
  passAgeGate,
  signInThroughUi,
  submitEmail,
} from "../support/accounts";
import { expect, LOGINS, test } from "../support/fixtures";
import { captureScreen } from "../support/screens";

const LONG_EMAIL = "alexandria.montgomery-fairweather.reservations@hospitality.example.com";

test("age gate", async ({ page, openApp }) => {
  await openApp("/", { isFreshInstall: true });
  await expect(page.getByRole("button", { name: "Continue" })).toBeVisible();
  await captureScreen(page, "age-gate");

  await passAgeGate(page, "31021994");
  await captureScreen(page, "age-gate-correction");

  await page.getByRole("textbox", { name: "Day" }).fill(`01/01/${new Date().getFullYear() - 18}`);
  await page.getByRole("button", { name: "Continue" }).click();
  await captureScreen(page, "age-gate-blocked");
});

test("sign-in and sign-up", async ({ page, api, openApp }) => {
  await openApp("/");
  await page.getByRole("button", { name: /^Oud After Dark/ }).click();
  await page.getByRole("button", { name: "Book a table" }).click();
  await captureScreen(page, "sign-in-email");

  await submitEmail(page, "layla@example.com");
  await getCodeField(page).fill("4092");
  await captureScreen(page, "sign-in-code");

  await enterWrongCode(page, api, "layla@example.com");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-wrong-code");

  await enterEmailedCode(page, api, "layla@example.com");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeVisible();
  await captureScreen(page, "sign-in-details");
});

test("sign-in failures", async ({ page, api, openApp }) => {
  await openApp("/sign-in");
  await api.request("POST", "/dev/email-outage", { body: { enabled: true } });
  await submitEmail(page, LONG_EMAIL);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-email-outage");

  await api.request("POST", "/dev/email-outage", { body: { enabled: false } });
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(getCodeField(page)).toBeVisible();
  await api.setClock("2027-01-15T22:00:00+04:00");
  await enterEmailedCode(page, api, LONG_EMAIL);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-expired-code");
});

test("manager", async ({ page, api, openApp }) => {
  await openApp("/profile");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen(page, "profile-signed-out");

  await page.getByRole("button", { name: "Sign in" }).click();
  await signInThroughUi(page, api, LOGINS.manager);
  await expect(page.getByText("m•••@example.com")).toBeVisible();
  await captureScreen(page, "sign-in-second-factor");

  await enterEmailedCode(page, api, LOGINS.manager);
  await expect(page.getByRole("button", { name: "Edit name" })).toBeVisible();
  await captureScreen(page, "profile-manager");
});

test("profile", async ({ page, api, openApp }) => {
  const token = await api.signIn(LONG_EMAIL, {
    displayName: "Alexandria Montgomery-Fairweather bint Abdulrahman Castellan",
    birthDate: "1994-03-14",
  });
  await openApp("/profile", { token });
  await page.getByRole("button", { name: "Edit name" }).click();
  await captureScreen(page, "profile-edit-name");
  await page.keyboard.press("Escape");

  await page.context().setOffline(true);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await captureScreen(page, "profile-offline");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: "Delete my data" }).click();
  await captureScreen(page, "profile-delete");
});

test("profile loading and failure", async ({ page, api, openApp }) => {
  const pendingRoutes = [];
  await page.route(`${api.url}/me`, (route) => pendingRoutes.push(route));
  await openApp("/profile", { signedInAs: LOGINS.guest });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "profile-loading");

  await page.route(`${api.url}/me`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "profile-failed");
});

test("legal documents", async ({ page, api, openApp }) => {
  await openApp("/legal/privacy");
  await expect(page.getByRole("heading", { name: "Privacy notice" })).toBeVisible();
  await captureScreen(page, "legal-privacy");

  await page.goto(`${api.url}/legal/delete-data`);
  await captureScreen(page, "legal-deletion-page");
});
