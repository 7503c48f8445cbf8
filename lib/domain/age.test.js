import fc from "fast-check";

import { calculateAge, createBirthDateSchema, findTypingError, isOfAge, splitDate } from "./age";
// The server's tests run the same table.
import AGE_CASES from "./ageCases.json";

const NOW = "2027-01-15T21:40:00+04:00";

function getOutcome(birthDate, now) {
  if (findTypingError(splitDate(birthDate), now)) return "typingError";
  return isOfAge(birthDate, now) ? "admitted" : "underAge";
}

function formatUtcDate(year, monthIndex, day) {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
}

test.each(AGE_CASES)("$name: $outcome", ({ birthDate, now, outcome }) => {
  expect(getOutcome(birthDate, now)).toBe(outcome);
});

test.each([
  ["--", "day", "Enter a day from 1 to 31."],
  ["1994-03-32", "day", "Enter a day from 1 to 31."],
  ["1994-13-14", "month", "Enter a month from 1 to 12."],
  ["94-03-14", "year", "Enter the year with four digits, like 1994."],
  ["0094-03-14", "year", "That’s over 120 years ago. Check the year."],
  ["2094-03-14", "year", "That date is in the future. Check the year."],
  ["1994-02-31", "day", "February 1994 has 28 days. Check the day."],
  ["1994-04-31", "day", "April 1994 has 30 days. Check the day."],
])("%s is a typing error in the %s", (date, part, message) => {
  expect(findTypingError(splitDate(date), NOW)).toEqual({ part, message });
});

test("the schema pads single digits", () => {
  const schema = createBirthDateSchema(() => NOW);

  expect(schema.parse({ day: "1", month: "1", year: "1994" })).toBe("1994-01-01");
});

test("age increments exactly on the birthday", () => {
  const birthDates = fc.date({ min: new Date("1900"), max: new Date("2050"), noInvalidDate: true });

  fc.assert(
    fc.property(birthDates, fc.integer({ min: 1, max: 120 }), (date, age) => {
      const [year, monthIndex, day] = [
        date.getUTCFullYear(),
        date.getUTCMonth(),
        date.getUTCDate(),
      ];
      const birthDate = formatUtcDate(year, monthIndex, day);

      expect(calculateAge(birthDate, formatUtcDate(year + age, monthIndex, day - 1))).toBe(age - 1);
      expect(calculateAge(birthDate, formatUtcDate(year + age, monthIndex, day))).toBe(age);
    }),
  );
});
