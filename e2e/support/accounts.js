import { expect } from "@playwright/test";

export function getCodeField(page) {
  return page.getByRole("textbox", { name: "6-digit code" });
}

/** Types digits (DDMMYYYY) key by key, relying on the focus to advance, and continues. */
export async function passAgeGate(page, digits = "14031994") {
  await page.getByRole("textbox", { name: "Day" }).click();
  await page.keyboard.type(digits);
  await page.getByRole("button", { name: "Continue" }).click();
}

export async function submitEmail(page, email) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
}

/** Waits until the code on screen has been sent, then enters it. */
export async function enterEmailedCode(page, api, email) {
  await expect(page.getByText(/^Resend (in|code)/)).toBeVisible();
  await getCodeField(page).fill(await api.readEmailCode(email));
}

/** Completes the first factor on an open sign-in screen. */
export async function signInThroughUi(page, api, email) {
  await submitEmail(page, email);
  await enterEmailedCode(page, api, email);
}

export async function enterWrongCode(page, api, email) {
  const code = await api.readEmailCode(email);
  await getCodeField(page).fill(code === "000000" ? "000001" : "000000");
}

/** Returns the keys that the app has stored, without those of the preview's own adapters. */
export function listStoredKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => !key.startsWith("preview:")),
  );
}
