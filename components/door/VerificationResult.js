import { useEffect, useState } from "react";
import { ScrollView, View } from "react-native";

import { describeScanResult } from "../../lib/domain/doorResults";
import { formatTime } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import { playRefusalHaptic, playSelectionHaptic, playValidHaptic } from "../../lib/theme/haptics";
import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import TicketPerforation from "../ui/TicketPerforation";

const APPEARANCES = {
  confirmed: {
    icon: "checkmark-sharp",
    fill: "mint",
    color: "onMint",
    classes: { ticket: "bg-mint", disc: "bg-onMint" },
    playHaptic: playValidHaptic,
  },
  rejected: {
    icon: "close-sharp",
    fill: "coral",
    color: "onEmber",
    classes: { ticket: "bg-coral", disc: "bg-onEmber" },
    playHaptic: playRefusalHaptic,
  },
  pending_sync: {
    icon: "cloud-offline-outline",
    fill: "gold",
    color: "onEmber",
    classes: { ticket: "bg-gold", disc: "bg-onEmber" },
    playHaptic: playSelectionHaptic,
  },
};
const MIN_FULL_SIZE = { width: 340, height: 440 };
const LONG_TITLE_LENGTH = 24;

function ScanDetails({ result, color }) {
  const details = [
    ["Guest", result.guestName],
    ["Code", result.code],
    ["Time", formatTime(result.createdAt)],
  ].filter(([, value]) => value);

  return (
    <View className="flex-row justify-between gap-3 px-6 py-4">
      {details.map(([label, value]) => (
        <View key={label} accessible className={label === "Guest" ? "shrink" : ""}>
          <AppText variant="detail" weight={600} color={color} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <AppText variant="section" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function selectVariants(result, isCompact) {
  if (result.status !== "confirmed") {
    return { title: isCompact ? "display" : "numeral", offer: isCompact ? "section" : "headline" };
  }
  const isOfferLarge = !isCompact && result.offerTitle.length <= LONG_TITLE_LENGTH;
  return {
    title: isCompact ? "numeral" : "numeralLarge",
    offer: isOfferLarge ? "displayLarge" : "headline",
  };
}

/** The verdict on a scan, as a ticket that reads at arm's length. */
export default function VerificationResult({ result }) {
  const [isCompact, setIsCompact] = useState(false);
  const { icon, fill, color, classes, playHaptic } = APPEARANCES[result.status];
  const { title, message } = describeScanResult(result, useNow());
  const variants = selectVariants(result, isCompact);
  const verdict = result.status === "confirmed" ? `${title} ${result.offerTitle}` : title;

  useEffect(() => playHaptic(), [playHaptic]);
  useAnnouncement(verdict);

  function measureTicket({ nativeEvent: { layout } }) {
    setIsCompact(layout.width < MIN_FULL_SIZE.width || layout.height < MIN_FULL_SIZE.height);
  }

  return (
    <View
      onLayout={measureTicket}
      className={`flex-1 overflow-hidden rounded-corner28 ${classes.ticket}`}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName={`grow justify-between gap-2 px-6 pb-5 ${isCompact ? "pt-4" : "pt-6"}`}
      >
        <View
          className={`items-center justify-center rounded-cornerFull ${classes.disc} ${
            isCompact ? "h-12 w-12" : "h-[120px] w-[120px]"
          }`}
        >
          <Icon name={icon} size={isCompact ? 30 : 72} color={fill} />
        </View>
        <View className={isCompact ? "gap-0.5" : "gap-2"}>
          <AppText role="heading" aria-label={verdict} variant={variants.title} color={color}>
            {title}
          </AppText>
          {Boolean(result.offerTitle) && (
            <AppText variant={variants.offer} color={color}>
              {result.offerTitle}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText variant="item" weight={600} color={color}>
              {message}
            </AppText>
          )}
        </View>
      </ScrollView>
      {Boolean(result.code) && (
        <>
          <TicketPerforation lineColor={color} />
          <ScanDetails result={result} color={color} />
        </>
      )}
    </View>
  );
}
