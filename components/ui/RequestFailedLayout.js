import { View } from "react-native";

import { getErrorMessage, isNetworkError } from "../../lib/api/errors";
import ActionButton from "./ActionButton";
import AppText from "./AppText";
import Icon from "./Icon";

/** Fills a screen that has nothing to show because its request failed. */
export default function RequestFailedLayout({ error, onRetry, busy = false, className = "" }) {
  const isOffline = isNetworkError(error);
  return (
    <View className={`grow items-center justify-center px-8 py-8 ${className}`}>
      <View className="h-20 w-20 items-center justify-center rounded-cornerFull bg-offerContainer">
        <Icon
          name={isOffline ? "cloud-offline-outline" : "warning-outline"}
          size={36}
          color="offer"
        />
      </View>
      <AppText role="heading" variant="headline" className="mt-6 text-center">
        {isOffline ? "No connection" : "That didn’t load"}
      </AppText>
      <AppText role="alert" color="foregroundMuted" className="mt-2 text-center">
        {getErrorMessage(error)}
      </AppText>
      {onRetry && (
        <ActionButton
          label="Retry"
          busy={busy}
          onPress={() => onRetry()}
          className="mt-6 min-w-40"
        />
      )}
    </View>
  );
}
