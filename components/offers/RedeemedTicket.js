import { useEffect, useState } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { formatTime } from "../../lib/domain/dubaiTime";
import { formatAed, toDecimalString, toFils } from "../../lib/domain/money";
import { playSuccessHaptic } from "../../lib/theme/haptics";
import { useShadow } from "../../lib/theme/palette";
import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import OfferStub from "./OfferStub";
import { useTicketWidth } from "./ticketStyle";

const TEAR_DEGREES = 2;
const TEAR_OFFSET = 11;
const TORN_PART_ASPECT_RATIO = 0.92;
const COUNT_DURATION_MS = 600;
const COUNT_INTERVAL_MS = 30;
const FILS_PER_DIRHAM = 100;
const MAX_AMOUNT_FONT_SIZE = 72;
const CHARACTER_WIDTH_EM = 0.6;
const HORIZONTAL_PADDING = 48;

/** Counts from zero to amount in whole dirhams. */
function useCountedAmount(amount) {
  const [progress, setProgress] = useState(useReducedMotion() ? 1 : 0);
  const isCounting = progress < 1;

  useEffect(() => {
    if (!isCounting) return undefined;
    const startTime = performance.now();
    const updateProgress = () => setProgress((performance.now() - startTime) / COUNT_DURATION_MS);
    const timerId = setInterval(updateProgress, COUNT_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isCounting]);

  if (!isCounting) return amount;
  const dirhams = Math.floor((toFils(amount) * progress) / FILS_PER_DIRHAM);
  return toDecimalString(dirhams * FILS_PER_DIRHAM);
}

function useTearStyle() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1)), [progress]);

  return useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * TEAR_OFFSET },
      { rotate: `${progress.get() * TEAR_DEGREES}deg` },
    ],
  }));
}

function Notch({ className }) {
  return <View className={`absolute h-6 w-6 rounded-cornerFull bg-background ${className}`} />;
}

/** The ticket, torn along its perforation, with what the guest saved. */
export default function RedeemedTicket({ offer, cover, redemption, now }) {
  const { savedAmount, redeemedAt } = redemption;
  const countedAmount = useCountedAmount(savedAmount);
  const tearStyle = useTearStyle();
  const shadow = useShadow("card");
  const ticketWidth = useTicketWidth();
  const textWidthEm = formatAed(savedAmount).length * CHARACTER_WIDTH_EM;
  const fontSize = Math.min(MAX_AMOUNT_FONT_SIZE, (ticketWidth - HORIZONTAL_PADDING) / textWidthEm);

  useAnnouncement(`Redeemed. You saved ${formatAed(savedAmount)}.`);
  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <View className="pb-5">
      <View className="rounded-t-corner28" style={shadow}>
        <View className="overflow-hidden">
          <OfferStub offer={offer} cover={cover} now={now} />
          <Notch className="-bottom-3 -left-3" />
          <Notch className="-bottom-3 -right-3" />
        </View>
      </View>
      <Animated.View style={tearStyle}>
        <View
          className="justify-between gap-4 rounded-b-corner28 bg-gold px-6 pb-6 pt-8"
          style={{ minHeight: ticketWidth * TORN_PART_ASPECT_RATIO }}
        >
          <Notch className="-left-3 -top-3" />
          <Notch className="-right-3 -top-3" />
          <View className="flex-row items-center gap-2">
            <Icon name="checkmark-circle" size={46} color="onEmber" />
            <AppText role="heading" variant="display" color="onEmber" className="shrink">
              Redeemed
            </AppText>
          </View>
          <View>
            <AppText variant="section" color="onEmber">
              You saved
            </AppText>
            <AppText
              aria-label={formatAed(savedAmount)}
              variant="numeralLarge"
              color="onEmber"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ fontSize }}
            >
              {formatAed(countedAmount)}
            </AppText>
            <AppText variant="label" color="onEmber" className="mt-2">
              Confirmed by {offer.venue.name} at {formatTime(redeemedAt)}
            </AppText>
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
