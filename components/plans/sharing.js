import { setStringAsync } from "expo-clipboard";

import { buildShareMessage } from "../../lib/domain/plans";
import { useAdapters } from "../../lib/hooks/adapters";
import { showSnackbar } from "../ui/snackbar";

export function usePlanSharing(plan) {
  const { share } = useAdapters();

  async function copyLink() {
    const isCopied = await setStringAsync(plan.shareUrl);
    if (isCopied) showSnackbar("Link copied.");
    else showSnackbar("We couldn’t copy the link.", { tone: "negative" });
  }

  async function shareLink() {
    try {
      await share.shareText(buildShareMessage(plan));
    } catch {
      showSnackbar("Sharing didn’t open.", {
        tone: "negative",
        actionLabel: "Copy link",
        onAction: copyLink,
      });
    }
  }

  return { copyLink, shareLink };
}
