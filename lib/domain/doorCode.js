import { normalizeDigits } from "./text";

export const CODE_LENGTH = 6;

const CODE_PATTERN = /^[A-Z2-7]{6}$/;
const QR_PATTERN = /^SAHRA:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):([A-Z2-7]{6})$/i;
// Base32 has no 0, 1 or 8, so each stands for the letter that it resembles.
const HOMOGLYPHS = { 0: "O", 1: "I", 8: "B" };

export function normalizeTypedCode(text) {
  return normalizeDigits(text)
    .replace(/[\s\-\u2010-\u2015]/g, "")
    .toUpperCase()
    .replace(/[018]/g, (digit) => HOMOGLYPHS[digit]);
}

export function isWellFormedCode(code) {
  return CODE_PATTERN.test(code);
}

/** Returns { secretId, code } for an offer's QR text, or null for any other text. */
export function parseQrText(text) {
  const match = QR_PATTERN.exec(text.trim());
  return match && { secretId: match[1].toLowerCase(), code: match[2].toUpperCase() };
}
