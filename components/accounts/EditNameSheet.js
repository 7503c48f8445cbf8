import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { getFieldErrors } from "../../lib/api/errors";
import { nameFormSchema } from "../../lib/domain/signIn";
import { useUpdateProfileMutation } from "../../lib/hooks/account";
import ActionButton from "../ui/ActionButton";
import BottomSheet from "../ui/BottomSheet";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import DisplayNameField from "./DisplayNameField";

export default function EditNameSheet({ visible, displayName, onClose }) {
  const updateMutation = useUpdateProfileMutation();
  const form = useForm({
    resolver: standardSchemaResolver(nameFormSchema),
    values: { displayName },
  });
  const { error } = updateMutation;

  function showFieldError(requestError) {
    const { displayName: message } = getFieldErrors(requestError);
    if (message) form.setError("displayName", { message });
  }

  const submit = form.handleSubmit((changes) =>
    updateMutation.mutate(changes, { onSuccess: onClose, onError: showFieldError }),
  );

  return (
    <BottomSheet
      visible={visible}
      title="Your name"
      onClose={onClose}
      footer={<ActionButton label="Save name" busy={updateMutation.isPending} onPress={submit} />}
    >
      <DisplayNameField control={form.control} onSubmitEditing={submit} />
      <RequestFailedNotice error={getFieldErrors(error).displayName ? null : error} />
    </BottomSheet>
  );
}
