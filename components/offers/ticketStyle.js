import { useWindowDimensions } from "react-native";

import { useColorSchemeName } from "../../lib/theme/appearance";
import { usePalette } from "../../lib/theme/palette";

const PAGE_MARGIN = 20;
const MAX_SCALED_WIDTH = 430;

/** The light theme's page is itself paper, so there the ticket is white. */
export function useTicketColor() {
  const palette = usePalette();
  return useColorSchemeName() === "light" ? palette.white : palette.paper;
}

/** Returns the width that the ticket's contents scale with; they stop growing on a tablet. */
export function useTicketWidth() {
  return Math.min(useWindowDimensions().width, MAX_SCALED_WIDTH) - 2 * PAGE_MARGIN;
}
