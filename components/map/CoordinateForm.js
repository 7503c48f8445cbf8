import { useState } from "react";

import { parseCoordinate } from "../../lib/domain/mapBounds";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import FormField from "../ui/FormField";
import FormScreen from "../ui/FormScreen";
import NoticeBanner from "../ui/NoticeBanner";

export default function CoordinateForm({ header, value, mapStatus, onConfirm }) {
  const [text, setText] = useState(`${value.lat}, ${value.lng}`);
  const [error, setError] = useState();

  function submitCoordinate() {
    const result = parseCoordinate(text);
    setError(result.error);
    if (result.coordinate) onConfirm(result.coordinate);
  }

  const footer = (
    <ActionFooter>
      <ActionButton label="Set pin here" onPress={submitCoordinate} />
    </ActionFooter>
  );

  return (
    <FormScreen header={header} footer={footer}>
      {mapStatus.isUnavailable && (
        <NoticeBanner
          tone="warning"
          icon="map-outline"
          title="The map isn't available"
          message="You can still type the coordinates."
          actionLabel={mapStatus.status === "failed" ? "Retry" : undefined}
          onAction={mapStatus.retry}
        />
      )}
      <FormField
        label="Latitude and longitude"
        hint="Press and hold your entrance in a maps app, then copy the two numbers."
        value={text}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitCoordinate}
      />
    </FormScreen>
  );
}
