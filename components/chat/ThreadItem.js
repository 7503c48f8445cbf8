import { View } from "react-native";

import { getCounterpartName } from "../../lib/domain/bookingLabels";
import { describeStatusChange, isBookingOpen } from "../../lib/domain/bookingStatus";
import { formatThreadDate } from "../../lib/domain/bookingThread";
import { removeUnsentMessage } from "../../lib/session/chatDrafts";
import { STATUS_APPEARANCE } from "../bookings/statusAppearance";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import MessageItem from "./MessageItem";

/** One row of buildThreadItems. */
export default function ThreadItem({ item, booking, side, now, onRetry }) {
  if (item.type === "date") {
    return (
      <AppText variant="caption" color="foregroundSubtle" className="text-center">
        {formatThreadDate(item.date, now)}
      </AppText>
    );
  }
  if (item.type === "status") {
    const { icon, color } = STATUS_APPEARANCE[item.status];
    return (
      <View className="flex-row items-center justify-center gap-1.5 py-2">
        <Icon name={icon} size={16} color={color} />
        <AppText variant="detail" weight={700} color={color} className="shrink">
          {describeStatusChange(item.status, booking, side)}
        </AppText>
      </View>
    );
  }
  const { message } = item;
  return (
    <MessageItem
      message={message}
      isOwn={message.side === side}
      senderName={getCounterpartName(booking, side)}
      onRetry={isBookingOpen(booking) ? () => onRetry(message) : undefined}
      onDelete={() => removeUnsentMessage(message.id)}
    />
  );
}
