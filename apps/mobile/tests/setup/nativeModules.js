jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// @shopify/flash-list/jestSetup in 2.0.2 replaces FlashList with undefined, so only measurement is mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// Its Android modules throw on import when there is no native binary.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// It extends a native class on import.
jest.mock("expo-video", () => {
  const player = { status: "readyToPlay", play: jest.fn(), addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: jest.fn(() => player), VideoView: "VideoView" };
});

// support/nativeDevice.ts implements these.
jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
}));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light", Medium: "medium" },
  NotificationFeedbackType: { Error: "error" },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker");
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{}]),
  getLocales: () => [{ languageTag: "en-GB" }],
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
