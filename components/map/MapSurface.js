import { useMemo } from "react";
import { ActivityIndicator, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { buildUserCollection } from "../../lib/domain/mapPins";
import { useAdapters } from "../../lib/hooks/adapters";
import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";

const CAMERA_EASE_MS = 350;

/** Fills its parent with the adapter's map in the active theme. It is covered until it has loaded. */
export default function MapSurface({
  mapStatus,
  position = null,
  isApproximate = false,
  ...surfaceProps
}) {
  const { map } = useAdapters();
  const colorScheme = useColorSchemeName();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const userCollection = useMemo(
    () => buildUserCollection(position, isApproximate),
    [position, isApproximate],
  );

  return (
    <View className="absolute inset-0 overflow-hidden" aria-hidden={mapStatus.isUnavailable}>
      <map.Surface
        {...surfaceProps}
        colorScheme={colorScheme}
        cameraDurationMs={isMotionReduced ? 0 : CAMERA_EASE_MS}
        userCollection={userCollection}
        onLoad={mapStatus.onLoad}
        onError={mapStatus.onError}
      />
      {mapStatus.status !== "ready" && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          {mapStatus.status === "loading" && (
            <ActivityIndicator
              accessible
              accessibilityLabel="Loading the map"
              color={palette.foregroundSubtle}
            />
          )}
        </View>
      )}
    </View>
  );
}
