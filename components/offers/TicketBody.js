import { ActivityIndicator, View } from "react-native";

import { getErrorMessage, isNetworkError } from "../../lib/api/errors";
import { formatTime } from "../../lib/domain/dubaiTime";
import { formatAed } from "../../lib/domain/money";
import { formatOfferInstant } from "../../lib/domain/offerValidity";
import { PALETTES } from "../../lib/theme/tokens";
import ActionButton from "../ui/ActionButton";
import RotatingCode from "./RotatingCode";
import TicketMessage from "./TicketMessage";

function MissingSecretMessage({ secretQuery }) {
  const isOffline = isNetworkError(secretQuery.error);

  return (
    <TicketMessage
      icon={isOffline ? "cloud-offline-outline" : "warning-outline"}
      title={isOffline ? "Connect once to get your code" : "Your code didn't load"}
      message={
        isOffline ? "After that it works without a signal." : getErrorMessage(secretQuery.error)
      }
    >
      <ActionButton
        label="Retry"
        busy={secretQuery.isFetching}
        onPress={() => secretQuery.refetch()}
        className="mt-5 min-w-40"
      />
    </TicketMessage>
  );
}

/** The lower part of the ticket. status comes from getTicketStatus. */
export default function TicketBody({ status, offer, lastRedemption, secretQuery, now }) {
  if (status === "used") {
    const { savedAmount, redeemedAt } = lastRedemption;
    return (
      <TicketMessage
        icon="checkmark-done"
        title="Already used tonight"
        message={`You saved ${formatAed(savedAmount)} at ${formatTime(redeemedAt)}.`}
      />
    );
  }
  if (status === "upcoming") {
    return (
      <TicketMessage
        icon="time-outline"
        title="Not valid yet"
        message={`Your code appears here from ${formatOfferInstant(offer.validFrom, now)}.`}
      />
    );
  }
  if (status === "ended") {
    return (
      <TicketMessage
        icon="moon-outline"
        title="This offer has ended"
        message={`It ran until ${formatOfferInstant(offer.validTo, now)}.`}
      />
    );
  }
  if (secretQuery.data) return <RotatingCode offerSecret={secretQuery.data} />;
  if (secretQuery.isError) return <MissingSecretMessage secretQuery={secretQuery} />;
  return (
    <View className="h-[428px] items-center justify-center">
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading your code"
        size="large"
        color={PALETTES.light.brand}
      />
    </View>
  );
}
