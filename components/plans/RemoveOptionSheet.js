import { useState } from "react";

import { useRemoveOptionMutation } from "../../lib/hooks/plans";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import BottomSheet from "../ui/BottomSheet";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import { showSnackbar } from "../ui/snackbar";
import OptionChoices from "./OptionChoices";

export default function RemoveOptionSheet({ plan, visible, onClose }) {
  const mutation = useRemoveOptionMutation();
  const [optionId, setOptionId] = useState(null);
  const option = plan.options.find(({ id }) => id === optionId);

  function closeSheet() {
    mutation.reset();
    setOptionId(null);
    onClose();
  }

  function removeOption() {
    const onSuccess = () => {
      closeSheet();
      showSnackbar(`Removed ${option.event.title}.`);
    };
    mutation.mutate({ token: plan.shareToken, optionId }, { onSuccess });
  }

  const footer = (
    <>
      <RequestFailedNotice error={mutation.error} />
      <ActionButton
        variant="destructive"
        label={option ? `Remove ${option.event.title}` : "Remove"}
        disabled={!option}
        busy={mutation.isPending}
        onPress={removeOption}
      />
      <ActionButton variant="tonal" label="Keep them all" onPress={closeSheet} />
    </>
  );

  return (
    <BottomSheet visible={visible} title="Remove a night" footer={footer} onClose={closeSheet}>
      <AppText color="foregroundMuted">Anyone who voted for it can vote again.</AppText>
      <OptionChoices
        label="Night to remove"
        options={plan.options}
        selectedOptionId={optionId}
        onSelect={setOptionId}
      />
    </BottomSheet>
  );
}
