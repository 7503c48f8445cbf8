import { useIsFocused } from "expo-router";
import { useState } from "react";
import { Linking, ScrollView, View } from "react-native";

import { useAdapters } from "../../lib/hooks/adapters";
import { useCameraPermission } from "../../lib/hooks/doorScanner";
import { useIsOnline } from "../../lib/hooks/network";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";

const CORNER_CLASSES = [
  "left-0 top-0 rounded-tl-corner28 border-l-4 border-t-4",
  "right-0 top-0 rounded-tr-corner28 border-r-4 border-t-4",
  "bottom-0 left-0 rounded-bl-corner28 border-b-4 border-l-4",
  "bottom-0 right-0 rounded-br-corner28 border-b-4 border-r-4",
];

function AimingGuide() {
  const isOnline = useIsOnline();
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="aspect-square h-1/2 max-h-60">
        {CORNER_CLASSES.map((classes) => (
          <View key={classes} className={`absolute h-12 w-12 border-cream ${classes}`} />
        ))}
      </View>
      <View className="absolute bottom-4 mx-4 rounded-cornerFull bg-night px-4 py-2">
        <AppText variant="label" color={isOnline ? "cream" : "gold"} className="text-center">
          {isOnline ? "Point at the guest’s QR" : "Offline. Scans are saved for later."}
        </AppText>
      </View>
    </View>
  );
}

function PermissionPrompt({ isDenied, onRequest }) {
  return (
    <ScrollView
      className="rounded-corner28 bg-container"
      contentContainerClassName="grow items-center justify-center gap-2 p-6"
    >
      <View className="mb-3 h-20 w-20 items-center justify-center rounded-cornerFull bg-brandContainer">
        <Icon name={isDenied ? "videocam-off-outline" : "scan-outline"} size={36} color="brand" />
      </View>
      <AppText role="heading" variant="headline" className="text-center">
        {isDenied ? "The camera is off" : "Scan with the camera"}
      </AppText>
      <AppText color="foregroundMuted" className="text-center">
        {isDenied
          ? "Allow the camera in Settings, or type the six characters under the guest’s QR."
          : "Sahra only reads QR codes. It takes no photos."}
      </AppText>
      <ActionButton
        className="mt-4 min-w-[188px]"
        label={isDenied ? "Open Settings" : "Turn on camera"}
        onPress={isDenied ? () => Linking.openSettings() : onRequest}
      />
    </ScrollView>
  );
}

/** The viewfinder with its torch, or the request for the camera. isCovered hides the controls. */
export default function CameraPanel({ isCovered, onScan }) {
  const { Viewfinder } = useAdapters().scanner;
  const { status, requestPermission } = useCameraPermission();
  // Only one camera preview can run, and Android has no way to pause one.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (status === "denied" || status === "requestable") {
    return (
      !isCovered && (
        <PermissionPrompt isDenied={status === "denied"} onRequest={requestPermission} />
      )
    );
  }

  const isRunning = status === "granted" && isFocused;
  return (
    <View className="flex-1 overflow-hidden rounded-corner28 bg-night">
      {isRunning && <Viewfinder isTorchOn={isTorchOn} onScan={onScan} />}
      {isRunning && !isCovered && (
        <>
          <AimingGuide />
          <IconButton
            className="absolute right-4 top-4"
            variant={isTorchOn ? "brand" : "overlay"}
            icon={isTorchOn ? "flashlight" : "flashlight-outline"}
            label={isTorchOn ? "Turn torch off" : "Turn torch on"}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      )}
    </View>
  );
}
