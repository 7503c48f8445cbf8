import { useIsFocused } from "expo-router";
import { useMemo, useRef } from "react";
import { FlatList, View } from "react-native";

import {
  buildThreadItems,
  describeEmptyChat,
  findNewestUnreadMessage,
} from "../../lib/domain/bookingThread";
import { useIsAppActive } from "../../lib/hooks/appState";
import {
  useMessageSender,
  useMessagesQuery,
  useReadMarks,
  useUnsentMessages,
} from "../../lib/hooks/messages";
import { useIsOnline } from "../../lib/hooks/network";
import { useMutedBookingChat } from "../../lib/hooks/notifications";
import NextPageStatus, { fetchNextPageIfIdle } from "../ui/NextPageStatus";
import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import ChatFooter from "./ChatFooter";
import ThreadItem from "./ThreadItem";

const NO_MESSAGES = [];

/** Shown after the newest message: the query's state, or what to do in an empty chat. */
function ThreadStatus({ query, booking, side, now }) {
  const isOnline = useIsOnline();
  if (query.isPending) {
    return (
      <SkeletonGroup label="Loading messages">
        <SkeletonBlock className="h-11 w-1/2 rounded-corner20" />
      </SkeletonGroup>
    );
  }
  // Offline, the banner above the ticket already covers cached messages.
  if (query.isLoadingError || (query.isRefetchError && isOnline)) {
    return <RequestFailedNotice error={query.error} onRetry={query.refetch} />;
  }
  const hint = query.data.length === 0 && describeEmptyChat(booking, side, now);
  if (!hint) return null;
  return (
    <AppText variant="detail" color="foregroundSubtle" className="px-6 py-3 text-center">
      {hint}
    </AppText>
  );
}

export default function BookingChat({ booking, side, now }) {
  const bookingId = booking.id;
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const messagesQuery = useMessagesQuery(bookingId);
  const { data: messages = NO_MESSAGES, hasNextPage: hasOlderMessages } = messagesQuery;
  const unsentMessages = useUnsentMessages(bookingId, side, messages);
  const { sendBody, retryMessage } = useMessageSender(bookingId, side);
  useMutedBookingChat(bookingId);
  useReadMarks({ bookingId, side, messagesQuery, isVisible: isFocused && isAppActive });

  // The open chat mutes its notifications, which a screen reader would otherwise speak.
  const unreadMessage = findNewestUnreadMessage(messages, side);
  useAnnouncement(isFocused && unreadMessage && `New message: ${unreadMessage.body}`);

  const items = useMemo(
    () => buildThreadItems({ booking, messages, unsentMessages, hasOlderMessages }),
    [booking, messages, unsentMessages, hasOlderMessages],
  );

  function sendAndScroll(body) {
    sendBody(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={items}
        renderItem={({ item }) => (
          // Padding and not a gap, which the list would leave out of its row measurements.
          <View className="py-[5px]">
            <ThreadItem
              item={item}
              booking={booking}
              side={side}
              now={now}
              onRetry={retryMessage}
            />
          </View>
        )}
        initialNumToRender={16}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="grow justify-end px-5 py-2"
        onEndReached={() => fetchNextPageIfIdle(messagesQuery)}
        ListHeaderComponent={
          <ThreadStatus query={messagesQuery} booking={booking} side={side} now={now} />
        }
        ListFooterComponent={<NextPageStatus query={messagesQuery} label="Show older messages" />}
      />
      <ChatFooter booking={booking} side={side} onSend={sendAndScroll} />
    </>
  );
}
