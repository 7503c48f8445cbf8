import { ScrollView, View } from "react-native";

import { getTimeZoneLabel } from "../../lib/domain/dubaiTime";
import { getEventKindLabel } from "../../lib/domain/eventKinds";
import { formatEventHours, formatEventProgress } from "../../lib/domain/listings";
import { isLive } from "../../lib/domain/slots";
import { joinDetails } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import { useCachedListing } from "../../lib/hooks/listings";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import DetailFallback, { isUnlisted } from "./DetailFallback";
import EventHeader from "./EventHeader";
import FactRow from "./FactRow";
import HeroScreen from "./HeroScreen";

/** Event detail without a response. It shows what the tapped listing holds, when there is one. */
export default function EventFallback({ eventId, query }) {
  const listing = useCachedListing(eventId);
  const now = useNow();
  if (!listing || isUnlisted(query)) return <DetailFallback query={query} />;

  const renderContent = (scrollProps) => (
    <ScrollView {...scrollProps} contentContainerClassName="pb-12">
      <EventHeader
        cover={listing}
        photos={listing.photoUrl ? [listing.photoUrl] : []}
        title={listing.title}
        subtitle={joinDetails(listing.performer, getEventKindLabel(listing.kind))}
        isLive={isLive(listing, now)}
      />
      <View className="px-5 pt-2">
        <FactRow
          icon="time-outline"
          title={formatEventHours(listing, now)}
          detail={joinDetails(formatEventProgress(listing, now), getTimeZoneLabel(now))}
        />
        <FactRow icon="location-outline" title={listing.venueName} detail={listing.district} />
        <RequestFailedNotice
          error={query.error}
          onRetry={query.refetch}
          busy={query.isFetching}
          className="mt-3"
        />
        {!query.isError && (
          <SkeletonGroup className="gap-2.5 pt-3">
            <SkeletonBlock className="h-3.5 rounded-corner7" />
            <SkeletonBlock className="mb-5 h-3.5 w-48 rounded-corner7" />
            <SkeletonBlock className="h-[72px] rounded-corner14" />
          </SkeletonGroup>
        )}
      </View>
    </ScrollView>
  );

  return <HeroScreen title={listing.title} renderContent={renderContent} />;
}
