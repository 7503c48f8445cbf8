import { router } from "expo-router";
import { View } from "react-native";

import { summarizePlan } from "../../lib/domain/plans";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import PressableScale from "../ui/PressableScale";
import PlanCovers from "./PlanCovers";

/** A plan as a row that opens it, unless `onPress` is given. */
export default function PlanListItem({
  plan,
  detail = summarizePlan(plan),
  trailing,
  edgeClassName,
  ...pressableProps
}) {
  return (
    <PressableScale
      aria-label={`${plan.title}, ${detail}`}
      className="flex-row items-center gap-3.5"
      onPress={() => router.push(`/plan/${plan.shareToken}`)}
      {...pressableProps}
    >
      <PlanCovers plan={plan} edgeClassName={edgeClassName} />
      <View className="flex-1 gap-0.5">
        <AppText variant="item" numberOfLines={2}>
          {plan.title}
        </AppText>
        <AppText variant="detail" color="foregroundMuted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      {trailing ?? <Icon name="chevron-forward" color="foregroundSubtle" />}
    </PressableScale>
  );
}
