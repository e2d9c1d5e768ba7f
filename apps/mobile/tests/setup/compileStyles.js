// Compiles Tailwind once to the style data that NativeWind uses on iOS and Android.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");

const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

const appDirectory = `${__dirname}/../..`;

module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli.js"), "-i", "global.css"],
    {
      cwd: appDirectory,
      env: { ...process.env, NATIVEWIND_OS: "ios" },
      stdio: ["ignore", "pipe", "ignore"],
    },
  );
  fs.mkdirSync(`${appDirectory}/.expo`, { recursive: true });
  fs.writeFileSync(
    `${appDirectory}/.expo/native-styles.json`,
    JSON.stringify(
      cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
    ),
  );
};
