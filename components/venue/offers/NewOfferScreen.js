import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { getNow } from "../../../lib/api/serverClock";
import { getDefaultValidity } from "../../../lib/domain/offerForm";
import { useCreateOfferMutation } from "../../../lib/hooks/venueProgramme";
import { useInitialVenue } from "../../../lib/hooks/venues";
import { useGoBack } from "../../ui/navigation";
import { showSnackbar } from "../../ui/snackbar";
import { useUnsavedChangesGuard } from "../../ui/unsavedChanges";
import { showFieldErrors } from "../fieldErrors";
import OfferEditor from "./OfferEditor";
import { useOfferForm } from "./offerForm";

/** Creates an offer for the whole venue. */
export default function NewOfferScreen() {
  const venue = useInitialVenue();
  const goBack = useGoBack("/venue/offer");
  // A repeated request carries the same id, so it cannot create the offer twice.
  const [offerId] = useState(randomUUID);
  const form = useOfferForm(getDefaultValidity(getNow()));
  const mutation = useCreateOfferMutation(venue.id);
  const { guardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor() {
    showSnackbar("Offer saved");
    allowLeaving();
    goBack();
  }

  function createOffer(fields) {
    mutation.mutate(
      { id: offerId, ...fields },
      { onSuccess: closeEditor, onError: (error) => showFieldErrors(form, error) },
    );
  }

  return (
    <OfferEditor
      form={form}
      title="New venue offer"
      saveLabel="Save offer"
      isSaving={mutation.isPending}
      error={mutation.error}
      onSave={createOffer}
    >
      {guardSheet}
    </OfferEditor>
  );
}
