import { parseMonthName } from "./age";
import { extractDigits, normalizeDigits } from "./text";

/** @typedef {import("./age").DateParts} DateParts */

export const DATE_PART_NAMES = ["day", "month", "year"];
const PART_LENGTHS = { day: 2, month: 2, year: 4 };
// A larger first digit cannot start a two-digit value, so it completes the part.
const MAX_FIRST_DIGITS = { day: 3, month: 1 };
const SEPARATOR_AT_END = /[\s./,-]$/;

/**
 * Reads a whole date: 14/03/1994, 1994-03-14, 14031994, 14th March 1994 or March 14, 1994.
 * A numeric date is read day first, as is usual in Dubai.
 * @returns {DateParts | null}
 */
function parsePastedDate(text) {
  const normalizedText = normalizeDigits(text);
  const numbers = normalizedText.match(/[0-9]+/g) ?? [];
  const namedMonth = (normalizedText.match(/[a-z]+/gi) ?? []).map(parseMonthName).find(Boolean);

  if (namedMonth && numbers.length === 2) return orderParts(numbers[0], namedMonth, numbers[1]);
  if (numbers.length === 3) return orderParts(...numbers);
  if (numbers.length === 1 && numbers[0].length === 8) return parseCompactDate(numbers[0]);
  return null;
}

function orderParts(first, month, last) {
  const [day, year] = first.length === 4 ? [last, first] : [first, last];
  const parts = { day: day.padStart(2, "0"), month: String(month).padStart(2, "0"), year };
  return DATE_PART_NAMES.every((name) => parts[name].length <= PART_LENGTHS[name]) ? parts : null;
}

function parseCompactDate(digits) {
  // Digits 5 and 6 are a century in DDMMYYYY and a month in YYYYMMDD.
  return Number(digits.slice(4, 6)) > 12
    ? orderParts(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4))
    : orderParts(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
}

/**
 * Applies the new text of one field, and names the field that takes the focus next.
 * @returns {{ parts: DateParts, focusedPart: string }}
 */
export function applyDateInput(parts, partName, text) {
  const pastedParts = parsePastedDate(text);
  if (pastedParts) return { parts: pastedParts, focusedPart: "year" };

  const digits = extractDigits(text);
  const value = digits.slice(0, PART_LENGTHS[partName]);
  const nextPart = DATE_PART_NAMES[DATE_PART_NAMES.indexOf(partName) + 1];
  const isDeletion = text.length < parts[partName].length && parts[partName].startsWith(text);
  if (!nextPart || isDeletion || !isPartComplete(partName, value, text)) {
    return { parts: { ...parts, [partName]: value }, focusedPart: partName };
  }

  const nextParts = { ...parts, [partName]: value.padStart(2, "0") };
  // Digits typed faster than the focus moves belong to the next field.
  const overflow = digits.slice(value.length);
  return overflow && parts[nextPart] === ""
    ? applyDateInput(nextParts, nextPart, overflow)
    : { parts: nextParts, focusedPart: nextPart };
}

function isPartComplete(partName, value, text) {
  if (value.length === PART_LENGTHS[partName]) return true;
  const firstDigit = Number(value);
  return firstDigit > MAX_FIRST_DIGITS[partName] || (firstDigit > 0 && SEPARATOR_AT_END.test(text));
}

/** Applies Backspace in an empty field: it deletes the last digit of the previous one. */
export function applyBackspace(parts, partName) {
  const previousPart = DATE_PART_NAMES[DATE_PART_NAMES.indexOf(partName) - 1];
  if (!previousPart) return { parts, focusedPart: partName };
  return {
    parts: { ...parts, [previousPart]: parts[previousPart].slice(0, -1) },
    focusedPart: previousPart,
  };
}
