import fc from "fast-check";

import { toDecimalString, toFils } from "./money";
import {
  computeSavingAmount,
  createEventOfferSchema,
  formatValidityNights,
  getDefaultValidity,
  getOfferState,
  offerFormSchema,
  previewSavingAmount,
  toOfferFormValues,
} from "./offerForm";

const VALIDITY = { validFrom: "2027-01-16T21:00+04:00", validTo: "2027-01-17T01:00+04:00" };
const VALUES = toOfferFormValues({ ...VALIDITY, title: "Offer", referencePrice: "200.00" });

function listInvalidFields(changes, schema = offerFormSchema) {
  return schema.safeParse({ ...VALUES, ...changes }).error.issues.map((issue) => issue.path[0]);
}

test.each([
  [{ referencePrice: "65" }, "65.00"],
  [{ kind: "set_price", referencePrice: "1,200", setPrice: "49.5" }, "1150.50"],
  [{ kind: "set_price", referencePrice: "80", setPrice: "0" }, "80.00"],
  [{ kind: "percent_off", referencePrice: "٢٠٠", percent: "٢٥٪" }, "50.00"],
  [{ kind: "percent_off", referencePrice: "0.50", percent: "5" }, "0.03"],
  [{ kind: "percent_off", referencePrice: "10.04", percent: "10" }, "1.00"],
  [{ kind: "percent_off", percent: "" }, null],
])("typing %j previews a saving of %s", (changes, expectedAmount) => {
  expect(previewSavingAmount({ ...VALUES, ...changes })).toBe(expectedAmount);
});

test("a percentage saving is within half a fils of the exact value", () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), fc.integer({ min: 1, max: 90 }), (fils, percent) => {
      const offer = { kind: "percent_off", referencePrice: toDecimalString(fils), percent };
      const difference = toFils(computeSavingAmount(offer)) * 100 - fils * percent;

      expect(difference).toBeGreaterThan(-50);
      expect(difference).toBeLessThanOrEqual(50);
    }),
  );
});

test.each([
  [{ referencePrice: "49,5" }, "referencePrice"],
  [{ referencePrice: "0" }, "referencePrice"],
  [{ kind: "set_price", setPrice: "200" }, "setPrice"],
  [{ kind: "set_price", setPrice: "" }, "setPrice"],
  [{ kind: "percent_off", percent: "0" }, "percent"],
  [{ kind: "percent_off", percent: "91" }, "percent"],
  [{ kind: "percent_off", percent: "12.5" }, "percent"],
  [{ validTo: VALIDITY.validFrom }, "validTo"],
])("%j is refused at %s", (changes, expectedField) => {
  expect(listInvalidFields(changes)).toEqual([expectedField]);
});

test("a missing title and a missing price are reported together", () => {
  expect(listInvalidFields({ title: "", referencePrice: "" })).toEqual(["title", "referencePrice"]);
});

test("text left in another kind's field is dropped", () => {
  const fields = offerFormSchema.parse({ ...VALUES, setPrice: "abc", percent: "25" });

  expect(fields).toMatchObject({ referencePrice: "200.00", setPrice: null, percent: null });
});

test.each([
  ["2027-01-17T01:00+04:00", "2027-01-17T04:00+04:00", "validTo"],
  ["2027-01-16T18:00+04:00", "2027-01-16T21:00+04:00", "validFrom"],
])("an offer outside an event from %s to %s is refused at %s", (startsAt, endsAt, field) => {
  expect(listInvalidFields({}, createEventOfferSchema({ startsAt, endsAt }))).toEqual([field]);
});

test.each([
  ["2027-01-16T20:59+04:00", true, "scheduled"],
  ["2027-01-16T21:00+04:00", true, "running"],
  ["2027-01-16T21:00+04:00", false, "paused"],
  ["2027-01-17T01:00+04:00", false, "ended"],
])("at %s an offer with active=%s is %s", (now, active, expectedState) => {
  expect(getOfferState({ ...VALIDITY, active }, Date.parse(now))).toBe(expectedState);
});

test("a new venue offer covers 30 nights from the current one", () => {
  const values = toOfferFormValues(getDefaultValidity(Date.parse("2027-01-16T01:00+04:00")));

  expect(formatValidityNights(values)).toBe("15 Jan – 13 Feb");
});
