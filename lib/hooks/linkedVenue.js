import { hasEnded } from "../domain/slots";
import { useEventQuery, useVenueQuery } from "./listings";

function toListing({ venue, offers, ...event }) {
  return {
    ...event,
    venueName: venue.name,
    district: venue.district,
    lat: venue.lat,
    lng: venue.lng,
    photoUrl: venue.photos[0],
    offerTitle: offers[0]?.title,
    offerValidTo: offers[0]?.validTo,
  };
}

/**
 * Resolves the `venueId` and optional `eventId` of a link to the map. A listing in the selected
 * slot needs no request; otherwise the page that the link came from has usually cached the answer.
 *
 * @returns {{ link: { coordinate: object, listing?: object, venue?: object } | null, error: Error | null }}
 *   `link.venue` stands in for `link.listing` when there is no coming night to show.
 */
export function useLinkedVenue({ venueId, eventId, listings, now }) {
  const slotListing = listings.find((listing) =>
    eventId ? listing.id === eventId : listing.venueId === venueId,
  );
  const isRequestNeeded = Boolean(venueId) && !slotListing;
  const eventQuery = useEventQuery(isRequestNeeded ? eventId : undefined);
  const venueQuery = useVenueQuery(isRequestNeeded && !eventId ? venueId : undefined);

  if (!venueId) return { link: null, error: null };
  if (slotListing) return { link: { coordinate: slotListing, listing: slotListing }, error: null };

  const event = eventQuery.data;
  const venue = event?.venue ?? venueQuery.data;
  if (!venue) return { link: null, error: eventQuery.error ?? venueQuery.error };

  const candidates = event ? [toListing(event)] : venue.events;
  const listing = candidates.find((item) => !hasEnded(item, now));
  return { link: { coordinate: venue, listing, venue }, error: null };
}
