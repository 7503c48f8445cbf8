import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "../../lib/theme/palette";
import ListingFilters from "../events/ListingFilters";
import TimeZoneNote from "../events/TimeZoneNote";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import StyledGradient from "../ui/StyledGradient";

/** The segments and chips. Over the map, a fade behind them keeps the status bar legible. */
export default function MapHeader({ query, isOverMap, onLayout }) {
  const insets = useSafeAreaInsets();
  const { background } = usePalette();

  return (
    <View pointerEvents="box-none" style={{ paddingTop: insets.top + 10 }} onLayout={onLayout}>
      {isOverMap && (
        <StyledGradient
          pointerEvents="none"
          colors={[`${background}F2`, `${background}99`, `${background}00`]}
          locations={[0, 0.7, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ListingFilters isFloating={isOverMap} />
      <TimeZoneNote className="mx-5 mt-1 self-start" />
      <LastUpdatedNotice query={query} floating={isOverMap} className="mx-5 mt-2" />
    </View>
  );
}
