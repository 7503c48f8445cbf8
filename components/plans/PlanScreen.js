import { getRefusalCode } from "../../lib/api/errors";
import { usePlanQuery } from "../../lib/hooks/plans";
import ClosedPlanScreen from "./ClosedPlanScreen";
import OpenPlanScreen from "./OpenPlanScreen";
import PlanFallbackScreen from "./PlanFallbackScreen";

export default function PlanScreen({ token }) {
  const query = usePlanQuery(token);
  const plan = query.data;

  // A cached plan may have closed since, for a reader who never joined it.
  if (!plan || getRefusalCode(query.error) === "plan_ended")
    return <PlanFallbackScreen query={query} />;
  if (plan.status === "closed") return <ClosedPlanScreen plan={plan} query={query} />;
  return <OpenPlanScreen plan={plan} query={query} />;
}
