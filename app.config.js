const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const APP_ID = "com.sahra.app";
const BACKGROUND_COLOR = "#120C0A";
const BRAND_COLOR = "#FF7443";

const LOCATION_REASON = "Sahra uses your location to show the nights nearest to you.";
const CAMERA_REASON = "Sahra uses the camera at a venue’s door to scan guests’ offer codes.";
const PHOTOS_REASON = "Sahra opens your photos so you can add pictures of your venue.";

// Any build that does not ask for the development variant is a release.
const isDevelopment = process.env.APP_VARIANT === "development";

function readUrlSetting(name, value) {
  if (!URL.canParse(value)) {
    throw new Error(`${name} must be an absolute URL; got "${value ?? ""}". See .env.example.`);
  }
  if (!isDevelopment && new URL(value).protocol !== "https:") {
    throw new Error(`${name} must start with https:// in a release build; got "${value}".`);
  }
  return value.replace(/\/$/, "");
}

// In development the API address comes from `npm run dev`, not from the native build.
const apiUrl = readUrlSetting(
  "API_URL",
  process.env.API_URL || (isDevelopment ? "http://localhost:8000" : undefined),
);
const linkHost = new URL(readUrlSetting("PUBLIC_URL", process.env.PUBLIC_URL || apiUrl)).hostname;

// The app is in English. On a phone set to Arabic, Android would mirror its keypad and code cells.
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    application.$["tools:replace"] = "android:supportsRtl";
    return manifestConfig;
  });
}

module.exports = {
  name: "Sahra",
  slug: "sahra",
  scheme: "sahra",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    // A restored backup would carry a passed age gate and cached bookings to another phone.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_SETTINGS",
    ],
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: linkHost, pathPrefix: "/plan/" }],
      },
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    "expo-font",
    "expo-image",
    "expo-status-bar",
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        sounds: ["./assets/sounds/booking_alert.wav"],
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // App Store Connect rejects a build that links the motion API without this text.
        motionUsagePermission: "Sahra does not read your motion or fitness data.",
      },
    ],
    [
      "expo-camera",
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    withLeftToRightLayout,
  ],
  extra: { apiUrl, mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN ?? "" },
};
