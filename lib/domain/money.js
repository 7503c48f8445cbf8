import { normalizeDigits } from "./text";

/** An amount is a decimal string in AED, as in the API. Arithmetic uses integer fils (1/100 AED). */

const PLAIN_AMOUNT = /^\d+(\.\d{0,2})?$/;
const GROUPED_AMOUNT = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d{0,2})?$/;
const AMBIGUOUS_AMOUNT = /^\d[\d., ]*$/;
const MAX_TYPED_FILS = 99_999_99;

export function toFils(amount) {
  const [dirhams, fraction = ""] = amount.split(".");
  return Number(dirhams + fraction.padEnd(2, "0"));
}

export function toDecimalString(fils) {
  const digits = String(fils).padStart(3, "0");
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "AED 2,140" or "AED 49.50" */
export function formatAed(amount) {
  const [dirhams, fraction] = toDecimalString(toFils(amount)).split(".");
  const groupedDirhams = Number(dirhams).toLocaleString("en-GB");
  return fraction === "00" ? `AED ${groupedDirhams}` : `AED ${groupedDirhams}.${fraction}`;
}

/**
 * Parses a typed price such as "1,200", "49.5", "AED 80" or "٤٩٫٥".
 * @returns {{ amount: string } | { error: string }} error is text for the user.
 */
export function parseAmount(typedText) {
  const text = normalizeDigits(typedText)
    .replace(/\u066B/g, ".")
    .replace(/\u066C/g, ",")
    .replace(/aed|dhs?|د\.إ/gi, "")
    .replace(/\s+/g, " ")
    .trim();

  if (PLAIN_AMOUNT.test(text) || GROUPED_AMOUNT.test(text)) {
    const fils = toFils(text.replace(/[, ]/g, ""));
    if (fils > MAX_TYPED_FILS) return { error: "Enter an amount under AED 100,000." };
    return { amount: toDecimalString(fils) };
  }
  if (AMBIGUOUS_AMOUNT.test(text)) {
    return { error: `“${text}” could be read two ways. Write it like 1200 or 49.50.` };
  }
  return { error: "Enter an amount in dirhams, like 1200 or 49.50." };
}
