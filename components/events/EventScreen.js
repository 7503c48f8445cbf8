import { router, useFocusEffect, useIsFocused } from "expo-router";
import { useCallback, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { getEventKindLabel } from "../../lib/domain/eventKinds";
import { formatAddress, formatEventHours, formatEventProgress } from "../../lib/domain/listings";
import { hasEnded, isLive } from "../../lib/domain/slots";
import { joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { useEventQuery } from "../../lib/hooks/listings";
import { openSignIn, useRequireSignIn } from "../../lib/hooks/signIn";
import { useIsSignedIn } from "../../lib/session/account";
import OfferSection from "../offers/OfferSection";
import AddToPlanSheet from "../plans/AddToPlanSheet";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import { hasDetail } from "./DetailFallback";
import EventFallback from "./EventFallback";
import EventHeader from "./EventHeader";
import FactRow from "./FactRow";
import HeroScreen from "./HeroScreen";
import { useMapLink } from "./mapLink";

const BUTTON_ICON_MIN_WIDTH = 375;

function EventFacts({ event, now }) {
  const { venue } = event;
  const openMap = useMapLink({ venueId: venue.id, eventId: event.id });

  return (
    <View>
      <FactRow
        icon="time-outline"
        title={formatEventHours(event, now)}
        detail={joinDetails(formatEventProgress(event, now), getTimeZoneLabel(now))}
      />
      <FactRow
        icon="location-outline"
        title={venue.name}
        detail={formatAddress(venue)}
        actionLabel="Show on the map"
        onPress={openMap}
      />
      {Boolean(event.description) && (
        <AppText color="foregroundMuted" className="mt-1.5">
          {event.description}
        </AppText>
      )}
    </View>
  );
}

function EventActions({ event, cover }) {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const requireSignIn = useRequireSignIn();
  const [isPlanSheetRequested, setIsPlanSheetRequested] = useState(false);
  const hasRoomForIcon = useWindowDimensions().width >= BUTTON_ICON_MIN_WIDTH;

  // The sheet opens on returning from sign-in, unless the guest returns signed out.
  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) setIsPlanSheetRequested(false);
    }, [isSignedIn]),
  );

  function addToPlan() {
    setIsPlanSheetRequested(true);
    if (!isSignedIn) openSignIn(null, { label: `Add ${event.title} to a plan`, event: cover });
  }

  function bookTable() {
    const label = `Book your table at ${event.venue.name}`;
    requireSignIn(`/booking/new?venueId=${event.venueId}&eventId=${event.id}`, {
      label,
      event: cover,
    });
  }

  return (
    <>
      <ActionFooter>
        <ActionButton
          variant="tonal"
          icon={hasRoomForIcon ? "add" : undefined}
          label="Add to a plan"
          onPress={addToPlan}
        />
        <ActionButton label="Book a table" onPress={bookTable} />
      </ActionFooter>
      {isSignedIn && (
        <AddToPlanSheet
          event={event}
          visible={isPlanSheetRequested && isFocused}
          onClose={() => setIsPlanSheetRequested(false)}
        />
      )}
    </>
  );
}

export default function EventScreen({ eventId }) {
  const query = useEventQuery(eventId);
  const now = useNow();
  if (!hasDetail(query)) return <EventFallback eventId={eventId} query={query} />;

  const event = query.data;
  const { venue } = event;
  const cover = { id: event.id, kind: event.kind, photoUrl: venue.photos[0] };
  const openVenue = () => router.push(`/venues/${venue.id}`);

  const renderContent = (scrollProps) => (
    <ScrollView {...scrollProps}>
      <EventHeader
        cover={cover}
        photos={venue.photos}
        title={event.title}
        subtitle={joinDetails(event.performer, getEventKindLabel(event.kind))}
        isLive={isLive(event, now)}
      />
      <View className="gap-2 px-5 pb-3 pt-2">
        <LastUpdatedNotice query={query} className="mt-2" />
        <EventFacts event={event} now={now} />
        <OfferSection
          offers={event.offers}
          venue={venue}
          eventId={event.id}
          cover={cover}
          now={now}
        />
        <Divider className="mt-3" />
        <FactRow
          icon="storefront-outline"
          title={`More at ${venue.name}`}
          detail="Coming nights and offers"
          onPress={openVenue}
        />
      </View>
    </ScrollView>
  );

  return (
    <HeroScreen title={event.title} onRefresh={query.refetch} renderContent={renderContent}>
      {hasEnded(event, now) ? (
        <ActionFooter caption="This night has ended.">
          <ActionButton label="See coming nights" onPress={openVenue} />
        </ActionFooter>
      ) : (
        <EventActions event={event} cover={cover} />
      )}
    </HeroScreen>
  );
}
