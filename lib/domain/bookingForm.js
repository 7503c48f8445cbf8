import { z } from "zod/v3";

import { getBookingTimeError, isEventOnNight } from "./bookingTimes";
import { getDubaiDate, toNightInstant } from "./dubaiTime";
import { hasEnded } from "./slots";
import { createTextSchema, normalizeDigits } from "./text";

export const MIN_PARTY_SIZE = 1;
export const MAX_PARTY_SIZE = 20;
export const MAX_NOTE_LENGTH = 300;
export const MAX_REASON_LENGTH = 300;

const DEFAULT_PARTY_SIZE = 2;

/** getNow is read at each validation, because the selected time may pass while the form is open. */
export function createBookingSchema(getNow) {
  return z
    .object({
      night: z.string().date(),
      time: z.string({ message: "Pick a time." }).time("Pick a time."),
      partySize: z.number().int().min(MIN_PARTY_SIZE).max(MAX_PARTY_SIZE),
      note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
    })
    .superRefine(({ night, time }, context) => {
      const message = getBookingTimeError(toNightInstant(night, time), getNow());
      if (message) context.addIssue({ code: "custom", path: ["time"], message });
    });
}

/** The optional reason of a decline or a chat report. */
export const reasonSchema = z.object({
  reason: createTextSchema({ maxLength: MAX_REASON_LENGTH }),
});

/** Returns the party size in a route parameter, limited to the permitted range. */
export function parsePartySize(parameter) {
  const partySize = Number.parseInt(normalizeDigits(String(parameter)), 10);
  if (Number.isNaN(partySize)) return DEFAULT_PARTY_SIZE;
  return Math.min(Math.max(partySize, MIN_PARTY_SIZE), MAX_PARTY_SIZE);
}

/** Returns the body of POST /bookings, without its id. 00:30 falls on the date after night. */
export function buildBookingRequest({ night, time, partySize, note }, { venueId, event }) {
  return {
    venueId,
    eventId: isEventOnNight(event, night) ? event.id : null,
    date: getDubaiDate(toNightInstant(night, time)),
    time,
    partySize,
    note,
  };
}

/** Returns the form's route for booking again. Until its event ends, the event and plan carry over. */
export function buildRebookingHref({ venueId, partySize }, { event, planToken, now }) {
  const params = { venueId, partySize };
  if (event && !hasEnded(event, now)) {
    params.eventId = event.id;
    if (planToken) params.planToken = planToken;
  }
  return { pathname: "/booking/new", params };
}
