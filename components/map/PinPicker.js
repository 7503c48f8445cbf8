import { useState } from "react";
import { View } from "react-native";

import { formatCoordinate } from "../../lib/domain/mapBounds";
import AppText from "../ui/AppText";
import FieldLabel from "../ui/FieldLabel";
import FieldMessage from "../ui/FieldMessage";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import PinPickerModal from "./PinPickerModal";

const LABEL = "Pin on the map";

/**
 * A form field for a coordinate in Dubai. The map opens full screen, where its gestures do not
 * compete with the form's scrolling.
 *
 * @param {object} props
 * @param {import("../../lib/domain/distance").Coordinate} props.value
 * @param {(coordinate: import("../../lib/domain/distance").Coordinate) => void} props.onChange
 * @param {string} [props.error]
 */
export default function PinPicker({ value, onChange, error }) {
  const [isOpen, setIsOpen] = useState(false);

  function confirmCoordinate(coordinate) {
    onChange(coordinate);
    setIsOpen(false);
  }

  return (
    <View className="gap-2">
      <FieldLabel label={LABEL} />
      <PressableScale
        aria-label={`${LABEL}, ${formatCoordinate(value)}`}
        className={`min-h-13 flex-row items-center gap-2.5 rounded-corner14 border bg-container px-4 py-2 ${error ? "border-statusNegative" : "border-outline"}`}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="location" color="brand" />
        <AppText tabular className="flex-1">
          {formatCoordinate(value)}
        </AppText>
        <AppText variant="label" color="brand">
          Move pin
        </AppText>
      </PressableScale>
      <FieldMessage error={error} hint="Guests see your nights at this spot on the map." />
      {isOpen && (
        <PinPickerModal
          value={value}
          onConfirm={confirmCoordinate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
