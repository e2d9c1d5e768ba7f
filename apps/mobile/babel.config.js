const path = require("node:path");

const sources = ["app", "src"].map((directory) => path.join(__dirname, directory));

const TOOLKIT_CATEGORIES = [
  "array",
  "error",
  "function",
  "math",
  "object",
  "predicate",
  "promise",
  "string",
  "util",
];
/** The exports whose module has a different name. */
const TOOLKIT_MODULE_NAMES = {
  assert: "invariant",
  isJSONArray: "isJSONValue",
  isJSONObject: "isJSONValue",
  Mutex: "mutex",
  Queue: "queue",
  Semaphore: "semaphore",
};

function getToolkitPath(exportName) {
  const category = TOOLKIT_CATEGORIES.find((name) => exportName in require(`es-toolkit/${name}`));
  return `es-toolkit/${category}/${TOOLKIT_MODULE_NAMES[exportName] ?? exportName}`;
}

module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  env: {
    production: {
      // Metro does no tree shaking, so an import from a package's index is rewritten to its module.
      plugins: [
        "react-native-paper/babel",
        [
          "transform-imports",
          {
            "date-fns": { transform: (name) => `date-fns/${name}`, skipDefaultConversion: true },
            "es-toolkit": { transform: getToolkitPath, skipDefaultConversion: true },
          },
        ],
      ],
    },
    // babel-preset-expo applies React Compiler only under Metro.
    test: { plugins: [["babel-plugin-react-compiler", { sources }]] },
  },
};
