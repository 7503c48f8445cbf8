import { useState } from "react";

import { useReportChatMutation } from "../../lib/hooks/messages";
import ReasonSheet from "../bookings/ReasonSheet";
import IconButton from "../ui/IconButton";
import { showSnackbar } from "../ui/snackbar";

const REPORT_REASONS = ["Abusive messages", "Spam", "Asked for payment"];

export default function ReportChatButton({ bookingId, counterpartName }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mutation = useReportChatMutation(bookingId);

  function closeSheet() {
    setIsSheetVisible(false);
    mutation.reset();
  }

  function confirmReport() {
    closeSheet();
    showSnackbar("Thanks. We’ve got your report.", { tone: "positive" });
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        label="Report this chat"
        variant="plain"
        color="foregroundMuted"
        onPress={() => setIsSheetVisible(true)}
      />
      <ReasonSheet
        visible={isSheetVisible}
        title="Report this chat?"
        message={`The Sahra team will read these messages. ${counterpartName} won’t be told.`}
        suggestions={REPORT_REASONS}
        confirmLabel="Send report"
        cancelLabel="Not now"
        busy={mutation.isPending}
        error={mutation.error}
        onConfirm={(reason) => mutation.mutate({ reason }, { onSuccess: confirmReport })}
        onClose={closeSheet}
      />
    </>
  );
}
