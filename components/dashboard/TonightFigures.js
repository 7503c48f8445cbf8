import { View } from "react-native";

import { formatAed } from "../../lib/domain/money";
import { formatCount } from "../../lib/domain/text";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

function FigureCard({ label, count, detail }) {
  return (
    <Card accessible role="group" aria-label={`${label}, ${count}, ${detail}`} className="flex-1">
      <AppText variant="label" color="foregroundMuted" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <AppText variant="display" className="my-0.5">
        {count}
      </AppText>
      <AppText variant="detail" color="foregroundSubtle">
        {detail}
      </AppText>
    </Card>
  );
}

function describeGuests(guestCount) {
  if (guestCount === 0) return "Nobody is in yet";
  return `${formatCount(guestCount, "guest")} ${guestCount === 1 ? "is" : "are"} in`;
}

export default function TonightFigures({ tonight }) {
  const { arrivalCount, guestCount, redemptionCount, savedAmount } = tonight;
  return (
    <View className="flex-row gap-2.5">
      <FigureCard label="Arrivals" count={arrivalCount} detail={describeGuests(guestCount)} />
      <FigureCard
        label="Redemptions"
        count={redemptionCount}
        detail={redemptionCount > 0 ? `${formatAed(savedAmount)} in savings` : "No codes used yet"}
      />
    </View>
  );
}
