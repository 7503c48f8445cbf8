import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { createEventOfferSchema } from "../../../lib/domain/offerForm";
import { DURATIONS_MS } from "../../../lib/theme/tokens";
import ConfirmationSheet from "../../ui/ConfirmationSheet";
import ThemeScope from "../../ui/ThemeScope";
import OfferEditor from "./OfferEditor";
import { useOfferForm } from "./offerForm";

// iOS dismisses only the inner of two nested Modals that close together, so the sheet goes first.
const DISCARD_DELAY_MS = DURATIONS_MS.exit + 100;

/** Edits one offer of the event form beneath it; without offer, a new one for the whole event. */
export default function EventOfferModal({ offer, eventTimes, onSave, onRemove, onClose }) {
  const form = useOfferForm(
    offer ?? { validFrom: eventTimes.startsAt, validTo: eventTimes.endsAt },
    createEventOfferSchema(eventTimes),
  );
  const { isDirty } = form.formState;
  const isMotionReduced = useReducedMotion();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);
  // A Modal would stay above a screen that is pushed over its own, such as sign-in.
  const isFocused = useIsFocused();
  const title = offer ? "Edit offer" : "New offer";

  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    if (!isDiscarded) return undefined;
    const timerId = setTimeout(() => closeModal(), DISCARD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [isDiscarded]);

  function requestClose() {
    if (isDirty) setIsConfirmingClose(true);
    else onClose();
  }

  return (
    <Modal
      visible={isFocused}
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
            visible={isConfirmingClose && !isDiscarded}
            title="Discard your changes?"
            message="The rest of the event stays as you left it."
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            destructive
            onConfirm={() => setIsDiscarded(true)}
            onClose={() => setIsConfirmingClose(false)}
          />
        </OfferEditor>
      </ThemeScope>
    </Modal>
  );
}
