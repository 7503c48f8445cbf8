import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Animated, { FadeIn } from "react-native-reanimated";

import { buildQrText } from "../../lib/domain/offerCode";
import { formatCount } from "../../lib/domain/text";
import { useRaisedBrightness } from "../../lib/hooks/brightness";
import { useOfferCode } from "../../lib/hooks/offerCode";
import { PALETTES } from "../../lib/theme/tokens";
import AppText from "../ui/AppText";
import CountdownRing from "./CountdownRing";
import { useTicketColor, useTicketWidth } from "./ticketStyle";

const QR_SIZE = 224;
// On a short screen a smaller QR keeps the code and the countdown in view.
const SMALL_QR_SIZE = 165;
const FULL_QR_MIN_HEIGHT = 700;
// The QR has 33 modules a side, and a scanner needs a blank margin of four.
const QUIET_ZONE_RATIO = 4 / 33;
const MAX_CODE_FONT_SIZE = 56;
// The width of the widest code, "WWWWWW", with its letter spacing and margins.
const WIDEST_CODE_EM = 6.6;
const CODE_FADE = FadeIn.duration(120);

const OfferQr = memo(function OfferQr({ text, size }) {
  return (
    <QRCode
      value={text}
      size={size}
      color={PALETTES.light.ink}
      backgroundColor={useTicketColor()}
    />
  );
});

/** The QR, the six characters and the countdown. The screen is at full brightness meanwhile. */
export default function RotatingCode({ offerSecret }) {
  const { code, codeWindow, secondCount } = useOfferCode(offerSecret);
  const fontSize = Math.min(MAX_CODE_FONT_SIZE, useTicketWidth() / WIDEST_CODE_EM);
  const qrSize = useWindowDimensions().height < FULL_QR_MIN_HEIGHT ? SMALL_QR_SIZE : QR_SIZE;
  const qrFrameStyle = {
    width: qrSize,
    height: qrSize,
    margin: Math.ceil(qrSize * QUIET_ZONE_RATIO),
  };
  useRaisedBrightness();

  return (
    <View className="items-center pb-6 pt-2">
      <View accessible role="img" aria-label="QR code for staff to scan" style={qrFrameStyle}>
        {code && <OfferQr text={buildQrText(offerSecret.id, code)} size={qrSize} />}
      </View>
      <View className="min-h-[60px]">
        {code && (
          <Animated.View key={code} entering={CODE_FADE}>
            <AppText
              testID="offer-code"
              aria-label={`Offer code ${[...code].join(" ")}`}
              variant="numeral"
              color="ink"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={{ fontSize, letterSpacing: 3 }}
            >
              {code}
            </AppText>
          </Animated.View>
        )}
      </View>
      <View className="mt-3 flex-row items-center gap-3 px-5">
        <View aria-hidden>
          <CountdownRing key={codeWindow} secondCount={secondCount} />
        </View>
        <View accessible className="min-w-40 shrink">
          <AppText variant="label" color="ink" tabular>
            New code in {formatCount(secondCount, "second")}
          </AppText>
          <AppText variant="detail" color="inkMuted">
            Screenshots won&apos;t work
          </AppText>
        </View>
      </View>
    </View>
  );
}
