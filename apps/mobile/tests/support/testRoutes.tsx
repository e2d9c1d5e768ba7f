import { useIsFocused } from "expo-router";

/** Home is mounted under every other screen, where loading and rendering it would dominate a test. */
function FocusedHomeRoute() {
  if (!useIsFocused()) return null;
  const HomeRoute = jest.requireActual("../../app/(signed-in)/(workspace)/(tabs)/index").default;
  return <HomeRoute />;
}

export const TEST_ROUTES = {
  appDir: "app",
  overrides: { "(signed-in)/(workspace)/(tabs)/index": FocusedHomeRoute },
};
