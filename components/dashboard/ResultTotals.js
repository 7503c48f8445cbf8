import { View } from "react-native";

import { formatAed } from "../../lib/domain/money";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

const formatNumber = (count) => count.toLocaleString("en-GB");

export default function ResultTotals({ totals }) {
  const figures = [
    ["Bookings", formatNumber(totals.bookingCount)],
    ["Guests who came", formatNumber(totals.guestCount)],
    ["Arrivals", formatNumber(totals.arrivalCount)],
    ["No-shows", formatNumber(totals.noShowCount)],
    ["Redemptions", formatNumber(totals.redemptionCount)],
    ["Savings given", formatAed(totals.savedAmount)],
  ];

  return (
    <Card className="flex-row flex-wrap gap-y-3.5">
      {figures.map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} in total, ${value}`}
          className="w-1/2 pr-2"
        >
          <AppText variant="detail" color="foregroundMuted">
            {label}
          </AppText>
          <AppText variant="section" maxFontSizeMultiplier={1.4}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
