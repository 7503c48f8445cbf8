import fc from "fast-check";

import { joinDateParts, splitDate } from "./age";
import { applyBackspace, applyDateInput } from "./dateEntry";

const EMPTY_PARTS = splitDate(null);

/** Types keys one at a time into whichever field has the focus. */
function typeKeys(keys) {
  return Array.from(keys).reduce(
    ({ parts, focusedPart }, key) => applyDateInput(parts, focusedPart, parts[focusedPart] + key),
    { parts: EMPTY_PARTS, focusedPart: "day" },
  ).parts;
}

test.each([
  ["14031994", "1994-03-14"],
  ["14/03/1994", "1994-03-14"],
  ["531994", "1994-03-05"],
  ["1/1/1994", "1994-01-01"],
  ["3.12.1994", "1994-12-03"],
  ["١٤٠٣١٩٩٤", "1994-03-14"],
  ["۱۴۰۳۱۹۹۴", "1994-03-14"],
])("typing %s gives %s", (keys, expectedDate) => {
  expect(typeKeys(keys)).toEqual(splitDate(expectedDate));
});

describe.each(["day", "year"])("pasting into the %s field", (partName) => {
  test.each([
    "14/03/1994",
    " 14.3.1994 ",
    "1994-03-14",
    "14031994",
    "19940314",
    "١٤/٠٣/١٩٩٤",
    "14th March 1994",
    "Mar 14, 1994",
  ])("%j fills all three", (text) => {
    expect(applyDateInput(EMPTY_PARTS, partName, text).parts).toEqual(splitDate("1994-03-14"));
  });
});

test("digits that arrive before the focus moves continue in the next field", () => {
  expect(applyDateInput(EMPTY_PARTS, "day", "1403")).toEqual({
    parts: { day: "14", month: "03", year: "" },
    focusedPart: "year",
  });
});

test("deleting a digit keeps the focus", () => {
  expect(applyDateInput({ ...EMPTY_PARTS, day: "41" }, "day", "4")).toEqual({
    parts: { ...EMPTY_PARTS, day: "4" },
    focusedPart: "day",
  });
});

test("Backspace in an empty field deletes from the previous one", () => {
  expect(applyBackspace({ day: "14", month: "03", year: "" }, "year")).toEqual({
    parts: { day: "14", month: "0", year: "" },
    focusedPart: "month",
  });
});

test("every date typed as DDMMYYYY is read back", () => {
  const dates = fc.date({ min: new Date("1900"), max: new Date("2030"), noInvalidDate: true });

  fc.assert(
    fc.property(dates, (date) => {
      const expectedDate = date.toISOString().slice(0, 10);
      const keys = expectedDate.split("-").reverse().join("");

      expect(joinDateParts(typeKeys(keys))).toBe(expectedDate);
    }),
  );
});

test("any text leaves only digits of the field's length", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159٣/ -may") }), (text) => {
      const { day, month, year } = applyDateInput(EMPTY_PARTS, "day", text).parts;

      expect(`${day}/${month}/${year}`).toMatch(/^[0-9]{0,2}\/[0-9]{0,2}\/[0-9]{0,4}$/);
    }),
  );
});
