import "../../global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { setApiUrl } from "../../lib/api/client";
import { synchronizeInBackground } from "../../lib/notifications/backgroundSync";
import AppProviders from "./AppProviders";

const routeContext = require.context("../../app", true, /\.js$/);

/** Starts the app with the device adapters of an entry point. */
export function registerApp(adapters) {
  SplashScreen.preventAutoHideAsync();
  setApiUrl(adapters.config.apiUrl);
  adapters.notifications.defineBackgroundTask(() => synchronizeInBackground(adapters));

  registerRootComponent(function App() {
    return (
      <AppProviders adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  });
}
