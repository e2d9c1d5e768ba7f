const path = require("node:path");

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Tests use a location in Europe, so this zone exposes any dependence on the device's zone.
process.env.TZ = "America/Los_Angeles";

const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

const createProject = (platform, filePattern) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/**/${filePattern}.test.ts?(x)`],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/setup/nativeModules.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/setup/injectStyles.js"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", "(.pnpm|uuid|country-to-currency|"),
  ),
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
  },
});

const configProject = {
  displayName: "config",
  testMatch: ["<rootDir>/tests/nativeConfig.test.js"],
  transform: {},
};

module.exports = {
  globalSetup: "<rootDir>/tests/setup/compileStyles.js",
  testTimeout: 120_000,
  maxWorkers: "100%",
  projects: [
    createProject("ios", "*"),
    // These files cover the code that branches on Platform.OS.
    createProject("android", "{native*,phoneInteraction}"),
    configProject,
  ],
};
