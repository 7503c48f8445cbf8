import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { restoreSession } from "../session/restore";
import { restoreAppearance } from "../theme/appearance";
import { FONT_SOURCES } from "../theme/fonts";
import { useAdapters } from "./adapters";

/**
 * Returns true once the fonts and the stored session are loaded, and then hides the splash screen.
 * A storage failure is thrown to the error boundary, whose retry mounts this hook again.
 */
export function useStartup() {
  const { secureStore } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [restoration, setRestoration] = useState({ isDone: false, error: null });

  useEffect(() => {
    Promise.all([restoreSession(secureStore), restoreAppearance()]).then(
      () => setRestoration({ isDone: true, error: null }),
      (error) => setRestoration({ isDone: false, error }),
    );
  }, [secureStore]);

  const isReady = restoration.isDone && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (restoration.error) throw restoration.error;
  return isReady;
}
