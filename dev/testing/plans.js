export const PLAN_TOKEN = "a1B2c3D4e5F6g7H8i9J0kL";

/** An option whose event starts at 22:00 on the night of TEST_NOW. `key` makes its ids. */
export function buildOption(key, title, voteCount = 0, eventFields = {}) {
  const event = {
    id: `event-${key}`,
    title,
    kind: "dj",
    startsAt: "2027-01-15T18:00:00Z",
    endsAt: "2027-01-15T23:00:00Z",
    venueId: `venue-${key}`,
    venueName: "Ninth Dune",
    district: "Dubai Marina",
    photoUrl: null,
    isCancelled: false,
    ...eventFields,
  };
  return { id: `option-${key}`, eventId: event.id, event, voteCount };
}

/** An open plan as a member who did not create it sees it. */
export function buildPlan(fields = {}) {
  return {
    id: "plan-1",
    title: "Maya's birthday",
    shareToken: PLAN_TOKEN,
    shareUrl: `https://sahra.example.com/plan/${PLAN_TOKEN}`,
    status: "open",
    winnerEventId: null,
    revision: 3,
    memberCount: 4,
    isCreator: false,
    isMember: true,
    votedOptionId: null,
    options: [buildOption(1, "Dune Frequency", 1), buildOption(2, "Rosé Hour", 2)],
    booking: null,
    ...fields,
  };
}

export function buildClosedPlan(fields = {}) {
  return buildPlan({ status: "closed", winnerEventId: "event-2", ...fields });
}
