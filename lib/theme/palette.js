import { useColorSchemeName } from "./appearance";
import { PALETTES, SHADOWS } from "./tokens";

/** Returns the active color values by token, for props that take no class name. */
export function usePalette() {
  return PALETTES[useColorSchemeName()];
}

/** @param {"card" | "floating"} elevation */
export function useShadow(elevation) {
  return SHADOWS[useColorSchemeName()][elevation];
}
