const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const APP_SOURCE = "apps/mobile/src";
const SHARED_SOURCE = "packages/shared/src";

/** A feature may import features of earlier layers only. A link upward is a navigation. */
const FEATURE_LAYERS = [
  ["auth", "restore", "sync-status"],
  ["billing", "clients", "documents", "organisations"],
  ["animals"],
  ["health", "media", "merging"],
  ["appointments"],
  ["boarding", "breeding", "calendar", "clinical", "data-transfer", "staff", "support"],
  ["online-booking"],
  ["account"],
  [
    "animal-record",
    "appointment-detail",
    "client-detail",
    "client-list",
    "home",
    "pending-changes",
    "settings",
    "shell",
  ],
];

/** A directory of the shared package may import directories of earlier layers only. */
const SHARED_LAYERS = [
  ["types"],
  ["http", "i18n", "time"],
  ["api", "formatters", "logging"],
  ["forms"],
  ["offline/storage"],
  ["offline/cache"],
  ["offline/queue"],
  ["offline/drafts", "offline/uploads"],
  ["offline/session"],
  ["domains/identity"],
  ["domains/records"],
  ["domains/scheduling"],
  ["domains/boarding", "domains/breeding", "domains/clinical"],
  ["domains/billing", "domains/online-booking"],
  ["domains/workflows"],
];

/** A file outside every layer would have no zone, and so no restriction. */
function checkLayersComplete(rootDirectory, layers) {
  const prefixes = layers.flat().map((directory) => path.normalize(`${directory}/`));
  const unlistedFile = readdirSync(path.join(__dirname, rootDirectory), { recursive: true }).find(
    (file) => /\.tsx?$/.test(file) && !prefixes.some((prefix) => file.startsWith(prefix)),
  );
  if (unlistedFile) {
    throw new Error(`${rootDirectory}/${unlistedFile} is in no layer of eslint.config.js`);
  }
}

function createLayerZones(rootDirectory, layers) {
  checkLayersComplete(rootDirectory, layers);
  return layers.flatMap((layer, layerIndex) =>
    layer.map((directory) => ({
      target: `${rootDirectory}/${directory}`,
      from: rootDirectory,
      except: [directory, ...layers.slice(0, layerIndex).flat()],
      message: "Import from earlier layers only. eslint.config.js lists the layers.",
    })),
  );
}

const importZones = [
  ...createLayerZones(`${APP_SOURCE}/features`, FEATURE_LAYERS),
  ...createLayerZones(SHARED_SOURCE, SHARED_LAYERS),
  {
    target: ["components", "platform", "stores", "theme"].map(
      (directory) => `${APP_SOURCE}/${directory}`,
    ),
    from: `${APP_SOURCE}/features`,
  },
  {
    target: [
      "apps/mobile/app",
      ...["components", "features", "stores", "theme"].map(
        (directory) => `${APP_SOURCE}/${directory}`,
      ),
    ],
    from: [`${APP_SOURCE}/platform/browser`, `${APP_SOURCE}/platform/native`],
    message: "Only an entry point may import a platform implementation.",
  },
  {
    target: ["apps/mobile/App.tsx", "apps/mobile/index.tsx", `${APP_SOURCE}/platform/native`],
    from: `${APP_SOURCE}/platform/browser`,
    message: "The phone bundle must not include browser code.",
  },
  { target: "packages", from: "apps" },
  { target: ["apps", "packages"], from: ["benchmarks", "dev", "e2e"] },
];

const BROWSER_GLOBALS = [
  "addEventListener",
  "document",
  "getComputedStyle",
  "history",
  "HTMLElement",
  "indexedDB",
  "localStorage",
  "location",
  "matchMedia",
  "navigator",
  "sessionStorage",
  "window",
];
const WEB_BRANCH_SELECTORS = [
  ":matches(BinaryExpression, SwitchCase) > Literal[value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name=/^(web|native)$/]",
  "JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]",
];
const BROWSER_CODE_MESSAGE = "Put browser code in platform/browser, behind PlatformServices.";

/** Metro does no tree shaking. These are the imports that babel.config.js cannot narrow. */
const WHOLE_PACKAGE_IMPORTS = [
  { name: "date-fns-tz", message: "Import date-fns-tz/<function>." },
  { name: "libphonenumber-js", message: "Import libphonenumber-js/core." },
  {
    name: "lucide-react-native",
    allowTypeImports: true,
    message: "Import lucide-react-native/icons/<name>.",
  },
  {
    name: "react-native-paper",
    importNames: ["MD3DarkTheme", "MD3LightTheme"],
    message: "Paper's Babel plugin resolves this name to the whole package.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "**/.venv",
    "**/build",
    "**/dist",
    "**/expo-env.d.ts",
    "packages/shared/src/types/api.ts",
    "playwright-report",
    "test-results",
  ]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [
            { pattern: "@/**", group: "internal" },
            { pattern: "@faunaday/**", group: "external" },
          ],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // tsc reports these, and they parse every imported package.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["**/tests/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": [
        "error",
        { fixStyle: "separate-type-imports" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["packages/shared/src/**"],
    rules: {
      "no-restricted-globals": ["error", "process", ...BROWSER_GLOBALS],
      "no-restricted-imports": [
        "error",
        { patterns: ["expo", "expo-*", "node:*", "react", "react-*"] },
      ],
    },
  },
  {
    files: ["apps/mobile/*.tsx", "apps/mobile/app/**", `${APP_SOURCE}/**`],
    ignores: [`${APP_SOURCE}/platform/browser/**`],
    rules: {
      "no-restricted-globals": [
        "error",
        {
          globals: BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_CODE_MESSAGE })),
          checkGlobalObject: true,
        },
      ],
      "no-restricted-imports": ["error", { paths: WHOLE_PACKAGE_IMPORTS }],
      "no-restricted-syntax": [
        "error",
        ...WEB_BRANCH_SELECTORS.map((selector) => ({ selector, message: BROWSER_CODE_MESSAGE })),
      ],
    },
  },
  {
    // The entry point is the only module that the bundler may resolve by platform.
    files: ["**/*.{web,native}.{js,ts,tsx}"],
    ignores: ["apps/mobile/index.web.tsx"],
    rules: {
      "no-restricted-syntax": ["error", { selector: "Program", message: BROWSER_CODE_MESSAGE }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } } },
]);
