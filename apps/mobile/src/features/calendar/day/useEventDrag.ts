import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

import { useRuntime } from "@/stores/runtime";

import { containsPoint, MINUTE_HEIGHT, type EventFrame } from "./geometry";
import type { GridScroll, ScrollOffset } from "./useGridScroll";

export const LONG_PRESS_MS = 350;
const SCROLL_INTERVAL_MS = 32;

export interface DragOffset {
  minutes: number;
  columnDelta: number;
}

export interface EventBlock {
  appointment: AppointmentRead;
  frame: EventFrame;
}

export interface DragHandlers {
  gridScroll: GridScroll;
  /** Receives the dragged appointment's staffUserId, and undefined when the drag ends. */
  onDragChange: (staffUserId: string | undefined) => void;
  onDrop: (appointment: AppointmentRead, offset: DragOffset) => void;
}

interface Drag {
  /** As at the start of the drag, so that a colleague's change cannot reorder them under the finger. */
  blocks: readonly EventBlock[];
  draggedBlock: EventBlock;
  pointer: PanGestureHandlerEventPayload;
  startScrollOffset: ScrollOffset;
  scrollOffset: ScrollOffset;
}

interface EventDragOptions extends DragHandlers {
  blocks: readonly EventBlock[];
  columnWidth: number;
}

function snapDrag(
  { pointer, startScrollOffset, scrollOffset }: Drag,
  columnWidth: number,
): DragOffset {
  const distanceX = pointer.translationX + scrollOffset.x - startScrollOffset.x;
  const distanceY = pointer.translationY + scrollOffset.y - startScrollOffset.y;
  return {
    minutes: Math.round(distanceY / MINUTE_HEIGHT / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES,
    columnDelta: Math.round(distanceX / columnWidth),
  };
}

/** A long press and drag of one of blocks, snapped to columns and slots. */
export function useEventDrag({
  blocks,
  columnWidth,
  gridScroll,
  onDragChange,
  onDrop,
}: EventDragOptions): {
  gesture: PanGesture;
  drag?: Drag & { offset: DragOffset };
} {
  const { services } = useRuntime();
  // After a stall of the JavaScript thread, onBegin and onStart arrive with no render between them.
  const pressedAppointmentIdRef = useRef<string>(undefined);
  const [drag, setDrag] = useState<Drag>();
  const isDragging = drag !== undefined;

  useEffect(() => {
    if (isDragging) return services.suspendTouchScroll?.();
  }, [isDragging, services]);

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

  // The block is chosen on touch, because the finger may drift off it during the long press.
  const recordPress = useLatestCallback((pointer: PanGestureHandlerEventPayload) => {
    const pressedBlock = blocks.find(({ frame }) => containsPoint(frame, pointer));
    pressedAppointmentIdRef.current = pressedBlock?.appointment.id;
  });
  const startDrag = useLatestCallback((pointer: PanGestureHandlerEventPayload) => {
    const draggedBlock = blocks.find(
      ({ appointment }) => appointment.id === pressedAppointmentIdRef.current,
    );
    if (!draggedBlock) return;
    const scrollOffset = gridScroll.getOffset();
    setDrag({ blocks, draggedBlock, pointer, startScrollOffset: scrollOffset, scrollOffset });
    onDragChange(draggedBlock.appointment.staffUserId);
  });

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(recordPress)
    .onStart(startDrag)
    .onUpdate((pointer) => updateDrag({ pointer }))
    .onEnd((pointer, isCompleted) => {
      setDrag(undefined);
      onDragChange(undefined);
      if (drag && isCompleted)
        onDrop(drag.draggedBlock.appointment, snapDrag({ ...drag, pointer }, columnWidth));
    });

  return { gesture, drag: drag && { ...drag, offset: snapDrag(drag, columnWidth) } };
}
