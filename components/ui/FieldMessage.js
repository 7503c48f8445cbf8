import { View } from "react-native";

import { useAnnouncement } from "./announcement";
import AppText from "./AppText";
import Icon from "./Icon";

/** The line below a field: its error if there is one, else its hint. */
export default function FieldMessage({ error, hint, className = "" }) {
  useAnnouncement(error);

  if (error) {
    return (
      <View accessible role="alert" className={`flex-row gap-1.5 ${className}`}>
        <Icon name="alert-circle" size={16} color="statusNegative" className="mt-px" />
        <AppText variant="detail" color="statusNegative" className="shrink">
          {error}
        </AppText>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <AppText variant="detail" color="foregroundSubtle" className={className}>
      {hint}
    </AppText>
  );
}
