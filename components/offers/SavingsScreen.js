import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { toDubaiMoment } from "../../lib/domain/dubaiTime";
import { useRedemptionListQuery, useSavingsQuery } from "../../lib/hooks/savings";
import RequireAccount from "../accounts/RequireAccount";
import TimeZoneNote from "../events/TimeZoneNote";
import EmptyLayout from "../ui/EmptyLayout";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import NextPageStatus, { fetchNextPageIfIdle } from "../ui/NextPageStatus";
import PullToRefresh from "../ui/PullToRefresh";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SectionTitle from "../ui/SectionTitle";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";
import RedemptionListItem from "./RedemptionListItem";
import SavingsSummary, { describeSavings } from "./SavingsSummary";

const formatMonth = ({ redeemedAt }) => toDubaiMoment(redeemedAt).format("MMMM YYYY");

function RowSkeletons({ count }) {
  return Array.from({ length: count }, (_, index) => (
    <SkeletonBlock key={index} className="h-16 rounded-corner14" />
  ));
}

function RedemptionList({ savings, listQuery, onRefresh }) {
  const redemptions = listQuery.data;

  function renderRedemption({ item: redemption, index }) {
    const month = formatMonth(redemption);
    const startsMonth = index === 0 || formatMonth(redemptions[index - 1]) !== month;
    return (
      <View>
        {startsMonth && (
          <SectionTitle title={month} className="mt-3 px-5">
            {index === 0 && <TimeZoneNote />}
          </SectionTitle>
        )}
        <RedemptionListItem redemption={redemption} />
      </View>
    );
  }

  return (
    <FlashList
      data={redemptions}
      keyExtractor={(redemption) => redemption.id}
      renderItem={renderRedemption}
      onEndReached={() => fetchNextPageIfIdle(listQuery)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View className="gap-3 px-5 pt-1">
          <LastUpdatedNotice query={listQuery} />
          <View accessible role="group" aria-label={describeSavings(savings)}>
            <SavingsSummary savings={savings} />
          </View>
        </View>
      }
      ListFooterComponent={
        <View className="px-5 py-2">
          <NextPageStatus query={listQuery} label="Show earlier savings" />
        </View>
      }
    />
  );
}

function SavingsContent() {
  const savingsQuery = useSavingsQuery();
  const listQuery = useRedemptionListQuery();
  const refetchAll = () => Promise.all([savingsQuery.refetch(), listQuery.refetch()]);

  if (!savingsQuery.data || !listQuery.data) {
    const error = savingsQuery.error ?? listQuery.error;
    if (error) return <RequestFailedLayout error={error} onRetry={refetchAll} />;
    return (
      <SkeletonGroup label="Loading savings" className="gap-3 px-5 pt-1">
        <SkeletonBlock className="mb-6 h-[120px] rounded-corner20" />
        <RowSkeletons count={4} />
      </SkeletonGroup>
    );
  }
  if (listQuery.data.length === 0) {
    return (
      <ScrollView
        contentContainerClassName="grow pb-16"
        refreshControl={<PullToRefresh onRefresh={refetchAll} />}
      >
        <LastUpdatedNotice query={listQuery} className="mx-5" />
        <EmptyLayout
          title="Nothing saved yet"
          message="Show an offer's code at the venue, and what you save adds up here."
          actionLabel="Find an offer"
          onAction={() => router.dismissTo("/")}
        />
      </ScrollView>
    );
  }
  return (
    <RedemptionList savings={savingsQuery.data} listQuery={listQuery} onRefresh={refetchAll} />
  );
}

export default function SavingsScreen() {
  return (
    <RequireAccount
      title="Sign in to see your savings"
      message="Every offer you use adds up on your account."
    >
      <Screen edges={["top", "bottom"]}>
        <ScreenHeader title="Your savings" fallbackHref="/my-nights" />
        <SavingsContent />
      </Screen>
    </RequireAccount>
  );
}
