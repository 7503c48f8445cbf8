import { useState } from "react";
import { ScrollView, View } from "react-native";

import { formatDate, getNight } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import { useLiveResults, useResultsQuery } from "../../lib/hooks/results";
import DoorModeButton from "../door/DoorModeButton";
import LiveQueryNotice from "../realtime/LiveQueryNotice";
import PullToRefresh from "../ui/PullToRefresh";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import VenueSwitcher from "../venue/VenueSwitcher";
import ResultsSection from "./ResultsSection";
import TonightBookings from "./TonightBookings";
import TonightFigures from "./TonightFigures";

const DEFAULT_DAY_COUNT = 7;

function DashboardSkeleton() {
  return (
    <SkeletonGroup label="Loading the dashboard" className="gap-2.5">
      <SkeletonBlock className="h-[204px] rounded-corner20" />
      <View className="flex-row gap-2.5">
        <SkeletonBlock className="h-[106px] flex-1 rounded-corner20" />
        <SkeletonBlock className="h-[106px] flex-1 rounded-corner20" />
      </View>
      <SkeletonBlock className="mt-5 h-6 w-24 rounded-corner7" />
      <SkeletonBlock className="mt-3 h-[180px] rounded-corner20" />
    </SkeletonGroup>
  );
}

/** Mount with `key={venue.id}`, so that switching venue starts afresh. */
export default function DashboardScreen({ venue }) {
  const night = getNight(useNow());
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const tonightQuery = useResultsQuery(venue.id, DEFAULT_DAY_COUNT);
  const periodQuery = useResultsQuery(venue.id, dayCount);
  const refetchResults = useLiveResults(venue.id);

  function renderContent() {
    if (tonightQuery.isPending) return <DashboardSkeleton />;
    if (!tonightQuery.data) {
      return (
        <RequestFailedLayout
          error={tonightQuery.error}
          busy={tonightQuery.isFetching}
          onRetry={refetchResults}
        />
      );
    }
    const { tonight } = tonightQuery.data;
    const staleQuery = tonightQuery.isError || !periodQuery.data ? tonightQuery : periodQuery;
    return (
      <>
        <LiveQueryNotice query={staleQuery} onAction={refetchResults} />
        <TonightBookings venueId={venue.id} tonight={tonight} />
        <TonightFigures tonight={tonight} />
        <ResultsSection query={periodQuery} dayCount={dayCount} onDayCountChange={setDayCount} />
      </>
    );
  }

  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-5 py-3">
        <VenueSwitcher subtitle={formatDate(night, "dddd D MMMM")} />
        <DoorModeButton venue={venue} />
      </View>
      <ScrollView
        contentContainerClassName="grow gap-2.5 px-5 pb-6 pt-0.5"
        refreshControl={<PullToRefresh onRefresh={refetchResults} />}
      >
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}
