import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import SectionTitle from "../ui/SectionTitle";
import EventTile, { TILE_WIDTH } from "./EventTile";

const MAX_TILE_COUNT = 10;
const TILE_GAP = 12;
const CONTENT_STYLE = { paddingHorizontal: 20 };

function TileSeparator() {
  return <View style={{ width: TILE_GAP }} />;
}

/** The running events that started last. listings must be sorted by startsAt. */
export default function LiveRail({ listings, now, onSeeAll }) {
  return (
    <View className="pb-2">
      <SectionTitle
        title="Live now"
        actionLabel={`See all ${listings.length}`}
        onAction={onSeeAll}
        className="px-5"
      />
      <FlashList
        horizontal
        // Tiles beyond the screen are rendered again at each change of filter, so keep them few.
        drawDistance={TILE_WIDTH / 2}
        data={listings.slice(-MAX_TILE_COUNT).reverse()}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => <EventTile listing={item} now={now} />}
        ItemSeparatorComponent={TileSeparator}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        snapToInterval={TILE_WIDTH + TILE_GAP}
        decelerationRate="fast"
      />
    </View>
  );
}
