import { z } from "zod/v3";

import { createTextSchema, joinDetails } from "./text";

export const VENUE_TYPES = [
  { value: "restaurant", label: "Restaurant" },
  { value: "bar", label: "Bar" },
  { value: "lounge", label: "Lounge" },
];

const STATUS_LABELS = { pending: "Pending approval", suspended: "Suspended" };

export const venueProfileSchema = z.object({
  name: createTextSchema({ maxLength: 80, requiredMessage: "Enter your venue’s name." }),
  type: z.enum(VENUE_TYPES.map((type) => type.value)),
  address: createTextSchema({ maxLength: 200, requiredMessage: "Enter the address." }),
  district: createTextSchema({ maxLength: 60 }),
  coordinate: z.object({ lat: z.number(), lng: z.number() }),
});

export function toVenueFormValues({ name, type, address, district, lat, lng }) {
  return { name, type, address, district, coordinate: { lat, lng } };
}

/** Returns the venue with selectedVenueId, else the first active venue, else the first venue. */
export function findCurrentVenue(venues, selectedVenueId) {
  return (
    venues.find((venue) => venue.id === selectedVenueId) ??
    venues.find((venue) => venue.status === "active") ??
    venues[0]
  );
}

/** "Lounge · Business Bay", or the status of a venue that is not active. */
export function describeVenue(venue) {
  const typeLabel = VENUE_TYPES.find((type) => type.value === venue.type).label;
  return STATUS_LABELS[venue.status] ?? joinDetails(typeLabel, venue.district);
}
