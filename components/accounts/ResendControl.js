import { formatCountdown } from "../../lib/domain/dubaiTime";
import { useNow } from "../../lib/hooks/clock";
import AppText from "../ui/AppText";
import LinkButton from "../ui/LinkButton";

/** Counts down to resendAt (epoch ms), then offers to send another code. */
export default function ResendControl({ resendAt, onResend }) {
  const now = useNow(1000);
  const remainingSeconds = Math.max(Math.floor((resendAt - now) / 1000), 1);

  if (now >= resendAt) return <LinkButton label="Resend code" onPress={onResend} />;
  return (
    <AppText variant="label" weight={500} color="foregroundSubtle" tabular>
      Resend in {formatCountdown(remainingSeconds)}
    </AppText>
  );
}
