import { useIsFocused } from "expo-router";
import { useState } from "react";
import { Modal } from "react-native";

import { useMapStatus } from "../../lib/hooks/mapStatus";
import IconButton from "../ui/IconButton";
import ScreenHeader from "../ui/ScreenHeader";
import ThemeScope from "../ui/ThemeScope";
import CoordinateForm from "./CoordinateForm";
import PinPickerMap from "./PinPickerMap";

/** Sets a coordinate on the map, or by typing it: without a map, and for screen reader users. */
export default function PinPickerModal({ value, onConfirm, onClose }) {
  const mapStatus = useMapStatus();
  // A Modal would stay above a screen that is pushed over its own, such as sign-in.
  const isFocused = useIsFocused();
  const [isTyping, setIsTyping] = useState(false);

  const modeButton = !mapStatus.isUnavailable && (
    <IconButton
      icon={isTyping ? "map-outline" : "keypad-outline"}
      label={isTyping ? "Use the map" : "Type the coordinates"}
      onPress={() => setIsTyping(!isTyping)}
    />
  );
  const header = (
    <ScreenHeader
      title="Pin on the map"
      leading="close"
      onLeadingPress={onClose}
      trailing={modeButton}
    />
  );
  const Content = isTyping || mapStatus.isUnavailable ? CoordinateForm : PinPickerMap;

  return (
    <Modal
      visible={isFocused}
      aria-label="Pin on the map"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Content header={header} value={value} mapStatus={mapStatus} onConfirm={onConfirm} />
      </ThemeScope>
    </Modal>
  );
}
