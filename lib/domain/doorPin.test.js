import { createPinFormSchema, findPinWeakness } from "./doorPin";
import expectedAdviceByPin from "./doorPin.cases.json";

const schema = createPinFormSchema({ needsCurrentPin: false });

function listMessages(values) {
  return schema.safeParse(values).error.issues.map((issue) => issue.message);
}

test.each(Object.entries(expectedAdviceByPin))("%s gets the advice %s", (pin, expectedAdvice) => {
  expect(findPinWeakness(pin)).toBe(expectedAdvice);
});

test("reads Arabic-Indic digits and spaces as the PIN", () => {
  expect(schema.parse({ pin: "٤٨٢٩١٧", repeatedPin: "482 917" }).pin).toBe("482917");
});

test("rejects a run in Arabic-Indic digits as easy to guess", () => {
  expect(listMessages({ pin: "١٢٣٤٥٦", repeatedPin: "١٢٣٤٥٦" })).toEqual([
    "That PIN is too easy to guess. Avoid runs like 123456.",
  ]);
});

test.each(["", "48291", "4829170", "48291a"])("rejects %j for its format only", (pin) => {
  expect(listMessages({ pin, repeatedPin: pin })).toEqual(["A PIN has exactly 6 digits."]);
});

test("rejects a repeated PIN that differs", () => {
  expect(listMessages({ pin: "482917", repeatedPin: "482971" })).toEqual([
    "The two PINs don’t match.",
  ]);
});
