/** Sample responses of the listings API. Times are around TEST_NOW, Friday 15 January, 21:40. */

/** Returns the ISO instant of "15 21:00": that day of January 2027, in Dubai. */
export function toJanuaryInstant(dayAndTime) {
  const [day, time] = dayAndTime.split(" ");
  return new Date(`2027-01-${day}T${time}+04:00`).toISOString();
}

export function buildListing(overrides) {
  return {
    id: "event-5",
    title: "Oud After Dark",
    kind: "live_music",
    performer: "Layal Qasrani Trio",
    startsAt: toJanuaryInstant("15 21:00"),
    endsAt: toJanuaryInstant("16 01:00"),
    venueId: "venue-1",
    venueName: "Copper Heron",
    district: "Business Bay",
    lat: 25.1857,
    lng: 55.2736,
    photoUrl: null,
    offerTitle: null,
    offerValidTo: null,
    ...overrides,
  };
}

export function buildPublicVenue(overrides) {
  return {
    id: "venue-1",
    name: "Copper Heron",
    type: "lounge",
    address: "Level 9, Marasi Drive",
    district: "Business Bay",
    lat: 25.1857,
    lng: 55.2736,
    photos: [],
    ...overrides,
  };
}

export function buildPublicOffer(overrides) {
  return {
    id: "offer-1",
    venueId: "venue-1",
    eventId: "event-5",
    kind: "percent_off",
    title: "25% off food",
    terms: "Food only, dine-in.",
    referencePrice: "200.00",
    setPrice: null,
    percent: 25,
    savingAmount: "50.00",
    validFrom: toJanuaryInstant("15 21:00"),
    validTo: toJanuaryInstant("16 01:00"),
    maxPerGuestPerNight: 1,
    ...overrides,
  };
}

export function buildEventDetail(overrides) {
  const { id, venueId, title, kind, performer, startsAt, endsAt } = buildListing();
  return {
    id,
    venueId,
    title,
    kind,
    performer,
    startsAt,
    endsAt,
    description: "Oud, double bass and hand drums on the canal terrace.",
    status: "published",
    venue: buildPublicVenue(),
    offers: [buildPublicOffer()],
    ...overrides,
  };
}

export function buildRedemption(overrides) {
  return {
    id: "redemption-1",
    offerId: "offer-1",
    offerTitle: "25% off food",
    offerKind: "percent_off",
    venueId: "venue-1",
    venueName: "Copper Heron",
    savedAmount: "50.00",
    redeemedAt: toJanuaryInstant("15 21:10"),
    night: "2027-01-15",
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
