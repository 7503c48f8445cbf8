import path from "node:path";

import { expect } from "@playwright/test";

import { getButton } from "./locators";

export function getCoverPath(name) {
  return path.resolve(__dirname, `../../assets/covers/${name}.webp`);
}

/** files are paths or Playwright file payloads. */
export async function pickPhotos(page, files) {
  const chooserPromise = page.waitForEvent("filechooser");
  await getButton(page, "Add photos").click();
  await (await chooserPromise).setFiles(files);
}

/** value is "2027-01-16T21:00" for a date and time, or "21:00" for a time. */
export async function pickDateTime(page, fieldLabel, value) {
  await getButton(page, new RegExp(`^${fieldLabel},`)).click();
  await page
    .getByLabel(value.includes("T") ? "Date and time" : "Time", { exact: true })
    .fill(value);
  await getButton(page, "Done").click();
  await expect(getButton(page, "Done")).toBeHidden();
}

/** Adds an active venue named Amber Yard to the manager with email, and returns its id. */
export async function addSecondVenue(queryDatabase, email) {
  const [{ id }] = await queryDatabase(
    "SELECT create_venue('Amber Yard', 'bar', '14 Al Mustaqbal Street', 25.2, 55.27, 'Downtown') AS id",
  );
  await queryDatabase("SELECT approve_venue($1), link_manager($1, $2)", [id, email]);
  return id;
}
