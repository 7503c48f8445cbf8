import { View } from "react-native";

import { formatTime } from "../../lib/domain/dubaiTime";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import LinkButton from "../ui/LinkButton";

function formatCaption({ message, isOwn, senderName }) {
  const time = formatTime(message.sentAt);
  if (!isOwn) return `${senderName} · ${time}`;
  if (message.delivery === "sending") return "Sending";
  return message.readAt ? `${time} · Read` : time;
}

function FailureActions({ refusalReason, onRetry, onDelete }) {
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-end gap-x-3 px-1">
      <View accessible role="alert" className="shrink flex-row items-center gap-1">
        <Icon name="alert-circle" size={15} color="statusNegative" />
        <AppText variant="caption" color="statusNegative" className="shrink">
          {refusalReason ? `Not sent. ${refusalReason}` : "Not sent"}
        </AppText>
      </View>
      <LinkButton
        label="Delete"
        aria-label="Delete unsent message"
        color="foregroundMuted"
        onPress={onDelete}
      />
      {onRetry && <LinkButton label="Retry" aria-label="Retry sending" onPress={onRetry} />}
    </View>
  );
}

/** One message. A failed one offers `onDelete`, and `onRetry` when that is given. */
export default function MessageItem({ message, isOwn, senderName, onRetry, onDelete }) {
  const surface = isOwn
    ? "rounded-br-[6px] bg-brandContainer"
    : "rounded-bl-[6px] bg-containerHigh";

  return (
    <View className={`gap-1 ${isOwn ? "items-end" : "items-start"}`}>
      <View className={`max-w-[272px] rounded-corner20 px-3.5 py-2.5 ${surface}`}>
        <AppText selectable aria-label={`${isOwn ? "You" : senderName}: ${message.body}`}>
          {message.body}
        </AppText>
      </View>
      {message.delivery === "failed" ? (
        <FailureActions
          refusalReason={message.refusalReason}
          onRetry={onRetry}
          onDelete={onDelete}
        />
      ) : (
        <AppText
          variant="caption"
          weight={500}
          color="foregroundSubtle"
          className="max-w-[272px] px-1"
        >
          {formatCaption({ message, isOwn, senderName })}
        </AppText>
      )}
    </View>
  );
}
