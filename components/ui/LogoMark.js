import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { usePalette } from "../../lib/theme/palette";

export default function LogoMark({ size = 28, color = "ember", className }) {
  const fill = usePalette()[color];
  return (
    <View aria-hidden className={className}>
      <Svg width={size} height={size} viewBox="0 0 28 28">
        <Path d="M1 15a13 13 0 0 1 26 0z" fill={fill} />
        <Rect x={3} y={17.5} width={22} height={3} rx={1.5} fill={fill} />
        <Rect x={8} y={23} width={12} height={3} rx={1.5} fill={fill} />
      </Svg>
    </View>
  );
}
