import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

// The reachability probe would contact a third-party host, also before the age gate.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function subscribeToConnectivity(setIsOnline) {
  return NetInfo.addEventListener((state) => setIsOnline(state.isConnected !== false));
}

const subscribeToOnlineManager = (listener) => onlineManager.subscribe(listener);

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineManager, () => onlineManager.isOnline());
}
