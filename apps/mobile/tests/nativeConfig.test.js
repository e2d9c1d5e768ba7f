/** Checks what the config plugins would write to Info.plist and AndroidManifest.xml. */
/* global expect, test */
const { execFileSync } = require("node:child_process");
const path = require("node:path");

function introspectConfig(variables = {}) {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: path.join(__dirname, ".."),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...variables },
      stdio: "pipe",
    },
  );
  return JSON.parse(json);
}

const config = introspectConfig({ FAUNADAY_APPLE_TEAM_ID: "TEAM123456" });
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const applicationAttributes = manifest.application[0].$;

test("iOS declares only the expected usage descriptions", () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  expect(keys.sort()).toEqual([
    "NSCameraUsageDescription",
    // expo-dev-launcher removes this one from release builds.
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS declares only the background modes of the sync task", () => {
  expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(["fetch", "processing"]);
});

test("iOS adopts the scene life cycle", () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
  ]);
});

test("the signing team is part of the configuration, so a clean prebuild keeps it", () => {
  expect(config.ios.appleTeamId).toBe("TEAM123456");
});

test.each(["", "http://faunaday.example.com"])(
  "a phone release with EXPO_PUBLIC_API_URL=%p fails to build",
  (apiUrl) => {
    expect(() => introspectConfig({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      "A phone release requires an https:// URL",
    );
  },
);

test("iOS keeps App Transport Security on", () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test("the Android app's own manifest declares only the expected permissions", () => {
  const permissionNames = manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

  expect(permissionNames.sort()).toEqual([
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android backups exclude the app's data", () => {
  expect(applicationAttributes["android:allowBackup"]).toBe("false");
});
