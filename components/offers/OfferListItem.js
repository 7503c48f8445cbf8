import { View } from "react-native";

import { formatAed } from "../../lib/domain/money";
import { formatOfferValidity, getOfferPhase } from "../../lib/domain/offerValidity";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import TicketPerforation from "../ui/TicketPerforation";

/** An offer as a coupon. Its stub holds "Use offer" when onUse is given, otherwise trailing. */
export default function OfferListItem({ offer, now, onUse, trailing, className = "" }) {
  const hasEnded = getOfferPhase(offer, now) === "ended";
  const stub =
    onUse && !hasEnded ? (
      <ActionButton
        compact
        variant="inverse"
        label="Use offer"
        aria-label={`Use offer: ${offer.title}`}
        onPress={onUse}
      />
    ) : (
      trailing
    );

  return (
    <View
      className={`min-h-[72px] flex-row items-center overflow-hidden rounded-corner14 ${hasEnded ? "bg-containerHigh" : "bg-offerContainer"} ${className}`}
    >
      <View accessible className="flex-1 px-4 py-3">
        <AppText variant="item" color={hasEnded ? "foregroundMuted" : "offer"}>
          {offer.title}
        </AppText>
        <AppText variant="detail" color="foregroundMuted">
          Save {formatAed(offer.savingAmount)} · {formatOfferValidity(offer, now)}
        </AppText>
      </View>
      {Boolean(stub) && (
        <>
          <TicketPerforation vertical notchSize={14} />
          <View className="max-w-[45%] px-3 py-2">{stub}</View>
        </>
      )}
    </View>
  );
}
