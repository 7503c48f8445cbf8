import {
  formatDate,
  formatDayAndTime,
  formatTime,
  getNight,
  getNightEnd,
  getNightStart,
} from "./dubaiTime";

/** @returns {"upcoming" | "valid" | "ended"} */
export function getOfferPhase(offer, now) {
  if (now < Date.parse(offer.validFrom)) return "upcoming";
  return now < Date.parse(offer.validTo) ? "valid" : "ended";
}

/** "01:00" within the current night, otherwise "Sat 16 Jan, 21:00". */
export function formatOfferInstant(instant, now) {
  const night = getNight(now);
  const time = Date.parse(instant);
  const isCurrentNight = getNightStart(night) <= time && time <= getNightEnd(night);
  return isCurrentNight ? formatTime(instant) : formatDayAndTime(instant);
}

/** "from 21:00", "until 01:00", "until Sun 31 Jan" or "ended". */
export function formatOfferValidity(offer, now) {
  const phase = getOfferPhase(offer, now);
  if (phase === "ended") return "ended";
  if (phase === "upcoming") return `from ${formatOfferInstant(offer.validFrom, now)}`;

  // validTo is exclusive: an offer that ends at 06:00 belongs to the night before.
  const lastNight = getNight(Date.parse(offer.validTo) - 1);
  return `until ${lastNight === getNight(now) ? formatTime(offer.validTo) : formatDate(lastNight)}`;
}

/** "Once per guest per night." */
export function formatOfferLimit({ maxPerGuestPerNight }) {
  const frequency = { 1: "Once", 2: "Twice" }[maxPerGuestPerNight];
  return `${frequency ?? `Up to ${maxPerGuestPerNight} times`} per guest per night.`;
}

/**
 * Returns what the ticket shows. redemptions are tonight's, newest first; one made at or after
 * shownSince was confirmed while the guest was showing the code.
 * @returns {"redeemed" | "used" | "upcoming" | "valid" | "ended"}
 */
export function getTicketStatus({ offer, redemptions, shownSince, now }) {
  const [lastRedemption] = redemptions;
  if (lastRedemption && Date.parse(lastRedemption.redeemedAt) >= shownSince) return "redeemed";
  return redemptions.length >= offer.maxPerGuestPerNight ? "used" : getOfferPhase(offer, now);
}
