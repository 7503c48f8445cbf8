import { useEffect } from "react";
import { View } from "react-native";

import { useIsOnline } from "../../lib/hooks/network";
import { useOfferPrefetch } from "../../lib/hooks/offerSecrets";
import { useRequireSignIn } from "../../lib/hooks/signIn";
import SectionTitle from "../ui/SectionTitle";
import OfferListItem from "./OfferListItem";

/** The offers of an event or, without eventId, of a venue. Showing them stores their secrets. */
export default function OfferSection({ offers, venue, eventId, cover, now }) {
  const requireSignIn = useRequireSignIn();
  const prefetchOffers = useOfferPrefetch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && offers.length > 0) prefetchOffers({ eventId, venueId: venue.id });
  }, [prefetchOffers, isOnline, offers, eventId, venue.id]);

  if (offers.length === 0) return null;

  function openOffer(offer) {
    const href = eventId ? `/offer/${offer.id}?eventId=${eventId}` : `/offer/${offer.id}`;
    requireSignIn(href, { label: `Use ${offer.title} at ${venue.name}`, event: cover });
  }

  return (
    <View>
      <SectionTitle title="Offers" detail="Show your code at the venue" />
      <View className="gap-2">
        {offers.map((offer) => (
          <OfferListItem key={offer.id} offer={offer} now={now} onUse={() => openOffer(offer)} />
        ))}
      </View>
    </View>
  );
}
