import { View } from "react-native";

import { getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { formatAddress, getVenueTypeLabel } from "../../lib/domain/listings";
import { hasEnded } from "../../lib/domain/slots";
import { joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { useVenueQuery } from "../../lib/hooks/listings";
import { useRequireSignIn } from "../../lib/hooks/signIn";
import OfferSection from "../offers/OfferSection";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import AppText from "../ui/AppText";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import SectionTitle from "../ui/SectionTitle";
import DetailFallback, { hasDetail } from "./DetailFallback";
import EventHeader from "./EventHeader";
import FactRow from "./FactRow";
import HeroScreen from "./HeroScreen";
import ListingRowList from "./ListingRowList";
import { useMapLink } from "./mapLink";

function VenueSummary({ query, cover, hasEvents, now }) {
  const venue = query.data;
  const openMap = useMapLink({ venueId: venue.id });

  return (
    <>
      <EventHeader
        cover={cover}
        photos={venue.photos}
        title={venue.name}
        subtitle={joinDetails(getVenueTypeLabel(venue.type), venue.district)}
      />
      <View className="gap-2 px-5 pt-2">
        <LastUpdatedNotice query={query} className="mt-2" />
        <FactRow
          icon="location-outline"
          title={formatAddress(venue)}
          detail={openMap && "Show on the map"}
          onPress={openMap}
        />
        <OfferSection offers={venue.offers} venue={venue} cover={cover} now={now} />
        <SectionTitle title="Coming nights" detail={getTimeZoneLabel(now) ?? undefined} />
        {!hasEvents && (
          <AppText color="foregroundMuted">
            {venue.name} has no nights listed yet. You can still ask for a table.
          </AppText>
        )}
      </View>
    </>
  );
}

export default function VenueScreen({ venueId }) {
  const query = useVenueQuery(venueId);
  const now = useNow();
  const requireSignIn = useRequireSignIn();
  if (!hasDetail(query)) return <DetailFallback query={query} />;

  const venue = query.data;
  const events = venue.events.filter((event) => !hasEnded(event, now));
  const cover = { id: venue.id, photoUrl: venue.photos[0] };

  function bookTable() {
    const label = `Book your table at ${venue.name}`;
    requireSignIn(`/booking/new?venueId=${venue.id}`, { label, event: cover });
  }

  const renderContent = (scrollProps) => (
    <ListingRowList
      {...scrollProps}
      rows={events}
      now={now}
      isVenueList
      ListHeaderComponent={
        <VenueSummary query={query} cover={cover} hasEvents={events.length > 0} now={now} />
      }
    />
  );

  return (
    <HeroScreen title={venue.name} onRefresh={query.refetch} renderContent={renderContent}>
      <ActionFooter>
        <ActionButton label="Book a table" onPress={bookTable} />
      </ActionFooter>
    </HeroScreen>
  );
}
