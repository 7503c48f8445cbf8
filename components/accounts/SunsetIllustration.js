import { View } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import AppText from "../ui/AppText";
import StyledGradient from "../ui/StyledGradient";

const SUN_DIAMETER = 208;
const HALOS = [
  { diameter: 336, opacity: 0.08 },
  { diameter: 272, opacity: 0.12 },
];
const REFLECTIONS = [
  { width: 180, height: 7, opacity: 1 },
  { width: 146, height: 6, opacity: 0.8 },
  { width: 112, height: 5, opacity: 0.6 },
  { width: 78, height: 4, opacity: 0.45 },
  { width: 44, height: 3, opacity: 0.3 },
];

function HalfDisc({ diameter, opacity = 1 }) {
  return (
    <View
      className="absolute rounded-cornerFull bg-ember"
      style={{ width: diameter, height: diameter, bottom: -diameter / 2, opacity }}
    />
  );
}

/** The logo's setting sun, drawn large, with `label` on it. The sky takes the free height. */
export default function SunsetIllustration({ label }) {
  const palette = usePalette();

  return (
    <View aria-hidden className="grow-[5]">
      <View className="min-h-[216px] grow items-center justify-end overflow-hidden">
        <StyledGradient
          colors={[palette.background, palette.brandContainer]}
          className="absolute inset-0"
        />
        {HALOS.map((halo) => (
          <HalfDisc key={halo.diameter} {...halo} />
        ))}
        <HalfDisc diameter={SUN_DIAMETER} />
        <AppText variant="numeral" color="onEmber" className="mb-1.5">
          {label}
        </AppText>
      </View>
      <View className="items-center gap-3 pt-3">
        {REFLECTIONS.map((style) => (
          <View key={style.width} className="rounded-cornerFull bg-ember" style={style} />
        ))}
      </View>
    </View>
  );
}
