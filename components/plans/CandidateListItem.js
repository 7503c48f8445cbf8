import { getErrorMessage } from "../../lib/api/errors";
import { findOptionByEventId } from "../../lib/domain/plans";
import { useAddOptionMutation, useRemoveOptionMutation } from "../../lib/hooks/plans";
import { playSelectionHaptic } from "../../lib/theme/haptics";
import EventListItem from "../events/EventListItem";
import { showSnackbar } from "../ui/snackbar";
import AddMark from "./AddMark";

const MUTATION_OPTIONS = {
  onError: (error) => showSnackbar(getErrorMessage(error), { tone: "negative" }),
};

/** A listing that is added to `plan` or removed from it by a tap. */
export default function CandidateListItem({ listing, plan, now }) {
  const addMutation = useAddOptionMutation();
  const removeMutation = useRemoveOptionMutation();
  const option = findOptionByEventId(plan, listing.id);
  const isBusy = addMutation.isPending || removeMutation.isPending;
  const token = plan.shareToken;

  function toggleOption() {
    playSelectionHaptic();
    if (!option) {
      addMutation.mutate({ token, eventId: listing.id }, MUTATION_OPTIONS);
    } else if (option.voteCount === 0) {
      removeMutation.mutate({ token, optionId: option.id }, MUTATION_OPTIONS);
    } else {
      // A stray tap must not discard votes.
      showSnackbar("This night has votes. Remove it from the plan’s menu.", { tone: "neutral" });
    }
  }

  return (
    <EventListItem
      listing={listing}
      now={now}
      showsNight
      role="checkbox"
      aria-checked={option !== undefined}
      disabled={isBusy}
      trailing={<AddMark isAdded={option !== undefined} isBusy={isBusy} />}
      className="px-5 py-1.5"
      onPress={toggleOption}
    />
  );
}
