import type { FlashListRef } from "@shopify/flash-list";
import { clamp } from "es-toolkit";
import { useState, type RefObject } from "react";
import type { ScrollView, View } from "react-native";
import type { PanGestureHandlerEventPayload } from "react-native-gesture-handler";
import { createStore, type StoreApi } from "zustand";

import { GRID_HEIGHT, GUTTER_WIDTH } from "./geometry";

/** The distance from an edge of the grid at which a drag starts auto-scrolling. */
const EDGE_ZONE_SIZE = 28;
const SCROLL_STEP = 12;

export interface ScrollOffset {
  x: number;
  y: number;
}

export interface GridScroll {
  /** A store, so that scrolling does not render the grid. */
  offsetStore: StoreApi<ScrollOffset>;
  /** Scrolls one step if the pointer has been dragged to an edge. */
  scrollTowardPointer: (pointer: PanGestureHandlerEventPayload) => void;
}

interface GridScrollOptions {
  viewportRef: RefObject<View | null>;
  hoursRef: RefObject<ScrollView | null>;
  columnsRef: RefObject<FlashListRef<string> | null>;
  contentWidth: number;
}

/** Returns 0 unless position is in an edge zone and translation points toward that edge. */
function getScrollStep(position: number, translation: number, min: number, max: number): number {
  if (position < min + EDGE_ZONE_SIZE && translation < -SCROLL_STEP) return -SCROLL_STEP;
  return position > max - EDGE_ZONE_SIZE && translation > SCROLL_STEP ? SCROLL_STEP : 0;
}

/** Auto-scrolls the grid during a drag. */
export function useGridScroll({
  viewportRef,
  hoursRef,
  columnsRef,
  contentWidth,
}: GridScrollOptions): GridScroll {
  const [offsetStore] = useState(() => createStore<ScrollOffset>(() => ({ x: 0, y: 0 })));

  return {
    offsetStore,

    scrollTowardPointer({ absoluteX, absoluteY, translationX, translationY }) {
      viewportRef.current?.measure((_x, _y, width, height, left, top) => {
        const { x, y } = offsetStore.getState();
        const stepX = getScrollStep(absoluteX, translationX, left + GUTTER_WIDTH, left + width);
        const stepY = getScrollStep(absoluteY, translationY, top, top + height);
        const maxX = Math.max(0, GUTTER_WIDTH + contentWidth - width);
        const maxY = Math.max(y, GRID_HEIGHT - height);
        if (stepX)
          columnsRef.current?.scrollToOffset({
            offset: clamp(x + stepX, 0, maxX),
            animated: false,
          });
        if (stepY) hoursRef.current?.scrollTo({ y: clamp(y + stepY, 0, maxY), animated: false });
      });
    },
  };
}
