import { View } from "react-native";

import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";

/** The heading of a sign-in step. It is announced, since steps replace each other on one screen. */
export default function StepTitle({ title, message, emphasis }) {
  useAnnouncement(title);

  return (
    <View>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="mt-2">
        {message}
      </AppText>
      {Boolean(emphasis) && <AppText weight={700}>{emphasis}</AppText>}
    </View>
  );
}
