import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { planFormSchema } from "../../lib/domain/plans";
import { useRenamePlanMutation } from "../../lib/hooks/plans";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import PlanTitleField from "./PlanTitleField";

/** The form outlives the sheet, so a name that was typed but not saved is there on reopening. */
export default function RenamePlanSheet({ plan, visible, onClose }) {
  const mutation = useRenamePlanMutation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(planFormSchema),
    values: { title: plan.title },
  });
  const submitForm = handleSubmit(({ title }) =>
    mutation.mutate({ token: plan.shareToken, title }, { onSuccess: onClose }),
  );

  const footer = (
    <>
      <RequestFailedNotice error={mutation.error} />
      <ActionButton label="Save name" busy={mutation.isPending} onPress={submitForm} />
    </>
  );

  return (
    <BottomSheet visible={visible} title="Rename this plan" footer={footer} onClose={onClose}>
      <PlanTitleField control={control} onSubmitEditing={submitForm} />
    </BottomSheet>
  );
}
