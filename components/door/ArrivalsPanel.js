import { useState } from "react";
import { FlatList, ScrollView, View } from "react-native";

import {
  countImminentBookings,
  filterByGuestName,
  groupDoorBookings,
} from "../../lib/domain/doorList";
import { formatCount } from "../../lib/domain/text";
import { useNow } from "../../lib/hooks/clock";
import LiveQueryNotice from "../realtime/LiveQueryNotice";
import AppText from "../ui/AppText";
import EmptyLayout from "../ui/EmptyLayout";
import LinkButton from "../ui/LinkButton";
import PullToRefresh from "../ui/PullToRefresh";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import SectionTitle from "../ui/SectionTitle";
import { useShiftLock } from "../ui/shiftLock";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import ArrivalListItem from "./ArrivalListItem";
import GuestSearchField from "./GuestSearchField";

const SKELETON_ROW_COUNT = 5;

function buildSectionRows(title, bookings, visibleCount = bookings.length) {
  if (bookings.length === 0) return [];
  const hiddenCount = bookings.length - visibleCount;
  return [
    { key: title, title, bookingCount: bookings.length },
    ...bookings.slice(0, visibleCount).map((booking) => ({ key: booking.id, booking })),
    ...(hiddenCount > 0 ? [{ key: "later", hiddenCount }] : []),
  ];
}

function buildRows(bookings, { isExpanded, now }) {
  const { expected, arrived, noShows } = groupDoorBookings(bookings);
  const visibleCount = isExpanded ? expected.length : countImminentBookings(expected, now);
  return [
    ...buildSectionRows("Expected", expected, visibleCount),
    ...buildSectionRows("Arrived", arrived),
    ...buildSectionRows("No-shows", noShows),
  ];
}

function ArrivalsSkeleton() {
  return (
    <SkeletonGroup label="Loading tonight’s bookings">
      <View className="gap-6 px-5">
        <SkeletonBlock className="h-13 rounded-corner14" />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3.5">
            <SkeletonBlock className="h-6 w-14 rounded-corner7" />
            <SkeletonBlock className="h-4 flex-1 rounded-corner7" />
            <SkeletonBlock className="h-11 w-[116px] rounded-cornerFull" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

export default function ArrivalsPanel({ query, bookings }) {
  const now = useNow();
  const [searchText, setSearchText] = useState("");
  const [areLaterBookingsShown, setAreLaterBookingsShown] = useState(false);
  const isExpanded = areLaterBookingsShown || searchText.trim() !== "";
  const rows = buildRows(filterByGuestName(bookings ?? [], searchText), { isExpanded, now });
  const getRowStyle = useShiftLock(rows.map(({ key }) => key));
  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;

  if (query.isPending) return <ArrivalsSkeleton />;
  if (!bookings) return <RequestFailedLayout error={query.error} onRetry={query.refetch} />;
  if (bookings.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow" refreshControl={refreshControl}>
        <LiveQueryNotice query={query} className="mx-5" />
        <EmptyLayout
          title="No tables booked tonight"
          message="A booking appears here as soon as a manager confirms it."
        />
      </ScrollView>
    );
  }

  function renderRow({ item: { title, bookingCount, booking, hiddenCount }, index }) {
    if (booking) return <ArrivalListItem booking={booking} style={getRowStyle(index)} />;
    if (title) return <SectionTitle title={title} detail={bookingCount} className="mt-3" />;
    return (
      <LinkButton
        label={`Show ${formatCount(hiddenCount, "later booking")}`}
        onPress={() => setAreLaterBookingsShown(true)}
      />
    );
  }

  return (
    <>
      <View className="px-5">
        <GuestSearchField value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        data={rows}
        renderItem={renderRow}
        initialNumToRender={16}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-5 pb-6"
        ListHeaderComponent={<LiveQueryNotice query={query} className="mt-2.5" />}
        ListEmptyComponent={
          <AppText color="foregroundMuted" className="pt-8 text-center">
            No booking tonight under “{searchText.trim()}”. Try part of the name.
          </AppText>
        }
      />
    </>
  );
}
