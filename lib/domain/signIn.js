import { z } from "zod/v3";

import { createBirthDateSchema } from "./age";
import { createTextSchema, extractDigits, normalizeDigits } from "./text";

export const CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 60;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// Zero-width and direction marks, which pasted text carries invisibly.
const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

function normalizeEmail(text) {
  return normalizeDigits(text).replace(FORMAT_CHARACTERS, "").trim().toLowerCase();
}

/** Reads a code from typed or pasted text, such as "409 218" or a whole line of the email. */
function extractCode(text) {
  const standaloneCode = normalizeDigits(text).match(/\b[0-9]{6}\b/);
  return standaloneCode?.[0] ?? extractDigits(text).slice(0, CODE_LENGTH);
}

/** Returns the code after an edit of the field. A code pasted after typed digits replaces them. */
export function applyCodeInput(currentCode, text) {
  const appendedCode = text.startsWith(currentCode) && extractCode(text.slice(currentCode.length));
  return appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text);
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .transform(normalizeEmail)
    .refine((email) => EMAIL_PATTERN.test(email), "Enter an email address like name@example.com."),
});

export const nameFormSchema = z.object({
  displayName: createTextSchema({
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    requiredMessage: "Enter your name, so venues know who to expect.",
  }),
});

export function createSignUpSchema(getNow) {
  return nameFormSchema.extend({ birthDate: createBirthDateSchema(getNow) });
}
