import { useRouter } from "expo-router";

import { useIsPairedWith } from "../../lib/hooks/doorSettings";
import ActionButton from "../ui/ActionButton";

/** Opens the door keypad, by way of setting a PIN and pairing when either is missing. */
export default function DoorModeButton({ venue }) {
  const router = useRouter();
  const isPaired = useIsPairedWith(venue.id);
  const href = isPaired && venue.pinUpdatedAt ? "/door" : "/venue/door-pin/setup";

  return (
    <ActionButton compact icon="scan-outline" label="Door mode" onPress={() => router.push(href)} />
  );
}
