import { FlashList } from "@shopify/flash-list";
import { Redirect } from "expo-router";
import { useState } from "react";
import { ScrollView, View } from "react-native";

import { getNight } from "../../lib/domain/dubaiTime";
import { getUnavailableLabel, MAX_OPTION_COUNT } from "../../lib/domain/plans";
import { useNow } from "../../lib/hooks/clock";
import { toggleKind } from "../../lib/hooks/listingFilters";
import { useNightListings } from "../../lib/hooks/listings";
import { usePlanQuery } from "../../lib/hooks/plans";
import KindFilter from "../events/KindFilter";
import TimeZoneNote from "../events/TimeZoneNote";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import EmptyLayout from "../ui/EmptyLayout";
import LastUpdatedNotice from "../ui/LastUpdatedNotice";
import { useGoBack } from "../ui/navigation";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import CandidateListItem from "./CandidateListItem";
import NightSelector from "./NightSelector";
import PlanFallbackScreen from "./PlanFallbackScreen";
import PlanRowsSkeleton from "./PlanRowsSkeleton";

function getInitialNight(plan, now) {
  const option = plan.options.findLast(({ event }) => !getUnavailableLabel(event, now));
  return getNight(option?.event.startsAt ?? now);
}

function CandidatePlaceholder({ query }) {
  if (query.data) {
    return (
      <EmptyLayout
        title="Nothing listed for this night yet."
        message="Try another night, or another kind."
      />
    );
  }
  if (query.error) return <RequestFailedLayout error={query.error} onRetry={query.refetch} />;
  return (
    <View className="px-5 pt-1.5">
      <PlanRowsSkeleton label="Loading nights" rowCount={6} />
    </View>
  );
}

function CandidateList({ plan, night, kinds }) {
  const { listings, query, now } = useNightListings(night, kinds);

  if (listings.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <CandidatePlaceholder query={query} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={listings}
      keyExtractor={(listing) => listing.id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<LastUpdatedNotice query={query} className="mx-5 mb-2" />}
      // The key keeps a recycled row from showing the previous listing's pending request.
      renderItem={({ item }) => (
        <CandidateListItem key={item.id} listing={item} plan={plan} now={now} />
      )}
    />
  );
}

function OptionBrowser({ plan }) {
  const now = useNow();
  const goBack = useGoBack(`/plan/${plan.shareToken}`);
  const [night, setNight] = useState(() => getInitialNight(plan, now));
  const [kinds, setKinds] = useState([]);

  return (
    <Screen>
      <ScreenHeader title="Add nights" leading="close" onLeadingPress={goBack} />
      <View className="gap-1.5 pb-1.5">
        <NightSelector night={night} now={now} onChange={setNight} />
        <KindFilter kinds={kinds} onToggle={(kind) => setKinds(toggleKind(kinds, kind))} />
      </View>
      <TimeZoneNote className="mx-5 mb-1 self-start" />
      <View className="flex-1">
        <CandidateList key={night} plan={plan} night={night} kinds={kinds} />
      </View>
      <ActionFooter>
        <ActionButton
          label={`Done · ${plan.options.length} of ${MAX_OPTION_COUNT} added`}
          onPress={goBack}
        />
      </ActionFooter>
    </Screen>
  );
}

/** Where a plan's creator browses the next 30 nights and adds options. */
export default function AddOptionsScreen({ token }) {
  const query = usePlanQuery(token);
  const plan = query.data;

  if (!plan) return <PlanFallbackScreen query={query} />;
  if (!plan.isCreator || plan.status === "closed") return <Redirect href={`/plan/${token}`} />;
  return <OptionBrowser plan={plan} />;
}
