import schematic from "./dubai-schematic.json";

const SCHEMATIC_COLORS = {
  dark: {
    water: "#08191F",
    land: "#281E19",
    island: "#4A392F",
    street: "#382B24",
    park: "#252F1E",
    road: "#554137",
    motorway: "#96633C",
    label: "#C2B4A8",
  },
  light: {
    water: "#C5DDE0",
    land: "#F0E7D9",
    island: "#E5D5BC",
    street: "#E3D7C5",
    park: "#D3E0BE",
    road: "#CDBBA5",
    motorway: "#DDA36C",
    label: "#5A4C43",
  },
};

/** Builds the base map. It has no glyphs URL, so MapLibre draws text with the page's fonts. */
export function buildSchematicStyle(colorScheme) {
  const colors = SCHEMATIC_COLORS[colorScheme];
  const selectKind = (kind) => ({
    id: kind,
    source: "schematic",
    filter: ["==", ["get", "kind"], kind],
  });
  const buildFill = (kind) => ({
    ...selectKind(kind),
    type: "fill",
    paint: { "fill-color": colors[kind] },
  });
  const buildLine = (kind, width) => ({
    ...selectKind(kind),
    type: "line",
    paint: {
      "line-color": colors[kind],
      "line-width": ["interpolate", ["exponential", 1.5], ["zoom"], 10, width, 16, width * 6],
    },
  });
  return {
    version: 8,
    sources: { schematic: { type: "geojson", data: schematic } },
    layers: [
      { id: "sea", type: "background", paint: { "background-color": colors.water } },
      buildFill("land"),
      buildFill("island"),
      buildLine("street", 0.6),
      buildFill("park"),
      buildFill("water"),
      buildLine("road", 1.2),
      buildLine("motorway", 2),
      {
        ...selectKind("label"),
        type: "symbol",
        layout: {
          "text-field": ["get", "name"],
          "text-font": ["Manrope_500Medium"],
          "text-size": 12,
        },
        paint: { "text-color": colors.label, "text-halo-color": colors.land, "text-halo-width": 1 },
      },
    ],
  };
}
