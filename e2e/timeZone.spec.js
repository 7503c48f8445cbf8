import { expect, LOGINS, test } from "./support/fixtures";
import { findTonightEvent, getOfferPath } from "./support/listings";
import { findSeededPlan } from "./support/plans";

test.use({ timezoneId: "Europe/London" });

test("on a phone in London, each screen with times labels them", async ({ page, api, openApp }) => {
  const { token } = await openApp("/", { signedInAs: LOGINS.guest });
  const event = await findTonightEvent(api, "Oud After Dark");
  const planPath = `/plan/${(await findSeededPlan(api, token)).shareToken}`;
  const paths = [
    "/map",
    "/my-nights",
    "/savings",
    planPath,
    `${planPath}/add`,
    getOfferPath(event, "25% off food"),
  ];
  const label = page.getByText("Dubai time").and(page.locator(":not([aria-hidden=true] *)"));

  for (const path of paths) {
    await page.goto(path);
    await expect(label.filter({ visible: true }).first(), path).toBeVisible();
  }
});
