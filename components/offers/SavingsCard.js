import { router } from "expo-router";

import { useSavingsQuery } from "../../lib/hooks/savings";
import PressableScale from "../ui/PressableScale";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import SavingsSummary, { describeSavings } from "./SavingsSummary";

/** The signed-in guest's savings, as a button that opens the redemptions behind them. */
export default function SavingsCard() {
  const { data: savings, error, refetch, isFetching } = useSavingsQuery();

  if (savings) {
    return (
      <PressableScale aria-label={describeSavings(savings)} onPress={() => router.push("/savings")}>
        <SavingsSummary savings={savings} />
      </PressableScale>
    );
  }
  if (error) return <RequestFailedNotice error={error} onRetry={refetch} busy={isFetching} />;
  return (
    <SkeletonGroup label="Loading savings">
      <SkeletonBlock className="h-[120px] rounded-corner20" />
    </SkeletonGroup>
  );
}
