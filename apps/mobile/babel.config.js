const path = require("node:path");

const sources = ["app", "src"].map((directory) => path.join(__dirname, directory));

module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  env: {
    production: { plugins: ["react-native-paper/babel"] },
    // babel-preset-expo applies React Compiler only under Metro.
    test: { plugins: [["babel-plugin-react-compiler", { sources }]] },
  },
};
