import { useState } from "react";
import { View } from "react-native";

import { formatDate } from "../../lib/domain/dubaiTime";
import { formatCount } from "../../lib/domain/text";
import AppText from "../ui/AppText";

const BAR_MAX_HEIGHT = 130;
const BAR_MIN_HEIGHT = 2;
const PLOT_HEIGHT = 156;
const WEEK_DAY_COUNT = 7;
// Labels of three digits would overlap those of the next bar.
const MAX_LABELLED_COUNT = 99;
const CHART_TEXT_PROPS = { variant: "caption", numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

const SERIES = [
  { key: "bookingCount", noun: "booking", fill: "bg-brand" },
  { key: "redemptionCount", noun: "redemption", fill: "bg-foreground" },
];

function describeNight(result) {
  const counts = SERIES.map(({ key, noun }) => formatCount(result[key], noun));
  return [formatDate(result.night), ...counts].join(", ");
}

function Legend({ figures }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {SERIES.map(({ key, noun, fill }) => (
        <View key={key} className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-cornerFull ${fill}`} />
          <AppText variant="detail" color="foregroundMuted">
            <AppText variant="label">{figures[key].toLocaleString("en-GB")}</AppText>{" "}
            {figures[key] === 1 ? noun : `${noun}s`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function NightColumn({ result, maxCount, isWeek, isLabelled, isTonight, isDimmed }) {
  return (
    <View
      accessible
      role="img"
      aria-label={describeNight(result)}
      className={`flex-1 flex-row items-end justify-center ${isWeek ? "gap-[3px]" : "gap-px"}`}
      style={{ opacity: isDimmed ? 0.35 : 1 }}
    >
      {SERIES.map(({ key, fill }) => (
        <View key={key} className={`items-center ${isWeek ? "w-[15px]" : "w-[34%]"}`}>
          {isLabelled && (
            <AppText
              {...CHART_TEXT_PROPS}
              color={isTonight ? "foreground" : "foregroundSubtle"}
              className="mb-0.5 w-8 max-w-8 text-center"
            >
              {result[key]}
            </AppText>
          )}
          <View
            className={`w-full ${isWeek ? "rounded-t" : "rounded-t-sm"} ${result[key] > 0 ? fill : "bg-divider"}`}
            style={{ height: Math.max(BAR_MIN_HEIGHT, (BAR_MAX_HEIGHT * result[key]) / maxCount) }}
          />
        </View>
      ))}
    </View>
  );
}

function AxisLabels({ nights, isWeek }) {
  const lastIndex = nights.length - 1;
  const labelledIndexes = isWeek ? [...nights.keys()] : [0, Math.round(lastIndex / 2), lastIndex];
  return (
    <View aria-hidden className="mt-1.5 flex-row justify-between">
      {labelledIndexes.map((index) => (
        <AppText
          key={index}
          {...CHART_TEXT_PROPS}
          color={index === lastIndex ? "foreground" : "foregroundSubtle"}
          className={isWeek ? "flex-1 text-center" : ""}
        >
          {index === lastIndex
            ? "Today"
            : formatDate(nights[index].night, isWeek ? "ddd" : "D MMM")}
        </AppText>
      ))}
    </View>
  );
}

/**
 * Bookings and redemptions per night. A week labels every bar. Where labels do not fit, holding
 * the chart shows the figures of the night under the finger.
 */
export default function ResultsChart({ nights, totals }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const [heldIndex, setHeldIndex] = useState(null);
  const isWeek = nights.length <= WEEK_DAY_COUNT;
  const maxCount = Math.max(1, ...nights.flatMap((result) => SERIES.map(({ key }) => result[key])));
  const isLabelled = isWeek && maxCount <= MAX_LABELLED_COUNT;
  const heldNight = heldIndex === null ? null : nights[heldIndex];

  function holdNight({ nativeEvent }) {
    const index = Math.floor((nativeEvent.locationX / plotWidth) * nights.length);
    setHeldIndex(Math.max(0, Math.min(index, nights.length - 1)));
  }

  return (
    <View>
      <Legend figures={heldNight ?? totals} />
      <View
        testID="results-plot"
        pointerEvents="box-only"
        className="mt-2 flex-row border-b border-divider"
        style={{ height: PLOT_HEIGHT }}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => !isLabelled}
        onResponderGrant={holdNight}
        onResponderMove={holdNight}
        onResponderRelease={() => setHeldIndex(null)}
        onResponderTerminate={() => setHeldIndex(null)}
      >
        {!isLabelled && (
          <View
            aria-hidden
            className="absolute inset-x-0 flex-row justify-between border-b border-divider pb-0.5"
            style={{ bottom: BAR_MAX_HEIGHT }}
          >
            <AppText {...CHART_TEXT_PROPS} color="foregroundSubtle">
              {maxCount}
            </AppText>
            <AppText {...CHART_TEXT_PROPS} color={heldNight ? "foreground" : "foregroundSubtle"}>
              {heldNight ? formatDate(heldNight.night, "dddd D MMMM") : "Hold to see a night"}
            </AppText>
          </View>
        )}
        {nights.map((result, index) => (
          <NightColumn
            key={result.night}
            result={result}
            maxCount={maxCount}
            isWeek={isWeek}
            isLabelled={isLabelled}
            isTonight={index === nights.length - 1}
            isDimmed={heldNight !== null && index !== heldIndex}
          />
        ))}
      </View>
      <AxisLabels nights={nights} isWeek={isWeek} />
    </View>
  );
}
