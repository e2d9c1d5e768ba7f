const path = require("node:path");

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Tests use a location in Europe, so this zone exposes any dependence on the device's zone.
process.env.TZ = "America/Los_Angeles";

const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

const createProject = (platform, filePattern) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/tests/**/${filePattern}.test.ts?(x)`],
  setupFiles: [
    "<rootDir>/tests/setup/environment.js",
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/tests/setup/nativeModules.js",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/setup/injectStyles.js"],
  transform: {
    // These libraries need only their syntax compiled, which Sucrase does far faster than Babel.
    "/node_modules/(expo-router|react-native-[^/]+)/.+\\.[jt]sx?$": [
      "@sucrase/jest-plugin",
      { jsxRuntime: "automatic", production: true },
    ],
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        configFile: require.resolve("./tests/setup/babel.config.js"),
        // Without the engine, the preset compiles to ES5, which no phone runs.
        caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(.pnpm|", "(.pnpm|uuid|country-to-currency|"),
  ),
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
    // Metro and Reanimated's mock load src. The package's main would load its 300 modules again.
    "^react-native-reanimated$": "react-native-reanimated/src",
    // date-fns-tz imports the index for this function alone. Babel rewrites every other such import.
    "^date-fns$": "date-fns/getDefaultOptions",
  },
});

const configProject = {
  displayName: "config",
  testMatch: ["<rootDir>/tests/nativeConfig.test.js"],
  transform: {},
};

module.exports = {
  globalSetup: "<rootDir>/tests/setup/compileStyles.js",
  // With an empty cache, the first test compiles most of the app.
  testTimeout: 300_000,
  testSequencer: "<rootDir>/tests/setup/sequencer.js",
  // `npm test` runs the browser tests at the same time.
  maxWorkers: "50%",
  projects: [
    createProject("ios", "*"),
    // These files cover the code that branches on Platform.OS.
    createProject("android", "{native*,phoneInteraction}"),
    configProject,
  ],
};
