import * as Location from "expo-location";
import { Linking, Platform } from "react-native";

const LAST_KNOWN_MAX_AGE_MS = 5 * 60 * 1000;
const UPDATE_DISTANCE_METERS = 50;

function toPermission({ status, canAskAgain }) {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

const toCoordinate = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

export const locationAdapter = {
  /** @returns {Promise<import("../domain/locationStatus").LocationAccess>} */
  async getAccess() {
    const [response, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      permission: toPermission(response),
      areServicesEnabled,
      isApproximate:
        response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse",
    };
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  /** Resolves to null when the system has no recent position. */
  async getLastKnownPosition() {
    const location = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    return location && toCoordinate(location);
  },

  /** Resolves to a subscription with `remove()`. The first position may never arrive. */
  watchPosition(onPosition, onError) {
    const options = {
      accuracy: Location.Accuracy.Balanced,
      distanceInterval: UPDATE_DISTANCE_METERS,
      mayShowUserSettingsDialog: false,
    };
    return Location.watchPositionAsync(
      options,
      (location) => onPosition(toCoordinate(location)),
      onError,
    );
  },

  openAppSettings() {
    return Linking.openSettings();
  },

  /** iOS has no public link to the Location Services switch. */
  openServicesSettings() {
    return Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings();
  },
};
