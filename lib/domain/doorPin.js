import { z } from "zod/v3";

import { createTextSchema, normalizeDigits } from "./text";

export const PIN_LENGTH = 6;
export const LOCKOUT_SECONDS = 300;

// Both directions, twice over, so that runs which wrap (890123) are substrings.
const RUNS = ["0123456789".repeat(2), "9876543210".repeat(2)];
const KEYPAD_LINES = ["123", "456", "789", "147", "258", "369", "159", "357", "580"];
const COMMON_PINS = "102030 112358 123450 123455 123457 131420 135790 246810 314159".split(" ");

function isRun(digits) {
  return RUNS.some((run) => run.includes(digits));
}

function isKeypadLine(digits) {
  return KEYPAD_LINES.includes(digits) || KEYPAD_LINES.includes([...digits].reverse().join(""));
}

/**
 * Returns the advice for a weak 6-digit pin, or null. The server enforces the same rules; both are
 * tested against doorPin.cases.json.
 */
export function findPinWeakness(pin) {
  if (/^(.)\1{5}$/.test(pin)) return "Avoid using one digit six times.";
  if (isRun(pin)) return "Avoid runs like 123456.";
  if (/^(?:(..)\1\1|(...)\2|(.)\3\3(.)\4\4)$/.test(pin)) {
    return "Avoid repeats like 121212 or 123123.";
  }
  if (/^(.)\1(.)\2(.)\3$/.test(pin) && isRun(pin[0] + pin[2] + pin[4])) {
    return "Avoid doubled runs like 112233.";
  }
  if (isKeypadLine(pin.slice(0, 3)) && isKeypadLine(pin.slice(3))) {
    return "Avoid straight lines on the keypad.";
  }
  return COMMON_PINS.includes(pin) ? "It’s one of the most common PINs." : null;
}

export function normalizePin(text) {
  return normalizeDigits(text).replace(/\s/g, "");
}

const typedPinSchema = z.string().transform(normalizePin);
const pinSchema = typedPinSchema.pipe(
  z.string().regex(/^[0-9]{6}$/, "A PIN has exactly 6 digits."),
);
const newPinSchema = pinSchema.pipe(
  z.string().refine(
    (pin) => findPinWeakness(pin) === null,
    (pin) => ({ message: `That PIN is too easy to guess. ${findPinWeakness(pin)}` }),
  ),
);

export function createPinFormSchema({ needsCurrentPin }) {
  return z
    .object({
      ...(needsCurrentPin && { currentPin: pinSchema }),
      pin: newPinSchema,
      repeatedPin: typedPinSchema,
    })
    .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
      path: ["repeatedPin"],
      message: "The two PINs don’t match.",
    });
}

export const pairingFormSchema = z.object({
  name: createTextSchema({ maxLength: 60, requiredMessage: "Give this device a name." }),
});
