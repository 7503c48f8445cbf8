import { showSnackbar } from "../../components/ui/snackbar";

/** Desktop browsers have no share sheet, so the preview copies the message. */
export const shareAdapter = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showSnackbar("Copied. A phone opens its share sheet here.");
  },
};
