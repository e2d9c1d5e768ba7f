import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useEffect, useEffectEvent, useState } from "react";
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import { useRuntime } from "@/stores/runtime";

import { containsPoint, MINUTE_HEIGHT, type EventFrame } from "./geometry";
import { useDragHaptics } from "./useDragHaptics";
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
  /** A snapshot from the start of the drag, so that a remote change cannot move them during it. */
  blocks: readonly EventBlock[];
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

/** A long press and drag of one of a column's blocks, snapped to columns and slots. */
export function useEventDrag({
  blocks,
  columnWidth,
  gridScroll,
  onDragChange,
  onDrop,
}: EventDragOptions): {
  gesture: PanGesture;
  drag?: Drag & { draggedBlock?: EventBlock; offset: DragOffset };
} {
  const { services } = useRuntime();
  const [pressedAppointmentId, setPressedAppointmentId] = useState<string>();
  const [drag, setDrag] = useState<Drag>();
  const draggedBlock = drag?.blocks.find(
    ({ appointment }) => appointment.id === pressedAppointmentId,
  );
  const isDragging = drag !== undefined;
  const offset = drag && draggedBlock && snapDrag(drag, columnWidth);
  useDragHaptics(offset && `${offset.columnDelta}:${offset.minutes}`);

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

  // Hit-tests on pointer down, because the pointer can leave the block during the long press.
  function recordPress(pointer: PanGestureHandlerEventPayload): void {
    const pressedBlock = blocks.find(({ frame }) => containsPoint(frame, pointer));
    setPressedAppointmentId(pressedBlock?.appointment.id);
  }

  function startDrag(pointer: PanGestureHandlerEventPayload): void {
    const scrollOffset = gridScroll.getOffset();
    setDrag({ blocks, pointer, startScrollOffset: scrollOffset, scrollOffset });
    onDragChange(blocks[0]?.appointment.staffUserId);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(recordPress)
    .onStart(startDrag)
    .onUpdate((pointer) => updateDrag({ pointer }))
    .onEnd((pointer, isCompleted) => {
      setDrag(undefined);
      onDragChange(undefined);
      if (drag && draggedBlock && isCompleted)
        onDrop(draggedBlock.appointment, snapDrag({ ...drag, pointer }, columnWidth));
    });

  return { gesture, drag: drag && { ...drag, draggedBlock, offset: snapDrag(drag, columnWidth) } };
}
