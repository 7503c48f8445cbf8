import fc from "fast-check";

import { formatAed, parseAmount, toDecimalString } from "./money";

test.each([
  ["2140.00", "AED 2,140"],
  ["49.5", "AED 49.50"],
  ["0.05", "AED 0.05"],
])("formats %s as %s", (amount, expectedText) => {
  expect(formatAed(amount)).toBe(expectedText);
});

test.each([
  ["1,200", "1200.00"],
  ["1 200.5", "1200.50"],
  ["49.5", "49.50"],
  [" AED 80 ", "80.00"],
  ["80 dhs", "80.00"],
  ["٤٩٫٥", "49.50"],
  ["١٬٢٠٠", "1200.00"],
])("parses %s as %s", (typedText, expectedAmount) => {
  expect(parseAmount(typedText)).toEqual({ amount: expectedAmount });
});

test.each(["49,5", "1.200", "1,20", "1.200,50", "0,500"])("reports %s as ambiguous", (text) => {
  expect(parseAmount(text).error).toMatch("could be read two ways");
});

test.each(["", "free", "-5", "1e3"])("rejects %j as not an amount", (text) => {
  expect(parseAmount(text).error).toMatch("Enter an amount in dirhams");
});

test("rejects an amount of AED 100,000", () => {
  expect(parseAmount("100,000").error).toMatch("under AED 100,000");
});

test("a formatted amount parses back to itself", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_99 }), (fils) => {
      const amount = toDecimalString(fils);
      expect(parseAmount(formatAed(amount))).toEqual({ amount });
    }),
  );
});
