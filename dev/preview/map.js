import "maplibre-gl/dist/maplibre-gl.css";

import maplibregl from "maplibre-gl";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";

import { addPinImages, buildStyle, createMap, dispatchClick } from "./mapController";

const FILL_STYLE = { position: "absolute", inset: 0 };
const CREDIT_COLORS = { dark: "#C2B4A8", light: "#5A4C43" };

function PreviewMarker({ map, coordinate, element }) {
  const [marker] = useState(() => {
    const container = document.createElement("div");
    // The selected marker repeats the selected card, so it is not a second button.
    container.setAttribute("role", "presentation");
    container.setAttribute("aria-hidden", "true");
    return new maplibregl.Marker({ element: container, anchor: "bottom" });
  });

  useEffect(() => {
    marker.setLngLat(coordinate).addTo(map);
    return () => marker.remove();
  }, [map, marker, coordinate]);

  return createPortal(element, marker.getElement());
}

/** Takes the props of the real adapter's Surface (lib/device/map.js). */
function PreviewSurface(props) {
  const { camera, cameraDurationMs, padding, creditOffset, colorScheme, marker } = props;
  const { userCollection, pins } = props;
  const containerRef = useRef(null);
  const isStartingMoveRef = useRef(false);
  const [map, setMap] = useState(null);

  const handleMoveEnd = useEffectEvent(({ target }) => {
    // Starting a move ends the one in progress at a position that nobody chose.
    if (isStartingMoveRef.current) return;
    const { lat, lng } = target.getCenter();
    props.onCameraSettle?.({ center: { lat, lng }, zoom: target.getZoom() });
  });

  const handleClick = useEffectEvent((event) => {
    const isOnCanvas = event.originalEvent.target === event.target.getCanvas();
    if (pins && isOnCanvas) dispatchClick(event.target, event, pins);
  });

  const loadMap = useEffectEvent(async (signal) => {
    try {
      const newMap = createMap(containerRef.current, props);
      signal.addEventListener("abort", () => newMap.remove());
      await addPinImages(newMap);
      if (signal.aborted) return;
      newMap.setStyle(buildStyle({ colorScheme, userCollection }));
      await newMap.once("style.load");
      newMap.on("moveend", handleMoveEnd);
      newMap.on("click", handleClick);
      // End-to-end tests read the map here to find where a pin is drawn.
      containerRef.current.maplibreMap = newMap;
      setMap(newMap);
      props.onLoad();
    } catch (error) {
      console.warn("The preview map failed to load.", error);
      props.onError();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    loadMap(controller.signal);
    return () => controller.abort();
  }, []);

  const pinCollection = pins?.collection;
  const pinLayers = pins?.layers;
  useEffect(() => {
    map?.setStyle(buildStyle({ colorScheme, userCollection, pinCollection, pinLayers }));
  }, [map, colorScheme, userCollection, pinCollection, pinLayers]);

  useEffect(() => {
    if (!map || !camera) return;
    isStartingMoveRef.current = true;
    map.stop();
    isStartingMoveRef.current = false;
    map.easeTo({ ...camera, padding, duration: cameraDurationMs });
  }, [map, camera, padding, cameraDurationMs]);

  return (
    <>
      <div ref={containerRef} data-testid="preview-map" style={FILL_STYLE} />
      {map && marker && <PreviewMarker map={map} {...marker} />}
      <span
        style={{
          position: "absolute",
          left: 20,
          bottom: creditOffset,
          font: "12px Manrope_500Medium",
          color: CREDIT_COLORS[colorScheme],
          pointerEvents: "none",
        }}
      >
        Preview map
      </span>
    </>
  );
}

export const mapAdapter = { initialize: async () => true, Surface: PreviewSurface };
