import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "../../lib/theme/palette";
import AppText from "../ui/AppText";
import Badge from "../ui/Badge";
import StyledGradient from "../ui/StyledGradient";
import EventCover from "./EventCover";
import LiveBadge from "./LiveBadge";

export const HEADER_HEIGHT = 366;

const STATUS_BAR_SHADE = [0.65, 0.4, 0.12, 0].map((opacity) => `rgba(18, 12, 10, ${opacity})`);
// Text sits on maroon at 80% opacity or more, which keeps it legible over a white photo.
const CLEAR_MAROON = "rgba(58, 10, 8, 0)";
const TEXT_MAROON = "rgba(58, 10, 8, 0.8)";

function PhotoPager({ cover, photos, onPageChange }) {
  const { width: windowWidth } = useWindowDimensions();
  const [pageSize, setPageSize] = useState({ width: windowWidth, height: HEADER_HEIGHT });
  const photoUrls = photos.length > 0 ? photos : [null];

  function resizePages({ nativeEvent: { layout } }) {
    if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  return (
    <ScrollView
      horizontal
      pagingEnabled
      testID="photo-pager"
      tabIndex={photos.length > 1 ? 0 : -1}
      scrollEnabled={photos.length > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onLayout={resizePages}
      onScroll={({ nativeEvent }) =>
        onPageChange(Math.round(nativeEvent.contentOffset.x / pageSize.width))
      }
      className="absolute inset-0"
    >
      {photoUrls.map((photoUrl) => (
        <EventCover
          key={photoUrl}
          event={{ ...cover, photoUrl }}
          photoSize="hero"
          radius={0}
          style={pageSize}
        />
      ))}
    </ScrollView>
  );
}

/** The hero of an event or venue: photos that page sideways, or the poster of cover. */
export default function EventHeader({ cover, photos, title, subtitle, isLive = false }) {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View className="justify-end bg-maroon" style={{ minHeight: HEADER_HEIGHT }}>
      <PhotoPager cover={cover} photos={photos} onPageChange={setPageIndex} />
      <View className="pointer-events-none absolute inset-x-0 top-0">
        <StyledGradient colors={STATUS_BAR_SHADE} style={{ height: insets.top + 88 }} />
      </View>
      <View className="pointer-events-none" style={{ marginTop: insets.top + 60 }}>
        <StyledGradient
          colors={[CLEAR_MAROON, TEXT_MAROON]}
          className="h-32 flex-row items-end justify-between px-5 pb-1.5"
        >
          <View>{isLive && <LiveBadge label="Live now" />}</View>
          {photos.length > 1 && (
            <Badge
              tone="cover"
              icon="images-outline"
              label={`${pageIndex + 1} of ${photos.length}`}
            />
          )}
        </StyledGradient>
        <StyledGradient colors={[TEXT_MAROON, palette.night]} className="gap-1 px-5 pb-4">
          <AppText role="heading" variant="display" color="cream">
            {title}
          </AppText>
          <AppText color="cream" weight={600}>
            {subtitle}
          </AppText>
        </StyledGradient>
      </View>
    </View>
  );
}
