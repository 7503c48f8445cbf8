import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { usePalette } from "../../lib/theme/palette";

const LINE_WIDTH = 1.5;
const NOTCH_GAP = 8;

const HORIZONTAL_LINE = { x1: 0, x2: "100%", y1: "50%", y2: "50%" };
const VERTICAL_LINE = { x1: "50%", x2: "50%", y1: 0, y2: "100%" };

/**
 * A dashed line with a notch at each end. It takes no space: put it between two parts of an
 * unpadded ticket. `notchColor` is the token of the surface behind the ticket.
 */
export default function TicketPerforation({
  vertical = false,
  lineColor = "outline",
  notchColor = "background",
  notchSize = 24,
}) {
  const palette = usePalette();
  const radius = notchSize / 2;
  const notchStyle = {
    width: notchSize,
    height: notchSize,
    borderRadius: radius,
    backgroundColor: palette[notchColor],
  };
  const overhangStyle = {
    top: -radius,
    bottom: -radius,
    left: -radius,
    right: -radius,
    gap: NOTCH_GAP,
  };

  return (
    <View
      aria-hidden
      className={`pointer-events-none z-10 self-stretch ${vertical ? "w-0" : "h-0"}`}
    >
      <View className={`absolute ${vertical ? "flex-col" : "flex-row"}`} style={overhangStyle}>
        <View style={notchStyle} />
        <View className="flex-1">
          <View className="absolute inset-0">
            <Svg width="100%" height="100%">
              <Line
                {...(vertical ? VERTICAL_LINE : HORIZONTAL_LINE)}
                stroke={palette[lineColor]}
                strokeWidth={LINE_WIDTH}
                strokeDasharray="5 5"
              />
            </Svg>
          </View>
        </View>
        <View style={notchStyle} />
      </View>
    </View>
  );
}
