import { z } from "zod/v3";

import {
  addDays,
  DAY_MS,
  formatDate,
  formatTime,
  getDubaiDate,
  getNight,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toNightInstant,
} from "./dubaiTime";
import { EVENT_KINDS } from "./eventKinds";
import { createTextSchema } from "./text";

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_OFFERS_PER_EVENT = 10;
export const MAX_WEEK_COUNT = 26;

const WEEK_MS = 7 * DAY_MS;
const DEFAULT_START_TIME = "21:00";
const DEFAULT_DURATION_MS = 4 * HOUR_MS;
const DEFAULT_WEEK_COUNT = 4;
const EDITABLE_FIELDS = ["title", "kind", "performer", "startsAt", "endsAt", "description"];

function toIsoString(instant) {
  return new Date(instant).toISOString();
}

function getDuration({ startsAt, endsAt }) {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** offers holds the API's offer fields, which the offer editor has validated. */
const eventFormSchema = z
  .object({
    title: createTextSchema({ maxLength: 80, requiredMessage: "Give the night a title." }),
    kind: z.enum(EVENT_KINDS.map((kind) => kind.value)),
    performer: createTextSchema({ maxLength: 80 }),
    startsAt: z.string(),
    endsAt: z.string(),
    description: createTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
    isWeekly: z.boolean(),
    weekCount: z.number().int().min(2).max(MAX_WEEK_COUNT),
    offers: z.array(z.object({}).passthrough()).max(MAX_OFFERS_PER_EVENT),
  })
  .refine((values) => getDuration(values) > 0, {
    path: ["endsAt"],
    message: "The end must be after the start.",
  })
  .refine((values) => getDuration(values) <= DAY_MS, {
    path: ["endsAt"],
    message: "An event can last up to 24 hours.",
  });

/** Refuses an event that ends at or before now, unless it ends at storedEndsAt as it did before. */
export function createEventFormSchema({ now, storedEndsAt }) {
  return eventFormSchema.refine(
    ({ endsAt }) => Date.parse(endsAt) > now || Date.parse(endsAt) === Date.parse(storedEndsAt),
    { path: ["startsAt"], message: "That’s in the past. Choose a later start." },
  );
}

/** Returns the first instant after startsAt with the Dubai time endTime ("HH:mm"). */
export function resolveEndsAt(startsAt, endTime) {
  const sameDayEnd = toInstant(getDubaiDate(startsAt), endTime);
  return toIsoString(sameDayEnd > Date.parse(startsAt) ? sameDayEnd : sameDayEnd + DAY_MS);
}

/** Shifts the validity with the event's start. One that ended with the event still does. */
function moveOffer(offer, previous, current) {
  const offset = Date.parse(current.startsAt) - Date.parse(previous.startsAt);
  const validFrom = Date.parse(offer.validFrom) + offset;
  const endsWithEvent =
    Date.parse(offer.validTo) === Date.parse(previous.endsAt) &&
    Date.parse(current.endsAt) > validFrom;
  const validTo = endsWithEvent ? current.endsAt : Date.parse(offer.validTo) + offset;
  return { ...offer, validFrom: toIsoString(validFrom), validTo: toIsoString(validTo) };
}

/** Returns the startsAt, endsAt and offers of values after its start or end time has changed. */
export function rescheduleEvent(
  values,
  { startsAt = values.startsAt, endTime = formatTime(values.endsAt) },
) {
  const times = { startsAt: toIsoString(startsAt), endsAt: resolveEndsAt(startsAt, endTime) };
  return { ...times, offers: values.offers.map((offer) => moveOffer(offer, values, times)) };
}

export function toEventFormValues(event) {
  return {
    title: event.title,
    kind: event.kind,
    performer: event.performer ?? "",
    startsAt: toIsoString(event.startsAt),
    endsAt: toIsoString(event.endsAt),
    description: event.description,
    isWeekly: false,
    weekCount: DEFAULT_WEEK_COUNT,
    offers: event.offers,
  };
}

export function createNewEventValues(now) {
  const tonightStart = toNightInstant(getNight(now), DEFAULT_START_TIME);
  const startsAt = tonightStart > now ? tonightStart : tonightStart + DAY_MS;
  const endsAt = startsAt + DEFAULT_DURATION_MS;
  const kind = EVENT_KINDS[0].value;
  return toEventFormValues({ title: "", kind, startsAt, endsAt, description: "", offers: [] });
}

/** Copies event and its offers to the same weekday, in the first later week that lies ahead. */
export function createDuplicateValues(event, now) {
  const startTime = Date.parse(event.startsAt);
  const weekOffset = Math.max(Math.floor((now - startTime) / WEEK_MS), 0) + 1;
  const offers = event.offers.map(({ id, ...offer }) => offer);
  const values = toEventFormValues({ ...event, offers });
  const startsAt = toIsoString(startTime + weekOffset * WEEK_MS);
  return { ...values, ...rescheduleEvent(values, { startsAt }) };
}

export function toEventCreateBody({ isWeekly, weekCount, ...fields }, { id, status }) {
  return { ...fields, id, status, weekCount: isWeekly ? weekCount : 1 };
}

/** Returns only the changed fields, so an edit of a series keeps each night's other differences. */
export function getEventChanges(initialValues, values) {
  const changedNames = [...EDITABLE_FIELDS, "offers"].filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
  // The server pairs a new start with the stored end unless it receives both.
  if (changedNames.includes("startsAt")) changedNames.push("endsAt");
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}

/** "4 h" or "3 h 30 min" */
export function formatDuration(times) {
  const minuteCount = Math.round(getDuration(times) / MINUTE_MS);
  const hours = minuteCount >= 60 && `${Math.floor(minuteCount / 60)} h`;
  const minutes = minuteCount % 60 > 0 && `${minuteCount % 60} min`;
  return [hours, minutes].filter(Boolean).join(" ");
}

/** "Every Friday until 5 Feb" */
export function describeWeeklyRepeat({ startsAt, weekCount }) {
  const firstNight = getNight(startsAt);
  const lastNight = addDays(firstNight, 7 * (weekCount - 1));
  return `Every ${formatDate(firstNight, "dddd")} until ${formatDate(lastNight, "D MMM")}`;
}
