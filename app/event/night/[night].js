import { useLocalSearchParams } from "expo-router";

import NightScreen from "../../../components/events/NightScreen";

export default function NightRoute() {
  const { night } = useLocalSearchParams();
  return <NightScreen requestedNight={night} />;
}
