import { useEffect, useEffectEvent, useState } from "react";

import { getNow } from "../../lib/api/serverClock";
import { getTimeZoneLabel, MINUTE_MS } from "../../lib/domain/dubaiTime";
import { useAdapters } from "../../lib/hooks/adapters";
import { useColorSchemeName } from "../../lib/theme/appearance";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import BottomSheet from "./BottomSheet";

/** Pickers keep the seconds of their initial value, which the user cannot see. */
function toWholeMinute(date) {
  return new Date(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
}

function DialogPicker({ options, onSelect, onClose }) {
  const { dateTimePicker } = useAdapters();
  const openDialog = useEffectEvent(async () => {
    const date = await dateTimePicker.openDialog(options);
    if (date) onSelect(date);
    else onClose();
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function InlinePickerForm({ options, onSelect }) {
  const { InlinePicker } = useAdapters().dateTimePicker;
  const colorScheme = useColorSchemeName();
  const [draft, setDraft] = useState(options.value);
  const timeZoneLabel = getTimeZoneLabel(getNow());

  return (
    <>
      {timeZoneLabel && <AppText color="foregroundMuted">{timeZoneLabel}</AppText>}
      <InlinePicker {...options} value={draft} colorScheme={colorScheme} onChange={setDraft} />
      <ActionButton label="Done" onPress={() => onSelect(draft)} />
    </>
  );
}

/** Asks for an instant in Dubai time. A choice calls `onConfirm(isoString)`, then `onClose`. */
export default function DateTimePickerSheet({
  visible,
  title,
  mode = "datetime",
  value,
  onConfirm,
  onClose,
}) {
  const { dateTimePicker } = useAdapters();
  const options = { mode, value: new Date(value || getNow()) };

  function selectDate(date) {
    onConfirm(toWholeMinute(date));
    onClose();
  }

  if (dateTimePicker.presentation === "dialog") {
    return visible && <DialogPicker options={options} onSelect={selectDate} onClose={onClose} />;
  }
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <InlinePickerForm options={options} onSelect={selectDate} />
    </BottomSheet>
  );
}
