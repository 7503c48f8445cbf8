import { useQuery } from "@tanstack/react-query";

import {
  useEnableNotificationsMutation,
  useNotificationPermission,
} from "../../lib/hooks/notifications";
import { markPromptAnswered, wasPromptAnswered } from "../../lib/notifications/permissionPrompt";
import ConfirmationSheet from "../ui/ConfirmationSheet";

const TEXT_BY_AUDIENCE = {
  guest: {
    title: "Hear when the venue replies",
    message:
      "Sahra plays its own sound for table news, and reminds you two hours before you’re due.",
  },
  manager: {
    title: "Hear every table request",
    message:
      "Requests and guests’ messages arrive with Sahra’s own sound, so you’ll know it in a loud room.",
  },
};

/** A sheet that explains notifications once, before the system's permission prompt. */
export default function NotificationPermissionPrompt({ audience }) {
  const permission = useNotificationPermission();
  const enableMutation = useEnableNotificationsMutation();
  const answeredQuery = useQuery({
    queryKey: ["notificationPromptAnswered", audience],
    queryFn: () => wasPromptAnswered(audience),
  });
  const canAsk = permission?.status !== "granted" && permission?.canAskAgain === true;

  async function closePrompt() {
    await markPromptAnswered(audience);
    await answeredQuery.refetch();
  }

  return (
    <ConfirmationSheet
      {...TEXT_BY_AUDIENCE[audience]}
      visible={canAsk && answeredQuery.data === false}
      confirmLabel="Turn on notifications"
      confirmIcon="notifications-outline"
      cancelLabel="Not now"
      busy={enableMutation.isPending}
      error={enableMutation.error}
      onConfirm={() => enableMutation.mutate(undefined, { onSuccess: closePrompt })}
      onClose={closePrompt}
    />
  );
}
