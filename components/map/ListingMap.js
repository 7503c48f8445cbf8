import { useCallback, useEffect, useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { MAX_ZOOM, STREET_ZOOM } from "../../lib/domain/mapCamera";
import { buildPinCollection } from "../../lib/domain/mapPins";
import { isLive } from "../../lib/domain/slots";
import { playSelectionHaptic } from "../../lib/theme/haptics";
import { buildPinLayers, PULSE_PHASE_MS } from "../../lib/theme/mapLayers";
import MapSurface from "./MapSurface";
import SelectedMarker from "./SelectedMarker";

const CREDIT_MARGIN = 6;
// A cluster only just separates at its expansion zoom.
const CLUSTER_ZOOM_MARGIN = 0.6;

/** Builds the pin source again only when a listing appears, disappears or goes live. */
function usePinCollection(pins, now) {
  const liveIdList = useMemo(
    () =>
      pins
        .flatMap((pin) => pin.listings)
        .filter((listing) => isLive(listing, now))
        .map((listing) => listing.id)
        .join(),
    [pins, now],
  );
  return useMemo(
    () => buildPinCollection(pins, new Set(liveIdList.split(","))),
    [pins, liveIdList],
  );
}

function useIsPulseExpanded(isEnabled) {
  const [isExpanded, setIsExpanded] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => setIsExpanded((current) => !current), PULSE_PHASE_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
  return isExpanded;
}

/** The map with its pins, clusters and selected marker. */
export default function ListingMap({
  explorer,
  location,
  mapStatus,
  layout,
  unlistedVenue,
  now,
  isFocused,
  onOpenCard,
}) {
  const { selectPin, moveCamera } = explorer;
  const selectedCard = unlistedVenue ? undefined : explorer.cards[explorer.selectedIndex];
  const selectedPinId = selectedCard?.pin.id ?? null;

  const collection = usePinCollection(explorer.pins, now);
  const hasLivePin = collection.features.some((feature) => feature.properties.isLive);
  const isMotionReduced = useReducedMotion();
  const isPulseExpanded = useIsPulseExpanded(hasLivePin && isFocused && !isMotionReduced);
  const layers = useMemo(
    () => buildPinLayers({ selectedPinId, isPulseExpanded }),
    [selectedPinId, isPulseExpanded],
  );

  const onPinPress = useCallback(
    (pinId) => {
      playSelectionHaptic();
      selectPin(pinId);
    },
    [selectPin],
  );

  const onClusterPress = useCallback(
    async (center, expansionZoom) => {
      playSelectionHaptic();
      // The lookup fails when the pins changed after the cluster was drawn.
      const zoom = await expansionZoom.catch(() => STREET_ZOOM);
      moveCamera({ center, zoom: Math.min(zoom + CLUSTER_ZOOM_MARGIN, MAX_ZOOM) });
    },
    [moveCamera],
  );

  function getMarker() {
    if (unlistedVenue) {
      const cover = { id: unlistedVenue.id, photoUrl: unlistedVenue.photos[0] };
      return { coordinate: unlistedVenue, element: <SelectedMarker cover={cover} /> };
    }
    if (!selectedCard) return undefined;
    const { pin, listing } = selectedCard;
    const element = (
      <SelectedMarker
        cover={listing}
        listingCount={pin.listings.length}
        onPress={() => onOpenCard(selectedCard)}
      />
    );
    return { coordinate: pin, element };
  }

  return (
    <MapSurface
      mapStatus={mapStatus}
      position={location.position}
      isApproximate={location.isApproximate}
      initialCamera={explorer.camera ?? explorer.area}
      camera={explorer.camera}
      padding={layout.padding}
      creditOffset={layout.padding.bottom + layout.noticeInset + CREDIT_MARGIN}
      pins={{ collection, layers, onPinPress, onClusterPress }}
      marker={getMarker()}
      onCameraSettle={explorer.handleCameraSettle}
    />
  );
}
