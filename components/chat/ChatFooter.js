import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getCounterpartName } from "../../lib/domain/bookingLabels";
import { isBookingOpen } from "../../lib/domain/bookingStatus";
import { FOOTER_PADDING } from "../ui/ActionFooter";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import MessageComposer from "./MessageComposer";

export default function ChatFooter({ booking, side, onSend }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : insets.bottom, FOOTER_PADDING);

  return (
    <View className="border-t border-divider px-5 pt-3" style={{ paddingBottom }}>
      {isBookingOpen(booking) ? (
        <MessageComposer
          chatKey={`${side}:${booking.id}`}
          recipientName={getCounterpartName(booking, side)}
          onSend={onSend}
        />
      ) : (
        <View className="min-h-11 flex-row items-center justify-center gap-2">
          <Icon name="lock-closed" size={15} color="foregroundSubtle" />
          <AppText color="foregroundMuted">This chat is closed.</AppText>
        </View>
      )}
    </View>
  );
}
