import { View } from "react-native";

import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/** Stands in for the code on the ticket and says why there is none. */
export default function TicketMessage({ icon, title, message, children }) {
  return (
    <View className="min-h-[300px] items-center justify-center px-6 py-8">
      <View className="h-20 w-20 items-center justify-center rounded-cornerFull bg-gold">
        <Icon name={icon} size={36} color="ink" />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        variant="headline"
        color="ink"
        className="mt-5 text-center"
      >
        {title}
      </AppText>
      <AppText color="inkMuted" className="mt-2 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
