import { useCallback, useMemo, useState } from "react";

import { DUBAI_CENTER } from "../domain/mapBounds";
import { fitCamera, isInViewport, isSameCamera, STREET_ZOOM } from "../domain/mapCamera";
import { computeHomeCamera, groupListingsIntoPins, listCardsByDistance } from "../domain/mapPins";

/**
 * @typedef {import("../domain/mapCamera").Camera} Camera
 *
 * @typedef {object} Exploration The view after the user has left the home view.
 * @property {Camera | null} target Where the app last sent the camera; null after a gesture.
 * @property {Camera} area The camera whose viewport chooses the cards.
 * @property {object[]} [areaPins] Set while `area` lags behind `target`: the pins it applies to.
 * @property {string | null} selectedId
 */

/** Returns a camera whose identity changes only with its values, because a new one moves the map. */
function useStableCamera({ center: { lat, lng }, zoom }) {
  return useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);
}

function getArea(exploration, pins) {
  const isAreaCurrent = exploration.areaPins === pins;
  return isAreaCurrent ? exploration.area : (exploration.target ?? exploration.area);
}

/**
 * Keeps the camera, the cards and the selection in step. The home view follows the user and the
 * nearest listings until the user moves the map or selects something.
 *
 * @param {object} options
 * @param {object[]} options.listings
 * @param {import("../domain/distance").Coordinate | null} options.position
 * @param {import("../domain/mapCamera").Viewport} options.viewport
 * @param {number} options.bottomInset Height of the notice that only the home view shows.
 */
export function useMapExplorer({ listings, position, viewport, bottomInset }) {
  const [exploration, setExploration] = useState(/** @type {Exploration | null} */ (null));

  const pins = useMemo(() => groupListingsIntoPins(listings), [listings]);
  const allCards = useMemo(
    () => listCardsByDistance(pins, position ?? DUBAI_CENTER),
    [pins, position],
  );
  const homeCamera = useStableCamera(
    computeHomeCamera({ cards: allCards, position, viewport, bottomInset }),
  );

  const camera = exploration ? exploration.target : homeCamera;
  const area = exploration ? getArea(exploration, pins) : homeCamera;
  const cards = useMemo(
    () => allCards.filter((card) => isInViewport(card.pin, area, viewport)),
    [allCards, area, viewport],
  );
  const selectedId = exploration?.selectedId ?? null;
  const selectedIndex = Math.max(
    0,
    cards.findIndex((card) => card.listing.id === selectedId),
  );

  const moveCamera = useCallback((target, listingId = null) => {
    setExploration({ target, area: target, selectedId: listingId });
  }, []);

  const selectPin = useCallback(
    (pinId) => {
      // The map can still draw a pin for a moment after its last listing has gone.
      const pin = pins.find(({ id }) => id === pinId);
      if (!pin) return;
      setExploration((current) => {
        const { zoom } = current?.area ?? homeCamera;
        const target = { center: { lat: pin.lat, lng: pin.lng }, zoom };
        return { target, area: target, selectedId: pin.listings[0].id };
      });
    },
    [pins, homeCamera],
  );

  /** Leaves `area` alone, so that the cards do not change under the finger that swipes them. */
  function selectCard({ pin, listing }) {
    const target = { center: { lat: pin.lat, lng: pin.lng }, zoom: area.zoom };
    setExploration({ target, area, areaPins: pins, selectedId: listing.id });
  }

  /** Selects a card and stops following the user, so that the view is the same on return. */
  function holdCard({ listing }) {
    setExploration({ target: camera, area, areaPins: pins, selectedId: listing.id });
  }

  /** Zooms in on a coordinate and returns the camera that shows it. */
  function showCoordinate({ lat, lng }, listingId) {
    const target = { center: { lat, lng }, zoom: STREET_ZOOM };
    moveCamera(target, listingId);
    return target;
  }

  function handleCameraSettle(settledCamera) {
    if (camera && isSameCamera(settledCamera, camera)) return;
    setExploration({ target: null, area: settledCamera, selectedId });
  }

  return {
    pins,
    allCards,
    cards,
    selectedIndex,
    camera,
    area,
    isAtHome: exploration === null,
    moveCamera,
    selectPin,
    selectCard,
    holdCard,
    handleCameraSettle,
    showHome: () => setExploration(null),
    showAllPins: () => moveCamera(fitCamera(pins, viewport)),
    showCoordinate,
  };
}
