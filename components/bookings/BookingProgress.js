import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { listProgressSteps, STATUS_LABELS } from "../../lib/domain/bookingStatus";
import { formatDate, formatTime, getDubaiDate, getNight } from "../../lib/domain/dubaiTime";
import { usePalette } from "../../lib/theme/palette";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import { STATUS_APPEARANCE } from "./statusAppearance";

const FILL_DURATION_MS = 500;
const PENDING_DETAILS = { confirmed: "Waiting", arrived: "At the door" };

function Connector({ isFilled, color }) {
  const palette = usePalette();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(isFilled ? "100%" : "0%", { duration: FILL_DURATION_MS }),
  }));
  return (
    <View className="h-0.5 flex-1 bg-divider">
      <Animated.View style={[styles.fill, { backgroundColor: palette[color] }, fillStyle]} />
    </View>
  );
}

function StepMarker({ step, color }) {
  const palette = usePalette();
  if (step.state === "pending") {
    return <View className="h-6 w-6 rounded-cornerFull border-2 border-outline" />;
  }
  return (
    <View
      className="h-6 w-6 items-center justify-center rounded-cornerFull"
      style={{ backgroundColor: palette[color] }}
    >
      <Icon name={step.state === "done" ? "checkmark" : "close"} size={16} color="container" />
    </View>
  );
}

function getStepColor({ state, status }) {
  return state === "stopped" ? STATUS_APPEARANCE[status].color : "statusPositive";
}

function formatStepDetail({ status, changedAt }, now) {
  if (!changedAt) return PENDING_DETAILS[status];
  const isCurrentNight = getNight(changedAt) === getNight(now);
  return isCurrentNight ? formatTime(changedAt) : formatDate(getDubaiDate(changedAt));
}

function getAlignment(index, stepCount) {
  if (index === 0) return "text-left";
  return index === stepCount - 1 ? "text-right" : "text-center";
}

export default function BookingProgress({ booking, now }) {
  const steps = listProgressSteps(booking, now);

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center">
        {steps.flatMap((step, index) => [
          index > 0 && (
            <Connector
              key={`connector-${index}`}
              isFilled={step.state !== "pending"}
              color={getStepColor(step)}
            />
          ),
          <StepMarker key={`marker-${index}`} step={step} color={getStepColor(step)} />,
        ])}
      </View>
      <View className="flex-row">
        {steps.map((step, index) => (
          <View key={step.status} className="flex-1">
            <AppText
              variant="label"
              color={step.state === "pending" ? "foregroundSubtle" : "foreground"}
              maxFontSizeMultiplier={1.15}
              className={getAlignment(index, steps.length)}
            >
              {STATUS_LABELS[step.status]}
            </AppText>
            <AppText
              variant="caption"
              weight={500}
              color="foregroundSubtle"
              maxFontSizeMultiplier={1.3}
              className={getAlignment(index, steps.length)}
            >
              {formatStepDetail(step, now)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: "100%" } });
