import { buildPublicOffer, toJanuaryInstant } from "../../dev/testing/listings";
import { formatOfferLimit, formatOfferValidity } from "./offerValidity";

const NOW = Date.parse(toJanuaryInstant("15 21:40"));

test.each([
  ["15 21:00", "16 01:00", "until 01:00"],
  ["15 21:00", "16 06:00", "until 06:00"],
  ["15 21:00", "18 06:00", "until Sun 17 Jan"],
  ["15 21:40", "15 23:00", "until 23:00"],
  ["15 22:00", "16 01:00", "from 22:00"],
  ["16 21:00", "17 01:00", "from Sat 16 Jan, 21:00"],
  ["15 19:00", "15 21:40", "ended"],
])("at 21:40 on the 15th an offer from %s to %s reads %j", (validFrom, validTo, expected) => {
  const offer = buildPublicOffer({
    validFrom: toJanuaryInstant(validFrom),
    validTo: toJanuaryInstant(validTo),
  });

  expect(formatOfferValidity(offer, NOW)).toBe(expected);
});

test.each([
  [1, "Once per guest per night."],
  [2, "Twice per guest per night."],
  [5, "Up to 5 times per guest per night."],
])("a limit of %i reads %j", (maxPerGuestPerNight, expected) => {
  expect(formatOfferLimit({ maxPerGuestPerNight })).toBe(expected);
});
