import { useScrollToTop } from "expo-router";
import { useRef, type ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { useRefreshControl } from "./useRefreshControl";

/** Leaves room for a button under the focused input. */
const KEYBOARD_CLEARANCE = 72;

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Scrolls a focused input above the keyboard. */
  hasTextInput?: boolean;
}

/** The counterpart of VirtualList for content of bounded length. */
export function ScreenScrollView({ hasTextInput, ...props }: ScreenScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollProps: ScrollViewProps = {
    refreshControl: useRefreshControl(),
    keyboardShouldPersistTaps: "handled",
    ...props,
  };
  useScrollToTop(scrollViewRef);

  return hasTextInput ? (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      {...scrollProps}
    />
  ) : (
    <ScrollView ref={scrollViewRef} {...scrollProps} />
  );
}
