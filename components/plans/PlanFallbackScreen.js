import { router } from "expo-router";
import { ScrollView } from "react-native";

import { getRefusalCode } from "../../lib/api/errors";
import { openSignIn } from "../../lib/hooks/signIn";
import { useIsSignedIn } from "../../lib/session/account";
import EmptyLayout from "../ui/EmptyLayout";
import LinkButton from "../ui/LinkButton";
import RequestFailedLayout from "../ui/RequestFailedLayout";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import SkeletonBlock from "../ui/SkeletonBlock";
import SkeletonGroup from "../ui/SkeletonGroup";

function PlanSkeleton() {
  return (
    <SkeletonGroup label="Loading the plan" className="gap-2.5 px-5 pt-3">
      <SkeletonBlock className="h-8 w-4/5 rounded-corner7" />
      <SkeletonBlock className="mb-3 mt-1.5 h-3.5 w-1/2 rounded-corner7" />
      <SkeletonBlock className="h-36 rounded-corner20" />
      <SkeletonBlock className="h-36 rounded-corner20" />
      <SkeletonBlock className="h-36 rounded-corner20" />
    </SkeletonGroup>
  );
}

function PlanEnded() {
  const isSignedIn = useIsSignedIn();
  return (
    <EmptyLayout
      title="Plan ended"
      message="Voting has finished, or this link isn’t right. Ask your friend for a new one."
      actionLabel="See what’s on tonight"
      onAction={() => router.dismissTo("/")}
    >
      {!isSignedIn && (
        <LinkButton
          label="In this plan? Sign in to see the winner"
          className="mt-2"
          onPress={() => openSignIn()}
        />
      )}
    </EmptyLayout>
  );
}

function FallbackContent({ query }) {
  if (getRefusalCode(query.error) === "plan_ended") return <PlanEnded />;
  if (query.error) return <RequestFailedLayout error={query.error} onRetry={query.refetch} />;
  return <PlanSkeleton />;
}

/** The loading, failed and ended states of a plan's link. */
export default function PlanFallbackScreen({ query }) {
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title="Plan" />
      <ScrollView contentContainerClassName="grow">
        <FallbackContent query={query} />
      </ScrollView>
    </Screen>
  );
}
