import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { useDoorBookings } from "../../lib/hooks/doorBookings";
import { useIsVerifyingCode } from "../../lib/hooks/doorScanner";
import { useDoorStore } from "../../lib/session/door";
import ActionButton from "../ui/ActionButton";
import Screen from "../ui/Screen";
import ScreenTitle from "../ui/ScreenTitle";
import SegmentedControl from "../ui/SegmentedControl";
import ArrivalsPanel from "./ArrivalsPanel";
import QueueNotice from "./QueueNotice";
import ScannerPanel from "./ScannerPanel";

function formatArrivalsLabel(bookings) {
  if (!bookings?.length) return "Arrivals";
  const arrivedCount = bookings.filter((booking) => booking.status === "arrived").length;
  return `Arrivals ${arrivedCount}/${bookings.length}`;
}

export default function DoorScreen() {
  const router = useRouter();
  const venueName = useDoorStore((state) => state.pairing?.venueName);
  const { query, bookings } = useDoorBookings();
  const [panel, setPanel] = useState("scanner");
  const isVerifyingCode = useIsVerifyingCode();

  function selectPanel(nextPanel) {
    // Unmounting the scanner would discard the verdict of the code that is being checked.
    if (!isVerifyingCode) setPanel(nextPanel);
  }

  const exitButton = (
    <ActionButton
      compact
      variant="tonal"
      icon="lock-closed"
      label="Exit"
      onPress={() => router.push("/door/exit")}
    />
  );

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenTitle title="Door mode" subtitle={venueName} trailing={exitButton} />
      <View className="gap-2.5 px-5 pb-3.5">
        <SegmentedControl
          label="Door task"
          value={panel}
          onChange={selectPanel}
          options={[
            { value: "scanner", label: "Scanner", icon: "scan-outline" },
            { value: "arrivals", label: formatArrivalsLabel(bookings), icon: "people" },
          ]}
        />
        {panel === "scanner" && <QueueNotice />}
      </View>
      {panel === "scanner" ? (
        <ScannerPanel />
      ) : (
        <>
          <View className="flex-1">
            <ArrivalsPanel query={query} bookings={bookings} />
          </View>
          {/* Below the list, so that it does not move the rows when it appears. */}
          <QueueNotice className="mx-5 my-2" />
        </>
      )}
    </Screen>
  );
}
