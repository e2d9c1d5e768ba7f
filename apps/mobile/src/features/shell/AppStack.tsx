import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** Screens draw their own headers, and stop rendering while they are out of view. */
export function AppStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />;
}
