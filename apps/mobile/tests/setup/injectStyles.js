// NativeWind skips component registration when NODE_ENV is "test".
require("react-native-css-interop/dist/runtime/components");
require("react-native-css-interop/dist/runtime/native/styles").injectData(
  require("../../.expo/native-styles.json"),
);
