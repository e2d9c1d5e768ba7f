import { useIsFocused } from "expo-router";

import HomeRoute from "../../app/(signed-in)/(workspace)/(tabs)/index";

/** Home is mounted under every other screen, where it would take most of a test's time. */
function FocusedHomeRoute() {
  return useIsFocused() && <HomeRoute />;
}

export const TEST_ROUTES = {
  appDir: "app",
  overrides: { "(signed-in)/(workspace)/(tabs)/index": FocusedHomeRoute },
};
