/** The map's sources, images and layers in the Mapbox style specification, for every map adapter. */

export const PIN_SOURCE_ID = "sahra-pins";
export const USER_SOURCE_ID = "sahra-user";

export const PIN_SIZE = 32;
export const TOUCH_AREA_SIZE = 44;
/** The halo of a live pin grows for this long, then shrinks for as long. */
export const PULSE_PHASE_MS = 1000;

export const CLUSTER_OPTIONS = {
  radius: 44,
  maxZoom: 17,
  properties: {
    listingCount: [
      ["+", ["accumulated"], ["get", "listingCount"]],
      ["get", "listingCount"],
    ],
  },
};

export const PIN_IMAGES = {
  "pin-live_music": require("../../assets/map/pin_live_music.png"),
  "pin-dj": require("../../assets/map/pin_dj.png"),
  "pin-ladies_night": require("../../assets/map/pin_ladies_night.png"),
  "pin-brunch": require("../../assets/map/pin_brunch.png"),
};

// Pins have the same colours in both themes.
const NIGHT = "#120C0A";
const CREAM = "#F7F0E8";
const EMBER = "#FF7443";
const USER_BLUE = "#4C9AFF";

const BADGE_OFFSET = [13, -13];
const IS_CLUSTER = ["has", "point_count"];

const COUNT_LAYOUT = {
  "text-field": ["to-string", ["get", "listingCount"]],
  "text-font": ["DIN Pro Bold", "Arial Unicode MS Bold"],
  "text-allow-overlap": true,
};

const CLUSTER_LAYERS = [
  {
    id: "sahra-cluster",
    type: "circle",
    filter: IS_CLUSTER,
    paint: {
      "circle-color": NIGHT,
      "circle-radius": ["step", ["get", "listingCount"], 16, 5, 18, 10, 21],
      "circle-stroke-color": CREAM,
      "circle-stroke-width": 2,
    },
  },
  {
    id: "sahra-cluster-count",
    type: "symbol",
    filter: IS_CLUSTER,
    layout: { ...COUNT_LAYOUT, "text-size": 14 },
    paint: { "text-color": CREAM },
  },
];

/**
 * Returns the layers of the pin source, bottom first.
 * @param {object} options
 * @param {string | null} options.selectedPinId The pin that the selected marker replaces.
 * @param {boolean} options.isPulseExpanded
 */
export function buildPinLayers({ selectedPinId, isPulseExpanded }) {
  const isPin = ["all", ["!", IS_CLUSTER], ["!=", ["get", "pinId"], selectedPinId ?? ""]];
  const isLivePin = [...isPin, ["==", ["get", "isLive"], true]];
  const isSharedPin = [...isPin, [">", ["get", "listingCount"], 1]];
  return [
    {
      id: "sahra-pin-halo",
      type: "circle",
      filter: isLivePin,
      paint: {
        "circle-color": EMBER,
        "circle-opacity": 0.2,
        "circle-radius": isPulseExpanded ? 29 : 24,
        "circle-radius-transition": { duration: PULSE_PHASE_MS, delay: 0 },
      },
    },
    {
      id: "sahra-pin-ring",
      type: "circle",
      filter: isLivePin,
      paint: {
        "circle-opacity": 0,
        "circle-radius": 19,
        "circle-stroke-color": EMBER,
        "circle-stroke-width": 2,
      },
    },
    {
      id: "sahra-pin-edge",
      type: "circle",
      filter: isPin,
      paint: { "circle-color": NIGHT, "circle-radius": PIN_SIZE / 2 + 1.5 },
    },
    {
      id: "sahra-pin",
      type: "symbol",
      filter: isPin,
      layout: { "icon-image": ["concat", "pin-", ["get", "kind"]], "icon-allow-overlap": true },
    },
    {
      id: "sahra-pin-badge",
      type: "circle",
      filter: isSharedPin,
      paint: {
        "circle-color": NIGHT,
        "circle-radius": 9,
        "circle-stroke-color": CREAM,
        "circle-stroke-width": 1.5,
        "circle-translate": BADGE_OFFSET,
      },
    },
    {
      id: "sahra-pin-count",
      type: "symbol",
      filter: isSharedPin,
      layout: { ...COUNT_LAYOUT, "text-size": 12 },
      paint: { "text-color": CREAM, "text-translate": BADGE_OFFSET },
    },
    ...CLUSTER_LAYERS,
  ];
}

/** An approximate position has a wide halo and no dot. */
export const USER_LAYERS = [
  {
    id: "sahra-user-halo",
    type: "circle",
    paint: {
      "circle-color": USER_BLUE,
      "circle-opacity": 0.24,
      "circle-radius": ["case", ["==", ["get", "isApproximate"], true], 48, 26],
    },
  },
  {
    id: "sahra-user-dot",
    type: "circle",
    filter: ["==", ["get", "isApproximate"], false],
    paint: {
      "circle-color": USER_BLUE,
      "circle-radius": 6,
      "circle-stroke-color": "#FFFFFF",
      "circle-stroke-width": 3,
    },
  },
];
