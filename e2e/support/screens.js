import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const SETTLE_DURATION_MS = 400;
const PHONE_VIEWPORT = { width: 390, height: 844 };

// The last variant is the state that tests run in.
const VARIANTS = [
  { name: "light", colorScheme: "light", viewport: PHONE_VIEWPORT },
  { name: "narrow", colorScheme: "dark", viewport: { width: 320, height: 640 } },
  { name: "dark", colorScheme: "dark", viewport: PHONE_VIEWPORT },
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves screenshots/<screenName>.{dark,light,narrow}.png and checks accessibility with axe. */
export async function captureScreen(page, screenName) {
  for (const { name, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // Images decode and entering animations finish without an event to wait for.
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${screenName}.${name}.png`) });
  }
  expect.soft(await listSeriousViolations(page), `axe findings on ${screenName}`).toEqual([]);
}

/** Waits until text is visible, then captures the screen. */
export async function captureWithText(page, text, screenName) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, screenName);
}
