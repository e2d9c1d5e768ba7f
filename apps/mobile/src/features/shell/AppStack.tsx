import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Dimensions } from "react-native";

import { useRuntime } from "@/stores/runtime";

import { ScreenVisibility } from "./ScreenVisibility";

const TABLET_MIN_SIDE_LENGTH = 600;

/** Screens draw their own headers, and stop rendering while they are out of view. */
export function AppStack(): ReactNode {
  const { screenPresentation } = useRuntime().services;
  const { width, height } = Dimensions.get("screen");
  return (
    <Stack
      screenLayout={({ children }) => <ScreenVisibility>{children}</ScreenVisibility>}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        presentation: screenPresentation,
        // On a phone in landscape, the keyboard leaves no room for a form.
        orientation: Math.min(width, height) < TABLET_MIN_SIDE_LENGTH ? "portrait_up" : "default",
        // From iOS 26 a swipe anywhere goes back by default, which competes with sliders and pagers.
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
