import fc from "fast-check";

import { buildClosedPlan, buildOption, buildPlan } from "../../dev/testing/plans";
import {
  applyCounts,
  buildBookingHref,
  findLeader,
  formatSharedNight,
  isPlanCurrent,
  keepNewerCounts,
  planFormSchema,
} from "./plans";

const NOW = Date.parse("2027-01-15T21:40:00+04:00");

function buildFrame(revision) {
  return { revision, memberCount: 9, counts: [{ optionId: "option-1", voteCount: revision }] };
}

test("frames in any order leave the counts of the latest revision", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 4, max: 50 }), { minLength: 1 }), (revisions) => {
      const plan = revisions.map(buildFrame).reduce(applyCounts, buildPlan());
      expect(plan.options[0].voteCount).toBe(Math.max(...revisions));
    }),
  );
});

test("a response that a frame overtook keeps the frame's counts and its own vote", () => {
  const cachedPlan = applyCounts(buildPlan(), buildFrame(5));

  const plan = keepNewerCounts(cachedPlan, buildPlan({ revision: 4, votedOptionId: "option-1" }));

  expect([plan.options[0].voteCount, plan.votedOptionId]).toEqual([5, "option-1"]);
});

test("the earlier option leads a tie", () => {
  const plan = buildPlan({ options: [buildOption(1, "First", 2), buildOption(2, "Second", 2)] });

  expect(findLeader(plan, NOW).id).toBe("option-1");
});

test("a cancelled option does not lead", () => {
  const options = [buildOption(1, "Cancelled", 5, { isCancelled: true }), buildOption(2, "Listed")];

  expect(findLeader(buildPlan({ options }), NOW).id).toBe("option-2");
});

test.each([
  ["2027-01-16T00:30:00+04:00", "Tonight"],
  ["2027-01-16T13:00:00+04:00", null],
])("with a second option at %s the shared night is %s", (startsAt, expected) => {
  const options = [buildOption(1, "First"), buildOption(2, "Second", 0, { startsAt })];

  expect(formatSharedNight(buildPlan({ options }), NOW)).toBe(expected);
});

test("a closed plan is current until its winner ends", () => {
  const endTime = Date.parse("2027-01-15T23:00:00Z");

  expect([endTime - 1, endTime].map((now) => isPlanCurrent(buildClosedPlan(), now))).toEqual([
    true,
    false,
  ]);
});

test("the party size of a large plan stops at 20", () => {
  expect(buildBookingHref(buildClosedPlan({ memberCount: 35 })).params.partySize).toBe(20);
});

test.each([
  ["🎉".repeat(60), true],
  ["x".repeat(61), false],
  ["   ", false],
])("the validity of the title %p is %p", (title, expected) => {
  expect(planFormSchema.safeParse({ title }).success).toBe(expected);
});
