import { SLOT_STEP_MINUTES } from "@faunaday/shared/rules/appointments";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import { MINUTE_HEIGHT } from "./geometry";
import type { GridScroll, ScrollOffset } from "./useGridScroll";

export const LONG_PRESS_MS = 350;
const SCROLL_INTERVAL_MS = 32;

export interface DragOffset {
  minutes: number;
  columnCount: number;
}

interface Drag {
  pointer: PanGestureHandlerEventPayload;
  startScrollOffset: ScrollOffset;
  scrollOffset: ScrollOffset;
}

interface EventDragOptions {
  columnWidth: number;
  gridScroll: GridScroll;
  onDragChange: (isDragging: boolean) => void;
  onDrop: (offset: DragOffset) => void;
}

/** A browser would otherwise turn the drag of a finger into a scroll, and cancel the gesture. */
function usePreventBrowserScroll(isDragging: boolean): void {
  useEffect(() => {
    if (!isDragging || Platform.OS !== "web") return;
    const preventScroll = (event: TouchEvent): void => event.preventDefault();
    document.addEventListener("touchmove", preventScroll, { passive: false });
    return () => document.removeEventListener("touchmove", preventScroll);
  }, [isDragging]);
}

function snapDrag(
  { pointer, startScrollOffset, scrollOffset }: Drag,
  columnWidth: number,
): DragOffset {
  const distanceX = pointer.translationX + scrollOffset.x - startScrollOffset.x;
  const distanceY = pointer.translationY + scrollOffset.y - startScrollOffset.y;
  return {
    minutes: Math.round(distanceY / MINUTE_HEIGHT / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES,
    columnCount: Math.round(distanceX / columnWidth),
  };
}

/** A long press and drag, snapped to columns and slots. dragOffset is undefined between drags. */
export function useEventDrag({ columnWidth, gridScroll, onDragChange, onDrop }: EventDragOptions): {
  gesture: PanGesture;
  dragOffset?: DragOffset;
} {
  const [drag, setDrag] = useState<Drag>();
  const isDragging = drag !== undefined;
  usePreventBrowserScroll(isDragging);

  function updateDrag(changes: Partial<Drag>): void {
    setDrag((currentDrag) => currentDrag && { ...currentDrag, ...changes });
  }

  const scrollGrid = useEffectEvent(() => {
    if (!drag) return;
    gridScroll.scrollTowardPointer(drag.pointer);
    const scrollOffset = gridScroll.getOffset();
    if (scrollOffset !== drag.scrollOffset) updateDrag({ scrollOffset });
  });
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollGrid(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((pointer) => {
      const scrollOffset = gridScroll.getOffset();
      setDrag({ pointer, startScrollOffset: scrollOffset, scrollOffset });
      onDragChange(true);
    })
    .onUpdate((pointer) => updateDrag({ pointer }))
    .onEnd((pointer, isCompleted) => {
      setDrag(undefined);
      onDragChange(false);
      if (drag && isCompleted) onDrop(snapDrag({ ...drag, pointer }, columnWidth));
    });

  return { gesture, dragOffset: drag && snapDrag(drag, columnWidth) };
}
