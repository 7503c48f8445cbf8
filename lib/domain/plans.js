import { z } from "zod/v3";

import { MAX_PARTY_SIZE } from "./bookingForm";
import { formatNight, getNight } from "./dubaiTime";
import { hasEnded } from "./slots";
import { createTextSchema, formatCount } from "./text";

export const MAX_PLAN_TITLE_LENGTH = 60;
export const MAX_OPTION_COUNT = 10;

export const planFormSchema = z.object({
  title: createTextSchema({
    maxLength: MAX_PLAN_TITLE_LENGTH,
    requiredMessage: "Give your plan a name.",
  }),
});

export function countVotes(plan) {
  return plan.options.reduce((total, option) => total + option.voteCount, 0);
}

/** Returns why an option's event takes no votes, "Cancelled" or "Ended", or null if it does. */
export function getUnavailableLabel(event, now) {
  if (event.isCancelled) return "Cancelled";
  return hasEnded(event, now) ? "Ended" : null;
}

/** Returns the options by descending vote count. A tie keeps the order in which they were added. */
export function rankOptions(options) {
  return [...options].sort((left, right) => right.voteCount - left.voteCount);
}

/** Returns the leading option among those that can still be attended, if there is one. */
export function findLeader(plan, now) {
  return rankOptions(plan.options).find((option) => !getUnavailableLabel(option.event, now));
}

export function findOptionByEventId(plan, eventId) {
  return plan.options.find((option) => option.eventId === eventId);
}

export function findWinner(plan) {
  return findOptionByEventId(plan, plan.winnerEventId);
}

/** True while the plan is open or its winning night is not over. */
export function isPlanCurrent(plan, now) {
  const winner = findWinner(plan);
  return plan.status === "open" || (winner !== undefined && !hasEnded(winner.event, now));
}

/** Returns "Tonight" or "Sat 16 Jan" when all options share that night, otherwise null. */
export function formatSharedNight(plan, now) {
  const nights = new Set(plan.options.map((option) => getNight(option.event.startsAt)));
  return nights.size === 1 ? formatNight([...nights][0], now) : null;
}

/** "3 options · 7 votes", "Winner: Dune Frequency" or "Plan ended" */
export function summarizePlan(plan) {
  if (plan.status === "open") {
    return `${formatCount(plan.options.length, "option")} · ${formatCount(countVotes(plan), "vote")}`;
  }
  const winner = findWinner(plan);
  return winner ? `Winner: ${winner.event.title}` : "Plan ended";
}

export function buildShareMessage(plan) {
  return `Help me pick the night for “${plan.title}”. Vote in Sahra: ${plan.shareUrl}`;
}

/** Applies a `plan.counts` frame to plan, unless plan already has that revision or a later one. */
export function applyCounts(plan, { revision, memberCount, counts }) {
  if (revision <= plan.revision) return plan;
  const options = plan.options.map((option) => ({
    ...option,
    voteCount: counts.find((count) => count.optionId === option.id)?.voteCount ?? 0,
  }));
  return { ...plan, revision, memberCount, options };
}

/** Returns receivedPlan with the counts of cachedPlan if a frame overtook the response. */
export function keepNewerCounts(cachedPlan, receivedPlan) {
  if (!cachedPlan) return receivedPlan;
  const counts = cachedPlan.options.map(({ id, voteCount }) => ({ optionId: id, voteCount }));
  return applyCounts(receivedPlan, { ...cachedPlan, counts });
}

/** False without a booking, and after one that was declined, cancelled or missed. */
export function hasActiveBooking(plan) {
  return ["requested", "confirmed", "arrived"].includes(plan.booking?.status);
}

/** Returns the booking form's route for the winner, with a seat for every member. */
export function buildBookingHref(plan) {
  const { event } = findWinner(plan);
  const partySize = Math.min(plan.memberCount, MAX_PARTY_SIZE);
  return {
    pathname: "/booking/new",
    params: { venueId: event.venueId, eventId: event.id, partySize, planToken: plan.shareToken },
  };
}
