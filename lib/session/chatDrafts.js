import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The composer's text by chat key, kept while the app runs. */
export const useChatDraftStore = create(() => ({}));

/**
 * Messages that the chat's query does not contain yet, oldest first, kept across restarts:
 * [{ id, bookingId, side, body, sentAt, delivery: "sending" | "sent" | "failed", refusalReason }].
 */
export const useUnsentMessageStore = create(
  persist(() => ({ messages: [] }), {
    name: "sahra.unsentMessages",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // No request survives a restart.
    partialize: ({ messages }) => ({
      messages: messages
        .filter(({ delivery }) => delivery !== "sent")
        .map((message) => ({ ...message, delivery: "failed" })),
    }),
  }),
);

export function saveChatDraft(chatKey, text) {
  useChatDraftStore.setState({ [chatKey]: text });
}

function updateUnsentMessages(update) {
  useUnsentMessageStore.setState(({ messages }) => ({ messages: update(messages) }));
}

export function addUnsentMessage(message) {
  updateUnsentMessages((messages) => [...messages, message]);
}

export function setMessageDelivery(messageId, delivery, refusalReason = null) {
  updateUnsentMessages((messages) =>
    messages.map((message) =>
      message.id === messageId ? { ...message, delivery, refusalReason } : message,
    ),
  );
}

export function removeUnsentMessage(messageId) {
  updateUnsentMessages((messages) => messages.filter(({ id }) => id !== messageId));
}

export async function clearChatDrafts() {
  useChatDraftStore.setState({}, true);
  await useUnsentMessageStore.setState({ messages: [] });
}
