import { z } from "zod/v3";

import { getDubaiDate } from "./dubaiTime";

/** @typedef {{ day: string, month: string, year: string }} DateParts */

const MINIMUM_AGE = 21;
const MAXIMUM_AGE = 120;
const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

/** Counts completed years. A 29 February birthday completes on 1 March in common years. */
export function calculateAge(birthDate, today) {
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (isBeforeBirthday ? 1 : 0);
}

/** The rule of server/sahra/accounts/age.py: birthDate is "YYYY-MM-DD", now is an instant. */
export function isOfAge(birthDate, now) {
  return calculateAge(birthDate, getDubaiDate(now)) >= MINIMUM_AGE;
}

/** @param {DateParts} parts */
export function joinDateParts({ day, month, year }) {
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/** @returns {DateParts} empty parts when date is null */
export function splitDate(date) {
  const [year = "", month = "", day = ""] = date?.split("-") ?? [];
  return { day, month, year };
}

/** Returns the number of a month from at least three letters of its English name, or 0. */
export function parseMonthName(text) {
  const prefix = text.toLowerCase();
  if (prefix.length < 3) return 0;
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix)) + 1;
}

/** Returns the first typing error in parts as { part, message }, or null for a plausible date. */
export function findTypingError(parts, now) {
  const [day, month, year] = [parts.day, parts.month, parts.year].map(Number);
  if (!(day >= 1 && day <= 31)) return { part: "day", message: "Enter a day from 1 to 31." };
  if (!(month >= 1 && month <= 12)) {
    return { part: "month", message: "Enter a month from 1 to 12." };
  }
  if (!/^[0-9]{4}$/.test(parts.year)) {
    return { part: "year", message: "Enter the year with four digits, like 1994." };
  }

  const today = getDubaiDate(now);
  const birthDate = joinDateParts(parts);
  if (birthDate > today) {
    return { part: "year", message: "That date is in the future. Check the year." };
  }
  if (calculateAge(birthDate, today) > MAXIMUM_AGE) {
    return { part: "year", message: "That’s over 120 years ago. Check the year." };
  }

  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day > dayCount) {
    const monthName = MONTH_NAMES[month - 1];
    return { part: "day", message: `${monthName} ${year} has ${dayCount} days. Check the day.` };
  }
  return null;
}

/** Validates DateParts into "YYYY-MM-DD". An age under 21 is valid here: see isOfAge. */
export function createBirthDateSchema(getNow) {
  return z
    .object({ day: z.string(), month: z.string(), year: z.string() })
    .superRefine((parts, context) => {
      const error = findTypingError(parts, getNow());
      if (error) context.addIssue({ code: "custom", path: [error.part], message: error.message });
    })
    .transform(joinDateParts);
}

export function createAgeGateSchema(getNow) {
  return z.object({ birthDate: createBirthDateSchema(getNow) });
}
