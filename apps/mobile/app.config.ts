import type { ExpoConfig } from "expo/config";

const LIGHT_BACKGROUND = "#F4F6FA";
const DARK_BACKGROUND = "#0C1624";
const ICON_BACKGROUND = "#223D69";

const webBasePath = process.env.FAUNADAY_WEB_BASE_PATH;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// Expo sets NODE_ENV=production when it bundles a release. The web app defaults to its own origin.
const isPhoneRelease = process.env.NODE_ENV === "production" && webBasePath === undefined;
if (isPhoneRelease && !apiUrl?.startsWith("https://")) {
  throw new Error(`A phone release requires an https:// URL, but EXPO_PUBLIC_API_URL=${apiUrl}`);
}

const config: ExpoConfig = {
  name: "Faunaday",
  slug: "faunaday",
  scheme: "faunaday",
  version: "0.2.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.faunaday",
    appleTeamId: process.env.FAUNADAY_APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // HTTP is allowed only on the local network, where a development server runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: "app.faunaday",
    allowBackup: false,
    blockedPermissions: [
      // The system's camera app records the videos, with its own permission.
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ICON_BACKGROUND,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  // expo-router strips baseUrl ("/app") from any path that starts with it, so no top-level route
  // may start with "app". That is why appointments are under /calendar.
  experiments: {
    reactCompiler: true,
    typedRoutes: true,
    baseUrl: webBasePath,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    // iOS 27 terminates an app at launch unless it adopts the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-font",
    "expo-localization",
    "expo-video",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Faunaday uses the camera to add photos and videos to an animal’s record.",
        microphonePermission:
          "Faunaday records sound when you film a video for an animal’s record.",
        photosPermission: "Faunaday adds the photos and videos you choose to an animal’s record.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
