import { useState } from "react";
import { View } from "react-native";

import { getErrorMessage, isTransientError } from "../../lib/api/errors";
import { getFirstName } from "../../lib/domain/bookingLabels";
import { formatNightAndTime } from "../../lib/domain/dubaiTime";
import { useBookingStatusMutation } from "../../lib/hooks/bookings";
import { playSuccessHaptic } from "../../lib/theme/haptics";
import ActionButton from "../ui/ActionButton";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import { showSnackbar } from "../ui/snackbar";
import ReasonSheet from "./ReasonSheet";

const DECLINE_REASONS = ["Fully booked", "Party too large", "Closed at that time", "Private event"];
const OUTCOMES = { confirmed: "Table confirmed", declined: "Request declined" };

/** The venue's Decline and Confirm buttons, after an optional `leading` control. */
export default function RequestActions({ booking, now, leading }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const mutation = useBookingStatusMutation(booking.id, "venue");
  const { guestName } = booking;
  const retryableError = isTransientError(mutation.error) ? mutation.error : null;
  const isBusy = mutation.isPending || mutation.isSuccess;

  // mutateAsync, because a frame may unmount this component before the response arrives.
  async function answerRequest(update) {
    try {
      await mutation.mutateAsync(update);
    } catch (error) {
      if (isTransientError(error)) return;
      setIsSheetVisible(false);
      showSnackbar(getErrorMessage(error), { tone: "negative" });
      return;
    }
    setIsSheetVisible(false);
    if (update.status === "confirmed") playSuccessHaptic();
    showSnackbar(`${OUTCOMES[update.status]}. We’ve told ${getFirstName(guestName)}.`, {
      tone: "positive",
    });
  }

  function setSheetVisibility(isVisible) {
    mutation.reset();
    setIsSheetVisible(isVisible);
  }

  return (
    <View className="gap-2.5">
      {!isSheetVisible && (
        <RequestFailedNotice
          error={retryableError}
          onRetry={() => answerRequest(mutation.variables)}
        />
      )}
      <View className="flex-row items-center gap-2">
        {leading}
        <ActionButton
          compact
          variant="tonal"
          label="Decline"
          aria-label={`Decline ${guestName}`}
          disabled={isBusy}
          className="flex-1"
          onPress={() => setSheetVisibility(true)}
        />
        <ActionButton
          compact
          label="Confirm"
          aria-label={`Confirm ${guestName}`}
          busy={isBusy && mutation.variables.status === "confirmed"}
          disabled={isBusy}
          className="flex-1"
          onPress={() => answerRequest({ status: "confirmed" })}
        />
      </View>
      <ReasonSheet
        visible={isSheetVisible}
        title={`Decline ${getFirstName(guestName)}’s request?`}
        message={`Table for ${booking.partySize}. ${formatNightAndTime(booking.startsAt, now)}. They’ll see your reason, and the chat will close.`}
        suggestions={DECLINE_REASONS}
        confirmLabel="Decline request"
        cancelLabel="Not now"
        busy={mutation.isPending}
        error={retryableError}
        onConfirm={(reason) => answerRequest({ status: "declined", declineReason: reason || null })}
        onClose={() => setSheetVisibility(false)}
      />
    </View>
  );
}
