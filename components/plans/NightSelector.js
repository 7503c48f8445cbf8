import { useState } from "react";
import { View } from "react-native";

import { addDays, formatNight } from "../../lib/domain/dubaiTime";
import { listBrowsableNights } from "../../lib/domain/slots";
import NightPickerSheet from "../events/NightPickerSheet";
import ActionButton from "../ui/ActionButton";
import IconButton from "../ui/IconButton";

/** Steps through the next 30 nights, or picks one from the calendar. */
export default function NightSelector({ night, now, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const nights = listBrowsableNights(now);
  const label = formatNight(night, now);

  function selectNight(selectedNight) {
    setIsPickerVisible(false);
    onChange(selectedNight);
  }

  return (
    <View className="flex-row items-center gap-2 px-5">
      <IconButton
        variant="outlined"
        icon="chevron-back"
        label="Previous night"
        disabled={night <= nights[0]}
        onPress={() => onChange(addDays(night, -1))}
      />
      <ActionButton
        compact
        variant="inverse"
        icon="calendar-outline"
        label={label}
        aria-label={`${label}, pick a night`}
        className="flex-1"
        onPress={() => setIsPickerVisible(true)}
      />
      <IconButton
        variant="outlined"
        icon="chevron-forward"
        label="Next night"
        disabled={night >= nights.at(-1)}
        onPress={() => onChange(addDays(night, 1))}
      />
      <NightPickerSheet
        visible={isPickerVisible}
        selectedNight={night}
        onSelect={selectNight}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
