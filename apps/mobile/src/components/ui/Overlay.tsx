import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from "react";
import { BackHandler, Keyboard, Modal, Platform, View } from "react-native";
import { Portal } from "react-native-paper";

import { ThemeVariables } from "@/theme/ThemeVariables";

interface OverlayProps extends PropsWithChildren {
  label: string;
  onDismiss: () => void;
}

/** A portal, not a native modal: iOS cannot open a picker or a second modal while one is closing. */
function PhoneOverlay({ onDismiss, children }: OverlayProps): ReactNode {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View aria-modal className="flex-1" onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </Portal>
  );
}

/** In a browser, Modal traps focus and closes on Escape. It renders outside the theme's root. */
function BrowserOverlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <ThemeVariables>{children}</ThemeVariables>
    </Modal>
  );
}

export const Overlay = Platform.OS === "web" ? BrowserOverlay : PhoneOverlay;
