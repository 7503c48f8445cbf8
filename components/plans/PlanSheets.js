import { formatCount } from "../../lib/domain/text";
import { useClosePlanMutation, useLeavePlanMutation } from "../../lib/hooks/plans";
import BottomSheet from "../ui/BottomSheet";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import { useGoBack } from "../ui/navigation";
import SettingsRow from "../ui/SettingsRow";
import { showSnackbar } from "../ui/snackbar";
import PickWinnerSheet from "./PickWinnerSheet";
import RemoveOptionSheet from "./RemoveOptionSheet";
import RenamePlanSheet from "./RenamePlanSheet";
import { usePlanSharing } from "./sharing";

function MenuRow(props) {
  return <SettingsRow chevron={false} className="-mx-4 -my-1.5" {...props} />;
}

function MenuSheet({ plan, visible, onChange }) {
  const { copyLink } = usePlanSharing(plan);
  const canEdit = plan.isCreator && plan.status === "open";

  function copyAndClose() {
    copyLink();
    onChange(null);
  }

  return (
    <BottomSheet
      visible={visible}
      title={`${formatCount(plan.memberCount, "person", "people")} in this plan`}
      onClose={() => onChange(null)}
    >
      <MenuRow icon="link" label="Copy link" onPress={copyAndClose} />
      {canEdit && (
        <MenuRow icon="create-outline" label="Rename" onPress={() => onChange("rename")} />
      )}
      {canEdit && plan.options.length > 0 && (
        <MenuRow
          icon="remove-circle-outline"
          label="Remove a night"
          onPress={() => onChange("remove")}
        />
      )}
      {canEdit && (
        <MenuRow
          destructive
          icon="close-circle-outline"
          label="End without a winner"
          onPress={() => onChange("end")}
        />
      )}
      {!plan.isCreator && (
        <MenuRow
          destructive
          icon="log-out-outline"
          label="Leave this plan"
          onPress={() => onChange("leave")}
        />
      )}
    </BottomSheet>
  );
}

function EndPlanSheet({ plan, visible, onClose }) {
  const mutation = useClosePlanMutation();
  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      title="End this plan?"
      message="Voting stops with no winner, and we’ll tell everyone in the plan. You can’t undo this."
      confirmLabel="End the plan"
      cancelLabel="Keep voting"
      busy={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate({ token: plan.shareToken, winnerEventId: null })}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
    />
  );
}

function LeavePlanSheet({ plan, visible, onClose }) {
  const mutation = useLeavePlanMutation();
  const goBack = useGoBack("/my-nights");

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  function leaveScreen() {
    closeSheet();
    goBack();
    showSnackbar("You’ve left the plan.");
  }

  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      title="Leave this plan?"
      message="Your vote is removed, and the plan disappears from My nights."
      confirmLabel="Leave the plan"
      cancelLabel="Stay"
      busy={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate({ token: plan.shareToken }, { onSuccess: leaveScreen })}
      onClose={closeSheet}
    />
  );
}

/** The plan's menu and the sheets that it leads to. `sheetName` names the visible one, if any. */
export default function PlanSheets({ plan, sheetName, onChange }) {
  const sheetProps = { plan, onClose: () => onChange(null) };
  return (
    <>
      <MenuSheet plan={plan} visible={sheetName === "menu"} onChange={onChange} />
      <RenamePlanSheet visible={sheetName === "rename"} {...sheetProps} />
      <RemoveOptionSheet visible={sheetName === "remove"} {...sheetProps} />
      <PickWinnerSheet visible={sheetName === "winner"} {...sheetProps} />
      <EndPlanSheet visible={sheetName === "end"} {...sheetProps} />
      <LeavePlanSheet visible={sheetName === "leave"} {...sheetProps} />
    </>
  );
}
