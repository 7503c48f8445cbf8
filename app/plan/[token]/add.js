import { useLocalSearchParams } from "expo-router";

import AddOptionsScreen from "../../../components/plans/AddOptionsScreen";

export default function AddOptionsRoute() {
  const { token } = useLocalSearchParams();
  return <AddOptionsScreen token={token} />;
}
