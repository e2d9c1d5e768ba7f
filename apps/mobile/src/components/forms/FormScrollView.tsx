import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { contentWidth } from "@/theme/tokens";

import { ErrorViewsContext, useErrorScroll } from "../layout/errorScroll";
import { SCREEN_CONTENT_STYLE } from "../layout/Screen";

// Keeps the focused input, and its error, above the FormFooter on top of the keyboard.
const KEYBOARD_CLEARANCE = 120;

export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const errorViews = useErrorScroll(scrollViewRef, contentRef);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[SCREEN_CONTENT_STYLE, { maxWidth: contentWidth.form }]}
      >
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
