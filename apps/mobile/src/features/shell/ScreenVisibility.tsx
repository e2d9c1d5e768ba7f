import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

/**
 * freezeOnBlur has no effect on the web. There, a screen out of view keeps its layout for its
 * return, but is neither painted nor focusable.
 */
export function ScreenVisibility({ children }: PropsWithChildren): ReactNode {
  const hiddenClassName = useIsFocused() ? "" : "web:[content-visibility:hidden]";
  return <View className={`flex-1 ${hiddenClassName}`}>{children}</View>;
}
