import { buildClosedPlan, buildPlan } from "../../dev/testing/plans";
import { buildMyNightsRows } from "./myNights";

const NOW = Date.parse("2027-01-15T21:40:00+04:00");
const ENDED_PLAN = buildClosedPlan({ id: "ended", winnerEventId: null });

function listKeys(itemsByList, showsEndedPlans = false) {
  const entries = ["upcoming", "past", "openPlans", "closedPlans"].map((name) => [
    name,
    { items: itemsByList[name] ?? [], hasNextPage: false },
  ]);
  return buildMyNightsRows(Object.fromEntries(entries), { showsEndedPlans, now: NOW }).map(
    (row) => row.key,
  );
}

test("there are no rows when every list is empty", () => {
  expect(listKeys({})).toEqual([]);
});

test("the sections are Upcoming, Plans and Past", () => {
  const keys = listKeys({
    upcoming: [{ id: "next" }],
    past: [{ id: "last" }],
    openPlans: [buildPlan()],
  });

  expect(keys).toEqual(["Upcoming", "next", "Plans", "plan-1", "Past", "last"]);
});

test("a closed plan is listed while its winning night is ahead", () => {
  expect(listKeys({ closedPlans: [buildClosedPlan()] })).toContain("plan-1");
});

test("ended plans are behind an expander", () => {
  expect(listKeys({ closedPlans: [ENDED_PLAN] }).at(-1)).toBe("closedPlans");
  expect(listKeys({ closedPlans: [ENDED_PLAN] }, true).at(-1)).toBe("ended");
});

test("an item that is in two lists has one row", () => {
  const booking = { id: "moved" };

  const keys = listKeys({
    upcoming: [booking],
    past: [booking],
    openPlans: [buildPlan()],
    closedPlans: [buildClosedPlan()],
  });

  expect(keys).toEqual([...new Set(keys)]);
});
