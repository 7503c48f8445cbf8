import { useLocalSearchParams } from "expo-router";

import PlanScreen from "../../../components/plans/PlanScreen";

export default function PlanRoute() {
  const { token } = useLocalSearchParams();
  return <PlanScreen key={token} token={token} />;
}
