import { useState } from "react";
import { RefreshControl } from "react-native";

import { usePalette } from "../../lib/theme/palette";

/** A RefreshControl that spins until the promise of `onRefresh` settles, never for a background refetch. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // On Android the scroll view arrives in controlProps as the children.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.containerHigh}
      {...controlProps}
    />
  );
}
