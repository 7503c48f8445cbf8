import { z } from "zod/v3";

import { addDays, formatDate, getNight, getNightEnd, getNightStart } from "./dubaiTime";
import { parseAmount, toDecimalString, toFils } from "./money";
import { createTextSchema, normalizeDigits } from "./text";

export const MAX_TERMS_LENGTH = 500;
export const MAX_NIGHTLY_LIMIT = 20;
const DEFAULT_VALIDITY_NIGHT_COUNT = 30;

export const OFFER_KINDS = [
  {
    value: "two_for_one",
    label: "2 for 1",
    exampleTitle: "2 for 1 cocktails",
    priceHint: "The price of the one that’s free",
  },
  {
    value: "set_price",
    label: "Set price",
    exampleTitle: "Set menu AED 149",
    priceHint: "Without the offer",
  },
  {
    value: "percent_off",
    label: "Percent off",
    exampleTitle: "25% off food",
    priceHint: "A typical bill",
  },
];

function parsePercent(typedText) {
  const text = normalizeDigits(typedText).replace(/[%٪]/, "").trim();
  const percent = /^\d{1,2}$/.test(text) ? Number(text) : 0;
  return percent >= 1 && percent <= 90 ? percent : null;
}

/** Parses the typed prices that the kind uses. errors holds text for the user by field name. */
function parsePricing({ kind, referencePrice, setPrice, percent }) {
  const reference = parseAmount(referencePrice);
  const pricing = { kind, referencePrice: reference.amount, setPrice: null, percent: null };
  const errors = {};

  if (reference.error) errors.referencePrice = reference.error;
  else if (toFils(reference.amount) === 0)
    errors.referencePrice = "Enter a usual price above zero.";

  if (kind === "set_price") {
    const { amount, error } = parseAmount(setPrice);
    pricing.setPrice = amount;
    if (error) errors.setPrice = error;
    else if (!errors.referencePrice && toFils(amount) >= toFils(reference.amount)) {
      errors.setPrice = "The offer price must be less than the usual price.";
    }
  }
  if (kind === "percent_off") {
    pricing.percent = parsePercent(percent);
    if (pricing.percent === null) errors.percent = "Enter a whole number from 1 to 90.";
  }
  return { pricing, errors };
}

/** Turns the form's values into the API's offer fields. */
export const offerFormSchema = z
  .object({
    kind: z.enum(OFFER_KINDS.map((kind) => kind.value)),
    title: createTextSchema({ maxLength: 60, requiredMessage: "Give the offer a title." }),
    terms: createTextSchema({ maxLength: MAX_TERMS_LENGTH }),
    referencePrice: z.string(),
    setPrice: z.string(),
    percent: z.string(),
    validFrom: z.string(),
    validTo: z.string(),
    maxPerGuestPerNight: z.number().int().min(1).max(MAX_NIGHTLY_LIMIT),
    active: z.boolean(),
  })
  .superRefine((values, context) => {
    const { errors } = parsePricing(values);
    if (Date.parse(values.validTo) <= Date.parse(values.validFrom)) {
      errors.validTo = "The offer must end after it starts.";
    }
    for (const [name, message] of Object.entries(errors)) {
      context.addIssue({ code: "custom", path: [name], message });
    }
  })
  .transform((values) => ({ ...values, ...parsePricing(values).pricing }));

/** offerFormSchema for an offer of one event, whose validity must overlap the event. */
export function createEventOfferSchema({ startsAt, endsAt }) {
  return offerFormSchema
    .refine((offer) => Date.parse(offer.validFrom) < Date.parse(endsAt), {
      path: ["validFrom"],
      message: "The offer must start before the event ends.",
    })
    .refine((offer) => Date.parse(offer.validTo) > Date.parse(startsAt), {
      path: ["validTo"],
      message: "The offer must end after the event starts.",
    });
}

/** Previews the savingAmount that the server stores for the offer, rounded half up to 0.01. */
export function computeSavingAmount({ kind, referencePrice, setPrice, percent }) {
  const referenceFils = toFils(referencePrice);
  if (kind === "two_for_one") return toDecimalString(referenceFils);
  if (kind === "set_price") return toDecimalString(Math.max(referenceFils - toFils(setPrice), 0));
  return toDecimalString(Math.floor((referenceFils * percent + 50) / 100));
}

/** Returns the saving for the typed form values, or null while a price is missing or invalid. */
export function previewSavingAmount(values) {
  const { pricing, errors } = parsePricing(values);
  return Object.keys(errors).length === 0 ? computeSavingAmount(pricing) : null;
}

function toTypedAmount(amount) {
  return amount?.replace(/\.00$/, "") ?? "";
}

/** offer may be partial: a new offer has only validFrom and validTo. */
export function toOfferFormValues(offer) {
  return {
    kind: offer.kind ?? "two_for_one",
    title: offer.title ?? "",
    terms: offer.terms ?? "",
    referencePrice: toTypedAmount(offer.referencePrice),
    setPrice: toTypedAmount(offer.setPrice),
    percent: String(offer.percent ?? ""),
    validFrom: new Date(offer.validFrom).toISOString(),
    validTo: new Date(offer.validTo).toISOString(),
    maxPerGuestPerNight: offer.maxPerGuestPerNight ?? 1,
    active: offer.active ?? true,
  };
}

/** The validity proposed for a new offer of the whole venue. */
export function getDefaultValidity(now) {
  const night = getNight(now);
  return {
    validFrom: getNightStart(night),
    validTo: getNightEnd(addDays(night, DEFAULT_VALIDITY_NIGHT_COUNT - 1)),
  };
}

/** @returns {"ended" | "paused" | "scheduled" | "running"} */
export function getOfferState(offer, now) {
  if (Date.parse(offer.validTo) <= now) return "ended";
  if (!offer.active) return "paused";
  return Date.parse(offer.validFrom) > now ? "scheduled" : "running";
}

/** "15 Jan – 13 Feb", the first and the last night of the validity. */
export function formatValidityNights({ validFrom, validTo }) {
  const nights = [getNight(validFrom), getNight(Date.parse(validTo) - 1)];
  return [...new Set(nights)].map((night) => formatDate(night, "D MMM")).join(" – ");
}
