import { useFormState } from "react-hook-form";

import NoticeBanner from "../ui/NoticeBanner";
import RequestFailedNotice from "../ui/RequestFailedNotice";

/**
 * The reason that an editor did not save. An invalid text field takes the focus and scrolls into
 * view. The fields named in timeFields cannot, so their errors are also pointed out here.
 */
export default function SaveFailedNotice({ form, timeFields, error }) {
  const { errors, isSubmitted } = useFormState({ control: form.control });

  if (isSubmitted && timeFields.some((name) => errors[name])) {
    return <NoticeBanner tone="negative" title="Check the start and end times." />;
  }
  return <RequestFailedNotice error={error} />;
}
