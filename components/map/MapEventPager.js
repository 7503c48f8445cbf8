import { useEffect, useEffectEvent, useRef } from "react";
import { FlatList, View } from "react-native";

import { formatCount } from "../../lib/domain/text";
import { playSelectionHaptic } from "../../lib/theme/haptics";
import MapEventCard from "./MapEventCard";
import MapMessageCard from "./MapMessageCard";

const PAGE_MARGIN = 20;
const CARD_GAP = 10;
const NEXT_CARD_PEEK = 26;
const MAX_CARD_WIDTH = 420;

const getCardKey = (card) => card.listing.id;

/**
 * The swipeable cards of the visible area. Swiping selects a card, and a selection made on the map
 * scrolls to its card. The last page leads to the listings outside the area, which is how a screen
 * reader reaches all of them.
 */
export default function MapEventPager({ explorer, location, screenWidth, now, onOpenCard }) {
  const { cards, allCards, selectedIndex } = explorer;
  const listRef = useRef(null);
  const shownIndexRef = useRef(0);
  const jumpIndexRef = useRef(null);

  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    Math.max(0, screenWidth - PAGE_MARGIN - CARD_GAP - NEXT_CARD_PEEK),
  );
  const pageWidth = cardWidth + CARD_GAP;
  const hiddenCount = allCards.length - cards.length;

  function jumpToIndex(index) {
    jumpIndexRef.current = index;
    listRef.current.scrollToOffset({ offset: index * pageWidth, animated: false });
  }

  const showSelectedCard = useEffectEvent(() => {
    jumpIndexRef.current = null;
    if (shownIndexRef.current !== selectedIndex) jumpToIndex(selectedIndex);
  });
  useEffect(() => showSelectedCard(), [cards, selectedIndex]);

  function handleScroll({ nativeEvent }) {
    const index = Math.max(0, Math.round(nativeEvent.contentOffset.x / pageWidth));
    const previousIndex = shownIndexRef.current;
    shownIndexRef.current = index;
    // Offsets on the way to a jump's destination are not the user's choice.
    if (jumpIndexRef.current !== null) {
      if (index === jumpIndexRef.current) jumpIndexRef.current = null;
      return;
    }
    if (index === previousIndex || index === selectedIndex || index >= cards.length) return;
    playSelectionHaptic();
    explorer.selectCard(cards[index]);
  }

  // A jump that ran before the list had grown to its new length stopped short.
  function finishJump() {
    if (jumpIndexRef.current !== null) jumpToIndex(jumpIndexRef.current);
  }

  function cancelJump() {
    jumpIndexRef.current = null;
  }

  const renderPage = (content, width) => (
    <View className="grow pb-3.5 pt-2.5" style={{ width }}>
      <View className="grow" style={{ width: cardWidth, marginLeft: PAGE_MARGIN }}>
        {content}
      </View>
    </View>
  );

  const lastPage =
    hiddenCount > 0 ? (
      renderPage(
        <MapMessageCard
          icon="map-outline"
          title="That's all in this area"
          message={`${formatCount(hiddenCount, "more night")} elsewhere in Dubai.`}
          actionLabel="Show all"
          onAction={explorer.showAllPins}
        />,
        screenWidth,
      )
    ) : (
      <View style={{ width: screenWidth - pageWidth }} />
    );

  return (
    <FlatList
      ref={listRef}
      testID="map-pager"
      aria-label="Nights in this area"
      horizontal
      data={cards}
      keyExtractor={getCardKey}
      renderItem={({ item }) =>
        renderPage(
          <MapEventCard card={item} location={location} now={now} onPress={onOpenCard} />,
          pageWidth,
        )
      }
      ListFooterComponent={lastPage}
      getItemLayout={(data, index) => ({ length: pageWidth, offset: index * pageWidth, index })}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      pagingEnabled
      snapToInterval={pageWidth}
      disableIntervalMomentum
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onScrollBeginDrag={cancelJump}
      onContentSizeChange={finishJump}
    />
  );
}
