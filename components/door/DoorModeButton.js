import { useRouter } from "expo-router";

import { useIsPairedWith } from "../../lib/hooks/doorSettings";
import ActionButton from "../ui/ActionButton";
import { useIsNarrowWindow } from "../ui/windowWidth";

/** Opens the door keypad, by way of setting a PIN and pairing when either is missing. */
export default function DoorModeButton({ venue }) {
  const router = useRouter();
  const isPaired = useIsPairedWith(venue.id);
  const icon = useIsNarrowWindow() ? undefined : "scan-outline";
  const href = isPaired && venue.pinUpdatedAt ? "/door" : "/venue/door-pin/setup";

  return <ActionButton compact icon={icon} label="Door mode" onPress={() => router.push(href)} />;
}
