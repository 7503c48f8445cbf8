import { useState } from "react";

import {
  useDeleteOfferMutation,
  useUpdateOfferMutation,
  useVenueOfferQuery,
} from "../../../lib/hooks/venueProgramme";
import { useInitialVenue } from "../../../lib/hooks/venues";
import ConfirmationSheet from "../../ui/ConfirmationSheet";
import { useGoBack } from "../../ui/navigation";
import { showSnackbar } from "../../ui/snackbar";
import { useUnsavedChangesGuard } from "../../ui/unsavedChanges";
import EditorPlaceholder from "../EditorPlaceholder";
import { showFieldErrors } from "../fieldErrors";
import OfferEditor from "./OfferEditor";
import { useOfferForm } from "./offerForm";

const TITLE = "Edit offer";

function EditOfferForm({ offer }) {
  const goBack = useGoBack("/venue/offer");
  const form = useOfferForm(offer);
  const updateMutation = useUpdateOfferMutation(offer.venueId);
  const deleteMutation = useDeleteOfferMutation(offer.venueId);
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function closeEditor(message) {
    setIsConfirmingDeletion(false);
    showSnackbar(message);
    allowLeaving();
    goBack();
  }

  function saveOffer(changes) {
    updateMutation.mutate(
      { offerId: offer.id, changes },
      {
        onSuccess: () => closeEditor("Offer saved"),
        onError: (error) => showFieldErrors(form, error),
      },
    );
  }

  function deleteOffer() {
    deleteMutation.mutate(offer.id, { onSuccess: () => closeEditor("Offer deleted") });
  }

  return (
    <OfferEditor
      form={form}
      title={TITLE}
      saveLabel="Save offer"
      isSaving={updateMutation.isPending}
      error={updateMutation.error}
      onSave={saveOffer}
      onDelete={() => setIsConfirmingDeletion(true)}
    >
      <ConfirmationSheet
        visible={isConfirmingDeletion}
        title={`Delete ${offer.title}?`}
        message="Its codes stop working straight away. Past redemptions stay in your results."
        confirmLabel="Delete offer"
        cancelLabel="Keep it"
        destructive
        busy={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={deleteOffer}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      {guardSheet}
    </OfferEditor>
  );
}

export default function EditOfferScreen({ offerId }) {
  const query = useVenueOfferQuery(useInitialVenue().id, offerId);

  if (!query.data) return <EditorPlaceholder title={TITLE} query={query} />;
  return <EditOfferForm offer={query.data} />;
}
