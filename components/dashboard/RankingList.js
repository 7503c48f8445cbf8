import { View } from "react-native";

import AppText from "../ui/AppText";
import SectionTitle from "../ui/SectionTitle";

/**
 * Ranked rows with bars relative to the first. Renders nothing without items.
 * @param {{ items: { title: string, count: number, countLabel: string, detail: string }[] }} props
 */
export default function RankingList({ title, fill, items }) {
  if (items.length === 0) return null;
  return (
    <View>
      <SectionTitle title={title} />
      <View className="gap-4">
        {items.map((item) => (
          <View
            key={item.title}
            accessible
            role="group"
            aria-label={`${item.title}, ${item.countLabel}, ${item.detail}`}
            className="gap-1.5"
          >
            <AppText variant="item" numberOfLines={2} className="text-left">
              {item.title}
            </AppText>
            <View className="h-1.5 overflow-hidden rounded-cornerFull bg-track">
              <View
                className={`h-full rounded-cornerFull ${fill}`}
                style={{ width: `${(100 * item.count) / items[0].count}%` }}
              />
            </View>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <AppText variant="detail" color="foregroundMuted">
                {item.countLabel}
              </AppText>
              <AppText variant="detail" color="foregroundSubtle">
                {item.detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
