import { useScrollToTop } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";

import { toServerTime } from "../../lib/api/serverClock";
import { getNight } from "../../lib/domain/dubaiTime";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import PullToRefresh from "../ui/PullToRefresh";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import ListingRowList from "./ListingRowList";
import ListingSkeleton from "./ListingSkeleton";

const SCROLLING_DRAW_DISTANCE = 250;
// Keeps one row past the edge mounted, so that a screen reader can move on to it.
const IDLE_DRAW_DISTANCE = 20;

/**
 * A listing query in each of its states: loading, failed, empty, cached and current.
 * The list returns to its top when filterKey changes.
 */
export default function ListingResults({
  query,
  rows,
  now,
  filterKey,
  emptyState,
  hasRail,
  onSeeAllLive,
}) {
  const listRef = useRef(null);
  // Rows beyond the screen are rendered only once the guest scrolls, not at each change of filter.
  const [scrolledFilterKey, setScrolledFilterKey] = useState(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;
  const notice = <LastUpdatedNotice query={query} className="mx-5 mb-1 mt-2" />;

  if (rows.length > 0) {
    return (
      <>
        {notice}
        <ListingRowList
          ref={listRef}
          rows={rows}
          now={now}
          onSeeAllLive={onSeeAllLive}
          refreshControl={refreshControl}
          drawDistance={
            scrolledFilterKey === filterKey ? SCROLLING_DRAW_DISTANCE : IDLE_DRAW_DISTANCE
          }
          onScroll={() => setScrolledFilterKey(filterKey)}
        />
      </>
    );
  }

  // A response of an earlier night cannot show that nothing is listed now.
  const isCurrent = query.data && getNight(toServerTime(query.dataUpdatedAt)) === getNight(now);
  return (
    <ScrollView contentContainerClassName="grow" refreshControl={refreshControl}>
      {isCurrent && notice}
      {isCurrent && emptyState}
      {!isCurrent && query.isError && (
        <RequestFailedLayout error={query.error} onRetry={query.refetch} busy={query.isFetching} />
      )}
      {!isCurrent && !query.isError && <ListingSkeleton hasRail={hasRail} />}
    </ScrollView>
  );
}
