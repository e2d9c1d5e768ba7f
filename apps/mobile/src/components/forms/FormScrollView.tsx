import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentWidth } from "@/theme/tokens";

import { SCREEN_CONTENT_STYLE } from "../layout/Screen";

// Keeps the focused input, and its error, above the FormFooter on top of the keyboard.
const KEYBOARD_CLEARANCE = 120;

export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View style={[SCREEN_CONTENT_STYLE, { maxWidth: contentWidth.form }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
