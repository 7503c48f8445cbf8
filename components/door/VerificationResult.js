import { useEffect } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { describeScanResult } from "../../lib/domain/doorResults";
import { formatTime } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import { playRefusalHaptic, playSelectionHaptic, playValidHaptic } from "../../lib/theme/haptics";
import { usePalette } from "../../lib/theme/palette";
import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";
import TicketPerforation from "../ui/TicketPerforation";
import VerdictIcon from "./VerdictIcon";
import { useIsShortWindow } from "./windowSize";

const APPEARANCES = {
  confirmed: { shape: "check", fill: "mint", color: "onMint", playHaptic: playValidHaptic },
  rejected: { shape: "cross", fill: "coral", color: "onEmber", playHaptic: playRefusalHaptic },
  pending_sync: { shape: "clock", fill: "gold", color: "onEmber", playHaptic: playSelectionHaptic },
};
// "recognised" needs this width at the numeral size.
const MIN_FULL_WINDOW_WIDTH = 390;
const LONG_TITLE_LENGTH = 24;

function ScanDetails({ result, color, isCompact }) {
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
          <AppText
            variant={isCompact ? "item" : "section"}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function selectVariants(result, isCompact) {
  if (result.status === "confirmed") {
    const isOfferLarge = !isCompact && result.offerTitle.length <= LONG_TITLE_LENGTH;
    return {
      title: isCompact ? "numeral" : "numeralLarge",
      offer: isOfferLarge ? "displayLarge" : "headline",
    };
  }
  if (result.status === "pending_sync") return { title: isCompact ? "display" : "displayLarge" };
  return {
    title: isCompact ? "displayLarge" : "numeral",
    offer: isCompact ? "section" : "headline",
  };
}

/** The verdict on a scan, as a ticket that reads at arm's length. */
export default function VerificationResult({ result }) {
  const palette = usePalette();
  const isNarrow = useWindowDimensions().width < MIN_FULL_WINDOW_WIDTH;
  const isCompact = useIsShortWindow() || isNarrow;
  const { shape, fill, color, playHaptic } = APPEARANCES[result.status];
  const { title, message } = describeScanResult(result, useNow());
  const variants = selectVariants(result, isCompact);
  const verdict = result.status === "confirmed" ? `${title} ${result.offerTitle}` : title;

  useEffect(() => {
    playHaptic();
  }, [playHaptic]);
  useAnnouncement(verdict);

  return (
    <View
      className="flex-1 overflow-hidden rounded-corner28"
      style={{ backgroundColor: palette[fill] }}
    >
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        className="mb-4"
        contentContainerClassName={`grow justify-between gap-2 px-6 ${isCompact ? "pt-4" : "pt-6"}`}
      >
        <VerdictIcon shape={shape} discColor={color} strokeColor={fill} />
        <View className={isCompact ? "gap-0.5" : "gap-2"}>
          <AppText
            role="heading"
            aria-label={verdict}
            variant={variants.title}
            maxFontSizeMultiplier={1}
            color={color}
          >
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
          <ScanDetails result={result} color={color} isCompact={isCompact} />
        </>
      )}
    </View>
  );
}
