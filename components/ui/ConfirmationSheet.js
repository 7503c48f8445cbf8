import ActionButton from "./ActionButton";
import AppText from "./AppText";
import BottomSheet from "./BottomSheet";
import RequestFailedNotice from "./RequestFailedNotice";

/** A question with its consequence and two answers. `error` is that of the confirmed request. */
export default function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  destructive = false,
  confirmIcon,
  busy = false,
  error,
  children,
}) {
  const footer = (
    <>
      <RequestFailedNotice error={error} />
      <ActionButton
        label={confirmLabel}
        icon={confirmIcon}
        variant={destructive ? "destructive" : "brand"}
        busy={busy}
        onPress={onConfirm}
      />
      <ActionButton label={cancelLabel} variant="tonal" disabled={busy} onPress={onClose} />
    </>
  );

  function closeUnlessBusy() {
    if (!busy) onClose();
  }

  return (
    <BottomSheet visible={visible} title={title} footer={footer} onClose={closeUnlessBusy}>
      {Boolean(message) && <AppText color="foregroundMuted">{message}</AppText>}
      {children}
    </BottomSheet>
  );
}
