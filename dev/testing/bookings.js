export const BOOKING_ID = "booking-1";

export const BOOKED_EVENT = {
  id: "event-1",
  title: "Oud After Dark",
  kind: "live_music",
  startsAt: "2027-01-15T21:00:00+04:00",
  endsAt: "2027-01-16T01:00:00+04:00",
};

/** Nadia's request for 4 at 22:30 on the night of TEST_NOW. */
export function buildBooking(overrides = {}) {
  return {
    id: BOOKING_ID,
    venueId: "venue-1",
    eventId: BOOKED_EVENT.id,
    date: "2027-01-15",
    time: "22:30",
    startsAt: "2027-01-15T22:30:00+04:00",
    night: "2027-01-15",
    partySize: 4,
    note: "",
    status: "requested",
    declineReason: null,
    createdAt: "2027-01-15T21:28:00+04:00",
    updatedAt: "2027-01-15T21:34:00+04:00",
    confirmedAt: overrides.status === "confirmed" ? "2027-01-15T21:34:00+04:00" : null,
    arrivedAt: null,
    guestName: "Nadia Halabi",
    venue: {
      id: "venue-1",
      name: "Copper Heron",
      address: "Marasi Drive",
      district: "Business Bay",
      photoUrl: null,
    },
    event: BOOKED_EVENT,
    notice: null,
    unreadCount: 0,
    savedAmount: null,
    nearbyGuestCount: null,
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    bookingId: BOOKING_ID,
    sequence,
    side: "venue",
    body: "Shall we bring a candle?",
    sentAt: "2027-01-15T21:35:00+04:00",
    readAt: null,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
