import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import EventCover from "../events/EventCover";
import { FOOTER_PADDING } from "../ui/ActionFooter";
import AppText from "../ui/AppText";

/** Reminds the guest of what follows sign-in. */
export default function DestinationSummary({ label, event }) {
  const insets = useSafeAreaInsets();

  return (
    <View
      accessible
      className="flex-row items-center gap-3 bg-background px-5 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, FOOTER_PADDING) }}
    >
      {event && <EventCover event={event} size={48} />}
      <View className="flex-1">
        <AppText variant="detail" color="foregroundSubtle" maxFontSizeMultiplier={1.3}>
          Next
        </AppText>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
