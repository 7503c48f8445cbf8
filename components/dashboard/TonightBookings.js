import { router } from "expo-router";
import { View } from "react-native";

import { formatCount } from "../../lib/domain/text";
import { useRequestCounts } from "../../lib/hooks/venueBookings";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import { useIsNarrowWindow } from "../ui/windowWidth";

const ONE_LINE_STATUS_COUNT = 4;

const STATUSES = [
  { key: "arrived", label: "Arrived", fill: "bg-foreground" },
  { key: "confirmed", label: "Confirmed", fill: "bg-statusPositive" },
  { key: "requested", label: "Requested", fill: "bg-pendingFill" },
  { key: "cancelled", label: "Cancelled", fill: "bg-outline" },
  { key: "noShow", label: "No-show", fill: "bg-statusNegative", isHiddenAtZero: true },
  { key: "declined", label: "Declined", fill: "bg-foregroundMuted", isHiddenAtZero: true },
];

function ProportionBar({ statuses }) {
  const segments = statuses.filter(({ count }) => count > 0);
  return (
    <View className="h-2.5 flex-row gap-[3px]">
      {segments.length === 0 && <View className="flex-1 rounded bg-containerHigh" />}
      {segments.map(({ key, fill, count }) => (
        <View key={key} className={`min-w-1.5 rounded ${fill}`} style={{ flex: count }} />
      ))}
    </View>
  );
}

function getLegendItemClass(statusCount, isNarrow) {
  if (isNarrow) return "w-1/2";
  return statusCount > ONE_LINE_STATUS_COUNT ? "w-1/3" : "";
}

function StatusLegend({ statuses }) {
  const itemClass = getLegendItemClass(statuses.length, useIsNarrowWindow());
  return (
    <View className={`flex-row flex-wrap gap-y-2.5 ${itemClass ? "" : "justify-between"}`}>
      {statuses.map(({ key, label, fill, count }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${label}, ${count}`}
          className={itemClass}
        >
          <AppText variant="item">{count}</AppText>
          <View className="flex-row items-center gap-1">
            <View className={`h-[7px] w-[7px] rounded-cornerFull ${fill}`} />
            <AppText variant="caption" color="foregroundMuted">
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Tonight's bookings by status, and the way to the requests that wait for any night. */
export default function TonightBookings({ venueId, tonight }) {
  const requestCount = useRequestCounts()[venueId] ?? 0;
  const statuses = STATUSES.map((status) => ({
    ...status,
    count: tonight.statusCounts[status.key],
  })).filter(({ count, isHiddenAtZero }) => count > 0 || !isHiddenAtZero);
  const unit = tonight.bookingCount === 1 ? "booking tonight" : "bookings tonight";

  return (
    <Card padded={false}>
      <View className="gap-3 p-4 pb-3.5">
        <View
          accessible
          role="group"
          aria-label={`${tonight.bookingCount} ${unit}`}
          className="-mb-1 flex-row flex-wrap items-baseline gap-x-2.5"
        >
          <AppText variant="numeral">{tonight.bookingCount}</AppText>
          <AppText variant="item">{unit}</AppText>
        </View>
        <ProportionBar statuses={statuses} />
        <StatusLegend statuses={statuses} />
      </View>
      <PressableScale
        className="min-h-12 flex-row items-center gap-3 border-t border-divider px-4 py-2"
        onPress={() =>
          router.navigate(`/venue/bookings?view=${requestCount > 0 ? "requests" : "confirmed"}`)
        }
      >
        <AppText
          variant="label"
          color={requestCount > 0 ? "brand" : "foregroundMuted"}
          className="flex-1"
        >
          {requestCount > 0 ? `Answer ${formatCount(requestCount, "request")}` : "See all bookings"}
        </AppText>
        <Icon name="chevron-forward" size={18} color="foregroundSubtle" />
      </PressableScale>
    </Card>
  );
}
