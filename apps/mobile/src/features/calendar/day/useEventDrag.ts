import { SLOT_STEP_MINUTES } from "@faunaday/shared/rules/appointments";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { MINUTE_HEIGHT } from "./geometry";

export const LONG_PRESS_MS = 350;

export interface DragOffset {
  minutes: number;
  columnCount: number;
}

interface EventDragOptions {
  columnWidth: number;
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

/** A long press and drag, snapped to columns and slots. dragOffset is undefined between drags. */
export function useEventDrag({ columnWidth, onDragChange, onDrop }: EventDragOptions): {
  gesture: PanGesture;
  dragOffset?: DragOffset;
} {
  const [dragOffset, setDragOffset] = useState<DragOffset>();
  usePreventBrowserScroll(dragOffset !== undefined);

  function snapTranslation({
    translationX,
    translationY,
  }: {
    translationX: number;
    translationY: number;
  }): DragOffset {
    return {
      minutes: Math.round(translationY / MINUTE_HEIGHT / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES,
      columnCount: Math.round(translationX / columnWidth),
    };
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      setDragOffset(snapTranslation(event));
      onDragChange(true);
    })
    .onUpdate((event) => setDragOffset(snapTranslation(event)))
    .onEnd((event, isCompleted) => {
      setDragOffset(undefined);
      onDragChange(false);
      if (isCompleted) onDrop(snapTranslation(event));
    });

  return { gesture, dragOffset };
}
