import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "../../lib/theme/palette";
import ListingFilters from "../events/ListingFilters";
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
          colors={[`${background}E6`, `${background}00`]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ListingFilters isFloating={isOverMap} />
      <LastUpdatedNotice query={query} floating={isOverMap} className="mx-5 mt-2" />
    </View>
  );
}
