import { useState } from "react";

import { findLeader, rankOptions } from "../../lib/domain/plans";
import { useNow } from "../../lib/hooks/clock";
import { useClosePlanMutation } from "../../lib/hooks/plans";
import { playSuccessHaptic } from "../../lib/theme/haptics";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import OptionChoices from "./OptionChoices";

/** The leader is selected until the creator picks another option. */
export default function PickWinnerSheet({ plan, visible, onClose }) {
  const now = useNow();
  const mutation = useClosePlanMutation();
  const [pickedOptionId, setPickedOptionId] = useState(null);
  const winner =
    plan.options.find((option) => option.id === pickedOptionId) ??
    findLeader(plan, now) ??
    rankOptions(plan.options)[0];
  if (!winner) return null;

  function closeSheet() {
    mutation.reset();
    setPickedOptionId(null);
    onClose();
  }

  return (
    <ConfirmationSheet
      visible={visible}
      title="Pick the winner"
      message="This closes the vote. We’ll tell everyone."
      confirmLabel={`Go with ${winner.event.title}`}
      cancelLabel="Keep voting"
      busy={mutation.isPending}
      error={mutation.error}
      onConfirm={() =>
        mutation.mutate(
          { token: plan.shareToken, winnerEventId: winner.eventId },
          { onSuccess: playSuccessHaptic },
        )
      }
      onClose={closeSheet}
    >
      <OptionChoices
        label="Winner"
        options={plan.options}
        selectedOptionId={winner.id}
        onSelect={setPickedOptionId}
      />
    </ConfirmationSheet>
  );
}
