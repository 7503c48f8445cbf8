import ActionButton from "../../ui/ActionButton";
import ActionFooter from "../../ui/ActionFooter";
import SaveFailedNotice from "../SaveFailedNotice";

const DRAFT_BUTTONS = [
  { status: "draft", label: "Save draft", variant: "tonal" },
  { status: "published", label: "Publish" },
];
const PUBLISHED_BUTTONS = [{ status: "published", label: "Save changes" }];

/** Calls onSave(values, status) for a valid form. savingStatus is that of the pending request, if any. */
export default function EventSaveFooter({
  form,
  isPublished = false,
  savingStatus,
  error,
  onSave,
}) {
  return (
    <ActionFooter
      notice={<SaveFailedNotice form={form} timeFields={["startsAt", "endsAt"]} error={error} />}
    >
      {(isPublished ? PUBLISHED_BUTTONS : DRAFT_BUTTONS).map(({ status, ...button }) => (
        <ActionButton
          key={status}
          {...button}
          busy={savingStatus === status}
          disabled={Boolean(savingStatus) && savingStatus !== status}
          onPress={form.handleSubmit((values) => onSave(values, status))}
        />
      ))}
    </ActionFooter>
  );
}
