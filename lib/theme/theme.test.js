import AsyncStorage from "@react-native-async-storage/async-storage";

import { restoreAppearance, setAppearance, useAppearanceStore } from "./appearance";
import { PALETTES } from "./tokens";

const SURFACES = ["background", "container", "containerHigh"];
const TEXT_COLORS = [
  "foreground",
  "foregroundMuted",
  "foregroundSubtle",
  "brand",
  "offer",
  "statusPositive",
  "statusNegative",
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ["onBrand", "brand"],
  ["brand", "brandContainer"],
  ["onBrandDeep", "brandDeep"],
  ["offer", "offerContainer"],
  ["statusPositive", "positiveContainer"],
  ["statusNegative", "negativeContainer"],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = Number.parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("both palettes define the same tokens", () => {
  expect(Object.keys(PALETTES.light)).toEqual(Object.keys(PALETTES.dark));
});

test.each(["dark", "light"])("text in the %s palette has a contrast of at least 4.5", (scheme) => {
  const palette = PALETTES[scheme];

  const failingPairs = TEXT_PAIRS.filter(
    ([color, surface]) => computeContrast(palette[color], palette[surface]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test("restoring the appearance on a fresh install stores nothing", async () => {
  await restoreAppearance();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a chosen appearance is restored at the next launch", async () => {
  setAppearance("light");
  const storedValue = await AsyncStorage.getItem("sahra.appearance");
  setAppearance("system");
  await AsyncStorage.setItem("sahra.appearance", storedValue);

  await restoreAppearance();

  expect(useAppearanceStore.getState().preference).toBe("light");
});
