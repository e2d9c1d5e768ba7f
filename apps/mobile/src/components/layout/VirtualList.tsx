import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { useRefreshControl } from "./useRefreshControl";

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** The base of every list: a pull refreshes it, and pressing the active tab scrolls it to its top. */
export function VirtualList<Item>({ scrollResetKey, ...props }: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = useRefreshControl();

  // FlashList's own scrollToTop is not animated by default.
  useScrollToTop(useRef({ scrollToTop: () => listRef.current?.scrollToTop({ animated: true }) }));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // It would keep the old offset when a search replaces the rows, or a section appears above.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
    />
  );
}
