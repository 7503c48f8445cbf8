import { View } from "react-native";

import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";

function TileSkeleton() {
  return (
    <View className="gap-2">
      <SkeletonBlock className="mb-0.5 h-[176px] w-[212px] rounded-corner20" />
      <SkeletonBlock className="h-3.5 w-36 rounded-corner7" />
      <SkeletonBlock className="h-2.5 w-28 rounded-corner7" />
      <SkeletonBlock className="h-2.5 w-40 rounded-corner7" />
    </View>
  );
}

function RowSkeleton() {
  return (
    <View className="flex-row items-center gap-3.5">
      <SkeletonBlock className="h-[92px] w-[92px] rounded-corner14" />
      <View className="gap-2">
        <SkeletonBlock className="h-3.5 w-40 rounded-corner7" />
        <SkeletonBlock className="h-2.5 w-24 rounded-corner7" />
        <SkeletonBlock className="h-2.5 w-36 rounded-corner7" />
        <SkeletonBlock className="h-6 w-28 rounded-corner7" />
      </View>
    </View>
  );
}

export default function ListingSkeleton({ hasRail = false }) {
  return (
    <SkeletonGroup label="Loading nights" className="gap-3 overflow-hidden pl-5 pt-3">
      {hasRail && (
        <>
          <SkeletonBlock className="h-5 w-24 rounded-corner7" />
          <View className="mb-3 flex-row gap-3">
            <TileSkeleton />
            <TileSkeleton />
          </View>
        </>
      )}
      <SkeletonBlock className="h-5 w-32 rounded-corner7" />
      {Array.from({ length: hasRail ? 2 : 5 }, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}
