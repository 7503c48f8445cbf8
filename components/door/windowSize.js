import { useWindowDimensions } from "react-native";

const MIN_FULL_HEIGHT = 760;

/** True on phones too short for the full-size keypad and result. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}
