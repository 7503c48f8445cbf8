import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Returns a function that replaces the door screens with href, once door mode is off. */
export function useOpenAfterDoorMode() {
  const router = useRouter();
  return (href) => router.replace(href);
}

/** Consumes Android's back button while the screen is focused and isBlocked. */
export function useBackButtonBlock(isBlocked) {
  useFocusEffect(
    useCallback(() => {
      if (!isBlocked || Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
      return () => subscription.remove();
    }, [isBlocked]),
  );
}
