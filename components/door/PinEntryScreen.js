import { useRouter } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { getErrorMessage, getRefusalCode } from "../../lib/api/errors";
import { LOCKOUT_SECONDS, PIN_LENGTH } from "../../lib/domain/doorPin";
import { useNow } from "../../lib/hooks/clock";
import { useDoorStore } from "../../lib/session/door";
import { playRefusalHaptic } from "../../lib/theme/haptics";
import { usePalette } from "../../lib/theme/palette";
import { useAnnouncement } from "../ui/announcement";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import LinkButton from "../ui/LinkButton";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import LockoutCountdown from "./LockoutCountdown";
import NumericKeypad from "./NumericKeypad";
import PinProgress from "./PinProgress";
import { useIsShortWindow } from "./windowSize";

const LOCKED_TITLE = "Locked for 5 minutes";
const LOCKED_MESSAGE = "The PIN was wrong 5 times.\nTry again when the timer ends.";

function useRemainingLockoutSeconds() {
  const lockedUntil = useDoorStore((state) => state.lockedUntil);
  const now = useNow(1000);
  const remainingSeconds = Math.ceil(((lockedUntil ?? now) - now) / 1000);
  return Math.min(Math.max(remainingSeconds, 0), LOCKOUT_SECONDS);
}

function PinEmblem({ icon, isBusy, isCompact }) {
  const palette = usePalette();
  // The margins match the height of LockoutCountdown, so that a lockout does not move the keys.
  const sizeClasses = isCompact ? "my-2 h-14 w-14" : "my-[18px] h-24 w-24";
  return (
    <View
      className={`items-center justify-center rounded-cornerFull bg-brandContainer ${sizeClasses}`}
    >
      {isBusy ? (
        <ActivityIndicator accessible accessibilityLabel="Checking the PIN" color={palette.brand} />
      ) : (
        <Icon name={icon} size={isCompact ? 26 : 40} color="brand" />
      )}
    </View>
  );
}

/** The keypad for entering and leaving door mode. The sixth digit calls mutation.mutate(pin). */
export default function PinEntryScreen({ title, message, icon, mutation, headerProps }) {
  const router = useRouter();
  const venueName = useDoorStore((state) => state.pairing?.venueName);
  const isCompact = useIsShortWindow();
  const remainingSeconds = useRemainingLockoutSeconds();
  const [pin, setPin] = useState("");

  const isLocked = remainingSeconds > 0;
  const hasError = mutation.isError && getRefusalCode(mutation.error) !== "pin_locked";
  const errorMessage = hasError ? getErrorMessage(mutation.error) : null;
  useAnnouncement(isLocked ? LOCKED_TITLE : errorMessage);

  function appendDigit(digit) {
    if (pin.length === PIN_LENGTH) return;
    const nextPin = pin + digit;
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return mutation.reset();
    mutation.mutate(nextPin, { onError: playRefusalHaptic, onSettled: () => setPin("") });
  }

  function deleteDigit() {
    if (pin.length < PIN_LENGTH) setPin(pin.slice(0, -1));
  }

  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={isCompact ? venueName : `Door mode · ${venueName}`} {...headerProps} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-between px-5 pb-2"
      >
        <View className={`grow items-center justify-end ${isCompact ? "gap-2" : "gap-4"}`}>
          {isLocked ? (
            <LockoutCountdown remainingSeconds={remainingSeconds} isCompact={isCompact} />
          ) : (
            <PinEmblem icon={icon} isBusy={mutation.isPending} isCompact={isCompact} />
          )}
          <View className="items-center gap-1.5">
            <AppText role="heading" variant="headline" className="text-center">
              {isLocked ? LOCKED_TITLE : title}
            </AppText>
            <AppText
              role={errorMessage ? "alert" : undefined}
              color={errorMessage ? "statusNegative" : "foregroundMuted"}
              className="min-h-11 max-w-[320px] text-center"
            >
              {isLocked ? LOCKED_MESSAGE : (errorMessage ?? message)}
            </AppText>
          </View>
        </View>
        <View className={`grow items-center ${isCompact ? "gap-4 pt-2" : "gap-6 pt-5"}`}>
          <PinProgress digitCount={pin.length} isRefused={hasError} />
          <NumericKeypad isDisabled={isLocked} onDigit={appendDigit} onDelete={deleteDigit} />
        </View>
        <LinkButton label="Forgot PIN" onPress={() => router.push("/door/forgot-pin")} />
      </ScrollView>
    </Screen>
  );
}
