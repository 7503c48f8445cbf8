import { View } from "react-native";

import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";

/** Placeholders in the shape of plan and booking rows. */
export default function PlanRowsSkeleton({ label, rowCount }) {
  return (
    <SkeletonGroup label={label} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3.5">
          <SkeletonBlock className="h-[60px] w-[60px] rounded-corner14" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-3/5 rounded-corner7" />
            <SkeletonBlock className="h-2.5 w-2/5 rounded-corner7" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
