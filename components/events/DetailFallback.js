import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { getErrorMessage, getRefusalCode } from "../../lib/api/errors";
import EmptyLayout from "../ui/EmptyLayout";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import { HEADER_HEIGHT } from "./EventHeader";
import HeroScreen from "./HeroScreen";

const UNLISTED_CODES = ["event_not_found", "event_cancelled", "venue_not_found", "offer_not_found"];

function isMalformedLink(query) {
  return getRefusalCode(query.error) === "invalid_input";
}

export function isUnlisted(query) {
  return UNLISTED_CODES.includes(getRefusalCode(query.error)) || isMalformedLink(query);
}

/** False while loading, after a failure without a cached copy, and once the server has unlisted it. */
export function hasDetail(query) {
  return query.data !== undefined && !isUnlisted(query);
}

function HeroSkeleton() {
  return (
    <SkeletonGroup>
      <View className="bg-inkMuted" style={{ height: HEADER_HEIGHT }} />
      <View className="gap-3 p-5">
        <SkeletonBlock className="h-4 w-48 rounded-corner7" />
        <SkeletonBlock className="mb-3 h-3 w-36 rounded-corner7" />
        <SkeletonBlock className="h-4 w-40 rounded-corner7" />
        <SkeletonBlock className="mb-3 h-3 w-56 rounded-corner7" />
        <SkeletonBlock className="h-[72px] rounded-corner20" />
      </View>
    </SkeletonGroup>
  );
}

/** The whole screen of an event, venue or offer query for which hasDetail is false. */
export default function DetailFallback({ query, leading }) {
  if (!query.isError) return <HeroScreen renderContent={() => <HeroSkeleton />} />;

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader leading={leading} />
      <ScrollView contentContainerClassName="grow pb-16">
        {isUnlisted(query) ? (
          <EmptyLayout
            title={isMalformedLink(query) ? "This link is broken." : getErrorMessage(query.error)}
            message="There's plenty more on in Dubai."
            actionLabel="See what's on"
            onAction={() => router.dismissTo("/")}
          />
        ) : (
          <RequestFailedLayout
            error={query.error}
            onRetry={query.refetch}
            busy={query.isFetching}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
