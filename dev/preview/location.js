const PERMISSIONS = { granted: "granted", prompt: "undetermined", denied: "blocked" };

// A dismissed browser prompt leaves the permission at "prompt".
let wasPromptRefused = false;

function explainSettings() {
  window.alert("A phone opens Settings here. In a browser, allow location in the site settings.");
}

/** The browser's geolocation. Developer tools can override it with a position in Dubai. */
export const locationAdapter = {
  async getAccess() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    const permission = state === "prompt" && wasPromptRefused ? "denied" : PERMISSIONS[state];
    const access = { permission, areServicesEnabled: true, isApproximate: false };
    // A browser has neither a services switch nor approximate location, so tests supply them.
    return { ...access, ...window.previewConfig?.locationAccess };
  },

  async requestPermission() {
    wasPromptRefused = await new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(false),
        (error) => resolve(error.code === error.PERMISSION_DENIED),
      );
    });
  },

  async getLastKnownPosition() {
    return null;
  },

  async watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
      onError,
    );
    return { remove: () => navigator.geolocation.clearWatch(watchId) };
  },

  openAppSettings: async () => explainSettings(),
  openServicesSettings: async () => explainSettings(),
};
