import { createTextSchema, extractDigits, formatCount } from "./text";

test.each([
  ["٠١٢٣٤٥٦٧٨٩", "0123456789"],
  ["۰۱۲۳۴۵۶۷۸۹", "0123456789"],
  [" 409 2-17 ", "409217"],
])("extracts the digits of %s", (text, expectedDigits) => {
  expect(extractDigits(text)).toBe(expectedDigits);
});

test("an emoji counts as one character", () => {
  expect(createTextSchema({ maxLength: 2 }).safeParse("🎂🎂").success).toBe(true);
});

test("text above maxLength is invalid", () => {
  expect(createTextSchema({ maxLength: 2 }).safeParse("abc").success).toBe(false);
});

test("required text of only spaces is invalid", () => {
  const result = createTextSchema({ maxLength: 9, requiredMessage: "Add a name." }).safeParse("  ");

  expect(result.error.issues[0].message).toBe("Add a name.");
});

test.each([
  [1, "1 guest"],
  [1200, "1,200 guests"],
])("formats the count %i as %s", (count, expectedText) => {
  expect(formatCount(count, "guest")).toBe(expectedText);
});
