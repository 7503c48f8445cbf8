import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { useMyNights } from "../../lib/hooks/myNights";
import SavingsCard from "../offers/SavingsCard";
import PlanRowsSkeleton from "../plans/PlanRowsSkeleton";
import EmptyLayout from "../ui/EmptyLayout";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import LinkButton from "../ui/LinkButton";
import PullToRefresh from "../ui/PullToRefresh";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import MyNightsRow from "./MyNightsRow";

function LoadingRows() {
  return (
    <View className="px-5 py-6">
      <PlanRowsSkeleton label="Loading your nights" rowCount={5} />
    </View>
  );
}

function NoNights() {
  return (
    <EmptyLayout
      title="No nights yet"
      message="Tables you book and plans you join will show up here."
      actionLabel="See what’s on tonight"
      onAction={() => router.navigate("/")}
    >
      <LinkButton
        label="Start a plan with friends"
        className="mt-2"
        onPress={() => router.push("/plan/new")}
      />
    </EmptyLayout>
  );
}

export default function MyNightsList() {
  const { rows, summaryQuery, pageError, isLoadingPastPage, expandList, loadPastPage, retryPages } =
    useMyNights();
  const refreshControl = <PullToRefresh onRefresh={summaryQuery.refetch} />;

  if (!rows && summaryQuery.isError) {
    return (
      <ScrollView contentContainerClassName="grow" refreshControl={refreshControl}>
        <RequestFailedLayout error={summaryQuery.error} onRetry={summaryQuery.refetch} />
      </ScrollView>
    );
  }

  const header = (
    <View className="gap-3 px-5">
      <LastUpdatedNotice query={summaryQuery} />
      <SavingsCard />
    </View>
  );

  if (!rows?.length) {
    return (
      <ScrollView contentContainerClassName="grow" refreshControl={refreshControl}>
        {header}
        {rows ? <NoNights /> : <LoadingRows />}
      </ScrollView>
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <MyNightsRow row={item} onExpand={expandList} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="px-5 pb-3">
            {isLoadingPastPage && <PlanRowsSkeleton label="Loading more" rowCount={1} />}
          </View>
        }
        onEndReached={loadPastPage}
      />
      <RequestFailedNotice error={pageError} onRetry={retryPages} className="mx-5 my-2" />
    </>
  );
}
