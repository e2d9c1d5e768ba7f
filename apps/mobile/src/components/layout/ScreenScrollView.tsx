import { useScrollToTop } from "expo-router";
import { useRef, type ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useRefreshControl } from "./useRefreshControl";

/** The counterpart of VirtualList for content of bounded length. */
export function ScreenScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl();
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
