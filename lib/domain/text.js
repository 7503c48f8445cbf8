import { z } from "zod/v3";

/** Replaces Arabic-Indic (U+0660–0669) and Persian (U+06F0–06F9) digits with ASCII digits. */
export function normalizeDigits(text) {
  // In both ranges the low four bits of the code point are the digit's value.
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
}

/** Returns only the digits of text, in ASCII. */
export function extractDigits(text) {
  return normalizeDigits(text).replace(/[^0-9]/g, "");
}

/** Counts Unicode code points, as the server does; String.length counts UTF-16 units. */
export function countCodePoints(text) {
  return Array.from(text).length;
}

/** "1 guest", "4 guests" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}

/** Trimmed text of at most maxLength code points. With requiredMessage, empty text is invalid. */
export function createTextSchema({ maxLength, requiredMessage }) {
  return z
    .string()
    .trim()
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Keep this to ${formatCount(maxLength, "character")} or fewer.`,
    );
}

/** Joins the truthy details into one line: "Lounge · Business Bay". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ");
}
