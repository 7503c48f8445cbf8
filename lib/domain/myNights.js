import { isPlanCurrent } from "./plans";

const createHeading = (label) => ({ type: "heading", key: label, label });
const createHint = (label) => ({ type: "hint", key: label, label });
const createExpander = (listName, label) => ({ type: "expander", key: listName, listName, label });
const createBookingRow = (booking) => ({ type: "booking", key: booking.id, booking });
const createPlanRow = (plan) => ({ type: "plan", key: plan.id, plan });

/** The lists refetch separately, so an item that moves between two may briefly be in both. */
function excludeItems(items, excludedItems) {
  const excludedIds = new Set(excludedItems.map((item) => item.id));
  return items.filter((item) => !excludedIds.has(item.id));
}

function buildUpcomingRows(bookings, hasNextPage) {
  return [
    createHeading("Upcoming"),
    ...bookings.map(createBookingRow),
    bookings.length === 0 && createHint("No table booked yet."),
    hasNextPage && createExpander("upcoming", "Show more bookings"),
  ];
}

function buildPlanRows({ openPlans, closedPlans }, showsEndedPlans, now) {
  const plans = [...excludeItems(openPlans.items, closedPlans.items), ...closedPlans.items];
  const currentPlans = plans.filter((plan) => isPlanCurrent(plan, now));
  const endedPlans = excludeItems(plans, currentPlans);
  const hasHiddenPlans = closedPlans.hasNextPage || (!showsEndedPlans && endedPlans.length > 0);

  return [
    createHeading("Plans"),
    ...currentPlans.map(createPlanRow),
    currentPlans.length === 0 && createHint("Can’t agree where to go? Let your friends vote."),
    openPlans.hasNextPage && createExpander("openPlans", "Show more plans"),
    ...(showsEndedPlans ? endedPlans.map(createPlanRow) : []),
    hasHiddenPlans &&
      createExpander("closedPlans", showsEndedPlans ? "Show older plans" : "Show ended plans"),
  ];
}

/**
 * Returns the rows of the Upcoming, Plans and Past sections, or none when every list is empty.
 *
 * @param {Record<"upcoming" | "past" | "openPlans" | "closedPlans", { items: object[], hasNextPage: boolean }>} lists
 */
export function buildMyNightsRows(lists, { showsEndedPlans, now }) {
  if (Object.values(lists).every((list) => list.items.length === 0)) return [];
  const pastBookings = lists.past.items;

  return [
    ...buildUpcomingRows(
      excludeItems(lists.upcoming.items, pastBookings),
      lists.upcoming.hasNextPage,
    ),
    ...buildPlanRows(lists, showsEndedPlans, now),
    pastBookings.length > 0 && createHeading("Past"),
    ...pastBookings.map(createBookingRow),
  ].filter(Boolean);
}
