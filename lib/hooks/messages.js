import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { useShallow } from "zustand/react/shallow";

import { getErrorMessage, getRefusalCode, isTransientError } from "../api/errors";
import { fetchMessages, markMessagesRead, reportChat, sendMessage } from "../api/messages";
import { getNow } from "../api/serverClock";
import { applyReadMark, findNewestUnreadMessage, insertMessage } from "../domain/bookingThread";
import {
  addUnsentMessage,
  removeUnsentMessage,
  setMessageDelivery,
  useUnsentMessageStore,
} from "../session/chatDrafts";
import { buildListFilter, getBookingKey } from "./bookings";
import { PAGED_LIST_OPTIONS, refreshQueries } from "./queryHelpers";
import { useRealtimeFrame, useRealtimeRoom } from "./realtime";

const getMessagesKey = (bookingId) => ["bookings", "messages", bookingId];

/** Applies update to the cached pages, and restarts a fetch whose response could undo it. */
async function updateMessages(queryClient, bookingId, update) {
  const queryKey = getMessagesKey(bookingId);
  const state = queryClient.getQueryState(queryKey);
  const needsRefetch = state?.fetchStatus === "fetching" || state?.status !== "success";
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => data && update(data));
  if (needsRefetch) queryClient.invalidateQueries({ queryKey });
}

/** Returns the live query of a booking's stored messages; `data` is newest first. */
export function useMessagesQuery(bookingId) {
  const queryClient = useQueryClient();

  useRealtimeRoom("booking", bookingId, () => {
    refreshQueries(queryClient, { queryKey: getBookingKey(bookingId) });
    refreshQueries(queryClient, { queryKey: getMessagesKey(bookingId) });
  });
  useRealtimeFrame("message", (frame) => {
    if (frame.bookingId !== bookingId) return;
    updateMessages(queryClient, bookingId, (data) => insertMessage(data, frame.message));
  });
  useRealtimeFrame("message.read", (frame) => {
    if (frame.bookingId !== bookingId) return;
    updateMessages(queryClient, bookingId, (data) => applyReadMark(data, frame));
  });

  return useInfiniteQuery({
    ...PAGED_LIST_OPTIONS,
    queryKey: getMessagesKey(bookingId),
    queryFn: ({ pageParam }) => fetchMessages(bookingId, pageParam),
  });
}

/** Returns the chat's unsent messages, and forgets each one that appears in storedMessages. */
export function useUnsentMessages(bookingId, side, storedMessages) {
  const unsentMessages = useUnsentMessageStore(
    useShallow(({ messages }) =>
      messages.filter((message) => message.bookingId === bookingId && message.side === side),
    ),
  );

  useEffect(() => {
    for (const { id } of unsentMessages) {
      if (storedMessages.some((message) => message.id === id)) removeUnsentMessage(id);
    }
  }, [unsentMessages, storedMessages]);

  return unsentMessages;
}

/** Returns { sendBody(body), retryMessage(message) }. A retry reuses the message's id. */
export function useMessageSender(bookingId, side) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    // Mutations of one scope run in sequence, so messages are stored in the order typed.
    scope: { id: `messages:${bookingId}` },
    mutationFn: ({ id, body }) => sendMessage(bookingId, { id, body, side }),
    async onSuccess(message) {
      await updateMessages(queryClient, bookingId, (data) => insertMessage(data, message));
      setMessageDelivery(message.id, "sent");
    },
    onError(error, { id }) {
      setMessageDelivery(id, "failed", isTransientError(error) ? null : getErrorMessage(error));
      if (getRefusalCode(error) === "chat_closed") {
        queryClient.invalidateQueries({ queryKey: getBookingKey(bookingId) });
      }
    },
  });

  function sendBody(body) {
    const sentAt = new Date(getNow()).toISOString();
    const message = { id: randomUUID(), bookingId, side, body, sentAt, delivery: "sending" };
    addUnsentMessage(message);
    mutate(message);
  }

  function retryMessage(message) {
    setMessageDelivery(message.id, "sending");
    mutate(message);
  }

  return { sendBody, retryMessage };
}

/** Marks the other side's messages as read while isVisible. Each refetch repeats a failed mark. */
export function useReadMarks({ bookingId, side, messagesQuery, isVisible }) {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (sequence) => markMessagesRead(bookingId, { sequence, side }),
    onSuccess: () => queryClient.invalidateQueries(buildListFilter(side)),
  });
  const { data: messages, dataUpdatedAt } = messagesQuery;
  const unreadSequence = findNewestUnreadMessage(messages ?? [], side)?.sequence;

  useEffect(() => {
    if (isVisible && unreadSequence) mutate(unreadSequence);
  }, [isVisible, unreadSequence, dataUpdatedAt, mutate]);
}

export function useReportChatMutation(bookingId) {
  return useMutation({ mutationFn: (report) => reportChat(bookingId, report) });
}
