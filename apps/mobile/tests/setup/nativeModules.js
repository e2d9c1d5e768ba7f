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
