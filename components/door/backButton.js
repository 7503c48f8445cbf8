import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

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
