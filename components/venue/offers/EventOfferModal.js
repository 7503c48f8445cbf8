import { useState } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { createEventOfferSchema } from "../../../lib/domain/offerForm";
import ConfirmationSheet from "../../ui/ConfirmationSheet";
import ThemeScope from "../../ui/ThemeScope";
import OfferEditor from "./OfferEditor";
import { useOfferForm } from "./offerForm";

/** Edits one offer of the event form beneath it; without offer, a new one for the whole event. */
export default function EventOfferModal({ offer, eventTimes, onSave, onRemove, onClose }) {
  const form = useOfferForm(
    offer ?? { validFrom: eventTimes.startsAt, validTo: eventTimes.endsAt },
    createEventOfferSchema(eventTimes),
  );
  const { isDirty } = form.formState;
  const isMotionReduced = useReducedMotion();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const title = offer ? "Edit offer" : "New offer";

  function requestClose() {
    if (isDirty) setIsConfirmingClose(true);
    else onClose();
  }

  return (
    <Modal
      animationType={isMotionReduced ? "fade" : "slide"}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <ThemeScope>
        <OfferEditor
          form={form}
          title={title}
          saveLabel={offer ? "Update offer" : "Add to event"}
          onSave={onSave}
          onDelete={offer && onRemove}
          onClose={requestClose}
        >
          <ConfirmationSheet
            visible={isConfirmingClose}
            title="Discard your changes?"
            message="The rest of the event stays as you left it."
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            destructive
            onConfirm={onClose}
            onClose={() => setIsConfirmingClose(false)}
          />
        </OfferEditor>
      </ThemeScope>
    </Modal>
  );
}
