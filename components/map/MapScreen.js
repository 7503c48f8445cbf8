import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { View } from "react-native";

import { getErrorMessage } from "../../lib/api/errors";
import { useLinkedVenue } from "../../lib/hooks/linkedVenue";
import { useListingFilterStore } from "../../lib/hooks/listingFilters";
import { useSlotListings } from "../../lib/hooks/listings";
import { useMapExplorer } from "../../lib/hooks/mapExplorer";
import { useMapStatus } from "../../lib/hooks/mapStatus";
import { useUserLocation } from "../../lib/hooks/userLocation";
import { showSnackbar } from "../ui/snackbar";
import ListingMap from "./ListingMap";
import MapFallbackList from "./MapFallbackList";
import MapFooter from "./MapFooter";
import MapHeader from "./MapHeader";
import { useMapLayout } from "./mapLayout";

/** @param {{ venueId?: string, eventId?: string }} props The venue that a link asks to show. */
export default function MapScreen({ venueId, eventId }) {
  const isFocused = useIsFocused();
  const { slot, kinds } = useListingFilterStore();
  const { listings: slotListings, query, now } = useSlotListings(slot, kinds);
  const location = useUserLocation(isFocused);
  const mapStatus = useMapStatus();
  const layout = useMapLayout();

  // A linked night is shown even when the filters exclude it, until the filters change.
  const [shownLink, setShownLink] = useState(null);
  const activeLink = shownLink?.slot === slot && shownLink.kinds === kinds ? shownLink : null;
  // Only a listing from outside the slot comes with its venue; one inside ends with the slot.
  const extraListing = activeLink?.venue && activeLink.listing;
  const listings = useMemo(() => {
    const isMissing = extraListing && !slotListings.some(({ id }) => id === extraListing.id);
    return isMissing ? [...slotListings, extraListing] : slotListings;
  }, [slotListings, extraListing]);

  const explorer = useMapExplorer({
    listings,
    position: location.position,
    viewport: layout.viewport,
    bottomInset: layout.noticeInset,
  });

  const { link, error } = useLinkedVenue({ venueId, eventId, listings: slotListings, now });
  const followLink = useEffectEvent(() => {
    if (link) {
      const camera = explorer.showCoordinate(link.coordinate, link.listing?.id);
      setShownLink({ ...link, camera, slot, kinds });
    } else {
      showSnackbar(getErrorMessage(error), { tone: "negative" });
    }
    // Cleared, so that the same link works again after the user has moved the map.
    router.setParams({ venueId: undefined, eventId: undefined });
  });
  const isLinkResolved = isFocused && Boolean(link ?? error);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- consumes the route's parameters once
    if (isLinkResolved) followLink();
  }, [isLinkResolved]);

  const isShowingVenue = activeLink && !activeLink.listing && activeLink.camera === explorer.camera;
  const unlistedVenue = isShowingVenue ? activeLink.venue : null;

  function openCard(card) {
    explorer.holdCard(card);
    router.push(`/event/${card.listing.id}`);
  }

  const sharedProps = { explorer, location, now, onOpenCard: openCard };
  return (
    <View testID="map-screen" className="flex-1 bg-background" onLayout={layout.onScreenLayout}>
      {mapStatus.canMount && layout.isMeasured && (
        <ListingMap
          {...sharedProps}
          mapStatus={mapStatus}
          layout={layout}
          unlistedVenue={unlistedVenue}
          isFocused={isFocused}
        />
      )}
      <MapHeader
        query={query}
        isOverMap={!mapStatus.isUnavailable}
        onLayout={layout.onHeaderLayout}
      />
      {mapStatus.isUnavailable ? (
        <MapFallbackList
          {...sharedProps}
          query={query}
          mapStatus={mapStatus}
          firstListingId={activeLink?.listing?.id}
        />
      ) : (
        <MapFooter {...sharedProps} query={query} layout={layout} unlistedVenue={unlistedVenue} />
      )}
    </View>
  );
}
