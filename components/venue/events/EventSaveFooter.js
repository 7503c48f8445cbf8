import ActionButton from "../../ui/ActionButton";
import ActionFooter from "../../ui/ActionFooter";
import RequestFailedNotice from "../../ui/RequestFailedNotice";

const DRAFT_BUTTONS = [
  { status: "draft", label: "Save draft", variant: "tonal" },
  { status: "published", label: "Publish" },
];
const PUBLISHED_BUTTONS = [{ status: "published", label: "Save changes" }];

/** onSave receives the status to save with. savingStatus is that of the pending request, if any. */
export default function EventSaveFooter({ isPublished = false, savingStatus, error, onSave }) {
  return (
    <ActionFooter notice={<RequestFailedNotice error={error} />}>
      {(isPublished ? PUBLISHED_BUTTONS : DRAFT_BUTTONS).map(({ status, ...button }) => (
        <ActionButton
          key={status}
          {...button}
          busy={savingStatus === status}
          disabled={Boolean(savingStatus) && savingStatus !== status}
          onPress={() => onSave(status)}
        />
      ))}
    </ActionFooter>
  );
}
