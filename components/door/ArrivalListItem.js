import { View } from "react-native";

import { formatTime } from "../../lib/domain/dubaiTime";
import { formatCount, joinDetails } from "../../lib/domain/text";
import { holdArrival, undoArrival } from "../../lib/session/doorSync";
import { playSelectionHaptic, playSuccessHaptic } from "../../lib/theme/haptics";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import { useIsNarrowWindow } from "../ui/windowWidth";

function ArrivalButton({ booking }) {
  const { id, guestName, isUndoable } = booking;

  function toggleArrival() {
    if (isUndoable) {
      playSelectionHaptic();
      return undoArrival(id);
    }
    playSuccessHaptic();
    return holdArrival(booking);
  }

  return (
    <ActionButton
      compact
      variant={isUndoable ? "inverse" : "tonal"}
      icon={isUndoable ? "arrow-undo" : undefined}
      label={isUndoable ? "Undo" : "Mark arrived"}
      aria-label={isUndoable ? `Undo arrival: ${guestName}` : `Mark arrived: ${guestName}`}
      className="min-w-[116px] max-w-[45%]"
      onPress={toggleArrival}
    />
  );
}

function ArrivalTime({ booking }) {
  const time = formatTime(booking.arrivedAt);
  const color = booking.isQueued ? "statusPending" : "statusPositive";
  return (
    <View
      accessible
      role="img"
      aria-label={`${booking.guestName} arrived at ${time}${booking.isQueued ? ", not synced yet" : ""}`}
      className="flex-row items-center gap-1.5"
    >
      <Icon
        name={booking.isQueued ? "cloud-offline" : "checkmark-circle"}
        size={22}
        color={color}
      />
      <AppText tabular variant="label" color={color}>
        {time}
      </AppText>
    </View>
  );
}

export default function ArrivalListItem({ booking, style }) {
  // On a narrow window the time moves under the name, which would otherwise break inside words.
  const hasTimeColumn = !useIsNarrowWindow();
  const isExpected = booking.status === "confirmed";
  const time = formatTime(booking.startsAt);
  const detailPrefix = booking.isUndoable ? "Arrived" : !hasTimeColumn && time;

  return (
    <View
      className="min-h-[68px] flex-row items-center gap-3.5 border-b border-divider py-2.5"
      style={style}
    >
      {hasTimeColumn && (
        <AppText
          tabular
          variant="section"
          color={isExpected ? "foreground" : "foregroundSubtle"}
          maxFontSizeMultiplier={1.3}
        >
          {time}
        </AppText>
      )}
      <View accessible className="flex-1">
        <AppText
          variant="item"
          color={isExpected ? "foreground" : "foregroundMuted"}
          numberOfLines={4}
          className="text-left"
        >
          {booking.guestName}
        </AppText>
        <AppText
          variant="detail"
          color={booking.isUndoable ? "statusPositive" : "foregroundSubtle"}
        >
          {joinDetails(detailPrefix, formatCount(booking.partySize, "guest"))}
        </AppText>
      </View>
      {isExpected && <ArrivalButton booking={booking} />}
      {booking.status === "arrived" && <ArrivalTime booking={booking} />}
    </View>
  );
}
