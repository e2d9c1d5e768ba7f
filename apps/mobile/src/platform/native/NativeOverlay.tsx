import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { Portal } from "react-native-paper";

import { useOverlayRegistration } from "@/components/ui/OverlayHost";

import type { OverlayProps } from "../PlatformServices";

/** A portal, not a native modal: iOS cannot open a picker or a second modal while one is closing. */
export function NativeOverlay({ isOpen = true, onDismiss, children }: OverlayProps): ReactNode {
  useOverlayRegistration(isOpen);
  useEffect(() => Keyboard.dismiss(), []);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // Freezing a blurred screen removes its portal and cleans up its layout effects, but no others.
  useLayoutEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <Portal>
      <View
        aria-modal
        pointerEvents={isOpen ? "auto" : "box-only"}
        className="flex-1"
        onAccessibilityEscape={onDismiss}
      >
        {children}
      </View>
    </Portal>
  );
}
