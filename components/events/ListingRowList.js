import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import SectionTitle from "../ui/SectionTitle";
import EventListItem from "./EventListItem";
import LiveRail from "./LiveRail";

const CONTENT_STYLE = { paddingBottom: 16 };
// Rows change when a filter does, and the list must not follow a row to its new position.
const NO_POSITION_ANCHOR = { disabled: true };

const getRowKey = (row) => row.id;
const getRowType = (row) => row.rowType ?? "listing";

/** A virtualized list of the rows that lib/domain/listingRows.js builds. */
export default function ListingRowList({
  rows,
  now,
  isVenueList = false,
  onSeeAllLive,
  ...listProps
}) {
  function renderRow({ item: row }) {
    if (row.rowType === "liveRail") {
      return <LiveRail listings={row.listings} now={now} onSeeAll={onSeeAllLive} />;
    }
    if (row.rowType === "heading") {
      return <SectionTitle title={row.title} detail={row.detail} className="px-5" />;
    }
    return (
      <View className="px-5 pb-3">
        <EventListItem listing={row} now={now} showsNight={isVenueList} showsVenue={!isVenueList} />
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}
