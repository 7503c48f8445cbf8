import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { usePalette } from "../../lib/theme/palette";

const PATHS = {
  check: "M33 62 51 80 87 38",
  cross: "M40 40 80 80M80 40 40 80",
  clock: "M58 32V63L81 76",
};

/** A disc of 44 to 120 pt, as large as the text below it allows. Colors are palette tokens. */
export default function VerdictIcon({ shape, discColor, strokeColor }) {
  const palette = usePalette();
  return (
    <View aria-hidden className="max-h-[120px] min-h-11 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 120 120" preserveAspectRatio="xMinYMin meet">
          <Circle cx={60} cy={60} r={60} fill={palette[discColor]} />
          <Path
            d={PATHS[shape]}
            fill="none"
            stroke={palette[strokeColor]}
            strokeWidth={9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}
