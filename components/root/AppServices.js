import { usePathname, useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "../../lib/hooks/adapters";
import { removeExpiredQueries } from "../../lib/hooks/queryClient";
import { useRealtimeConnection } from "../../lib/hooks/realtime";
import { useRequireSignIn } from "../../lib/hooks/signIn";
import { useIsSignedIn } from "../../lib/session/account";
import { useDoorStore } from "../../lib/session/door";
import { useVenueModeStore } from "../../lib/session/venueMode";
import AccountNotifications from "../notifications/AccountNotifications";

/**
 * Runs the work that belongs to no screen. It is mounted behind the age gate, so a notification
 * tap that launched the app is handled only after the gate.
 */
export default function AppServices() {
  const { notifications } = useAdapters();
  const isSignedIn = useIsSignedIn();
  const isDoorMode = useDoorStore((state) => Boolean(state.doorToken));
  const requireSignIn = useRequireSignIn();
  const pathname = usePathname();
  const [section] = useSegments();
  const isRedirecting = useVenueModeStore((state) => state.isVenueMode) && section === "(tabs)";

  // A second copy of the visible screen would make Back appear to do nothing.
  function openUrl(url) {
    if (!isDoorMode && url !== pathname) requireSignIn(url);
  }
  const handleTap = useEffectEvent(openUrl);

  useRealtimeConnection();
  useEffect(() => {
    // The guest tabs' redirect to venue mode would replace the screen that a launch tap opens.
    if (!isRedirecting) return notifications.subscribeToTaps((url) => handleTap(url));
  }, [notifications, isRedirecting]);
  useEffect(() => {
    removeExpiredQueries();
  }, []);

  return isSignedIn && !isDoorMode && <AccountNotifications onOpenUrl={openUrl} />;
}
