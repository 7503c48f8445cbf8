import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { parseQrText } from "../../lib/domain/doorCode";
import { useCodeVerification } from "../../lib/hooks/doorScanner";
import { usePalette } from "../../lib/theme/palette";
import ActionButton from "../ui/ActionButton";
import AppText from "../ui/AppText";
import CameraPanel from "./CameraPanel";
import TypedCodeForm from "./TypedCodeForm";
import VerificationResult from "./VerificationResult";
import { useIsShortWindow } from "./windowSize";

function CheckingIndicator() {
  const palette = usePalette();
  return (
    <View className="flex-1 items-center justify-center gap-3 rounded-corner28 bg-containerHigh">
      <ActivityIndicator
        accessible
        accessibilityLabel="Checking the code"
        size="large"
        color={palette.brand}
      />
      <AppText variant="headline">Checking</AppText>
    </View>
  );
}

/** The camera or the code field, covered by each result until staff ask for the next code. */
export default function ScannerPanel() {
  const { result, isChecking, submitCode, dismissResult } = useCodeVerification();
  const [isTyping, setIsTyping] = useState(false);
  const isCompact = useIsShortWindow();
  const isCovered = isChecking || Boolean(result);

  function startInput({ isTyped }) {
    dismissResult();
    setIsTyping(isTyped);
  }

  return (
    <View className={`flex-1 px-5 pb-3 ${isCompact ? "gap-3" : "gap-6"}`}>
      <View className="flex-1">
        {/* The camera keeps running under a result, so the next scan needs no restart. */}
        {!isTyping && (
          <CameraPanel isCovered={isCovered} onScan={(text) => submitCode(parseQrText(text))} />
        )}
        {isTyping && !isCovered && <TypedCodeForm onSubmit={submitCode} />}
        {isCovered && (
          <View className="absolute inset-0 bg-background">
            {result ? <VerificationResult result={result} /> : <CheckingIndicator />}
          </View>
        )}
      </View>
      <View className={`gap-2.5 ${isCompact ? "flex-row" : ""}`}>
        {(isCovered || isTyping) && (
          <ActionButton
            variant={isCovered ? "inverse" : "tonal"}
            icon={isCompact ? undefined : "scan-outline"}
            label={isCovered ? "Scan next" : "Scan instead"}
            disabled={isChecking}
            className={isCompact ? "shrink grow" : ""}
            onPress={() => startInput({ isTyped: false })}
          />
        )}
        {(isCovered || !isTyping) && (
          <ActionButton
            variant="tonal"
            icon={isCompact ? undefined : "keypad"}
            label="Type a code"
            disabled={isChecking}
            className={isCompact ? "shrink grow" : ""}
            onPress={() => startInput({ isTyped: true })}
          />
        )}
      </View>
    </View>
  );
}
