import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

export const brightnessAdapter = {
  /** Sets full brightness and returns the function that restores the previous setting. */
  async raiseBrightness() {
    const previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);

    // On Android, setting the previous value would leave an override of the system setting.
    return () =>
      Platform.OS === "android"
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(previousBrightness);
  },
};
