import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { NOTIFICATION_CHANNELS } from "../notifications/channels";
import { useOpenChatStore } from "../notifications/delivery";
import { useAdapters } from "./adapters";
import { useIsAppActive } from "./appState";
import { queryClient } from "./queryClient";

const PERMISSION_KEY = ["notificationPermission"];

const SAMPLE_NOTIFICATION = {
  id: "booking-sound-sample",
  title: "This is Sahra’s booking sound",
  body: "You’ll hear it when there’s news about a table.",
  url: null,
  channel: NOTIFICATION_CHANNELS.booking,
};

/** Returns { status, canAskAgain }, or undefined at first. Rechecked on return from Settings. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: notifications.getPermission }).data;
}

async function ensurePermission(adapter) {
  const permission = await adapter.getPermission();
  if (permission.status === "granted") return permission;
  if (permission.canAskAgain)
    return adapter.requestPermission(Object.values(NOTIFICATION_CHANNELS));

  await adapter.openSettings();
  return permission;
}

function storePermission(permission) {
  queryClient.setQueryData(PERMISSION_KEY, permission);
}

/** Shows the system prompt, or opens Settings once the system no longer allows the prompt. */
export function useEnableNotificationsMutation() {
  const { notifications } = useAdapters();
  return useMutation({
    mutationFn: () => ensurePermission(notifications),
    onSuccess: storePermission,
  });
}

/** Presents a local sample on the booking channel, asking for permission first if needed. */
export function useBookingSoundSampleMutation() {
  const { notifications } = useAdapters();
  return useMutation({
    async mutationFn() {
      const permission = await ensurePermission(notifications);
      if (permission.status === "granted") await notifications.present(SAMPLE_NOTIFICATION);
      return permission;
    },
    onSuccess: storePermission,
  });
}

/** Suppresses message notifications of bookingId while this screen is visible. */
export function useMutedBookingChat(bookingId) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    useOpenChatStore.setState({ bookingId });
    return () => useOpenChatStore.setState({ bookingId: null });
  }, [bookingId, isFocused, isAppActive]);
}
