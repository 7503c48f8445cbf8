import { useLocalSearchParams } from "expo-router";

import RequireAccount from "../../components/accounts/RequireAccount";
import NewPlanScreen from "../../components/plans/NewPlanScreen";

export default function NewPlanRoute() {
  const { eventId } = useLocalSearchParams();
  return (
    <RequireAccount
      title="Sign in to make a plan"
      message="Pick a few nights, share the link and let your friends vote."
    >
      <NewPlanScreen eventId={eventId} />
    </RequireAccount>
  );
}
