import { SLOT_STEP_MINUTES } from "@faunaday/shared/domains/scheduling/rules/appointments";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useEffect, useEffectEvent, useState } from "react";
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from "react-native-gesture-handler";

import { useRuntime } from "@/stores/runtime";

import { useSetIsRaised } from "./ColumnCell";
import type { EventBlock, GridColumn } from "./eventBlocks";
import { containsPoint, MINUTE_HEIGHT } from "./geometry";
import { useDragHaptics } from "./useDragHaptics";
import type { GridScroll, ScrollOffset } from "./useGridScroll";

export const LONG_PRESS_MS = 350;
const SCROLL_INTERVAL_MS = 32;

export interface DragOffset {
  minutes: number;
  columnDelta: number;
}

export interface DisplayedBlock extends EventBlock {
  /** Set while the block is dragged. It is relative to the column that renders the block. */
  dragOffset?: DragOffset;
}

interface DropTarget {
  columnIndex: number;
  offsetMinutes: number;
}

export interface DragHandlers {
  gridScroll: GridScroll;
  onDrop: (appointment: AppointmentRead, target: DropTarget) => void;
}

/** A snapshot, because a remote change or FlashList's recycling can replace the column's props. */
interface Press {
  block: EventBlock;
  blockIndex: number;
  columnIndex: number;
}

interface Drag extends Press {
  pointer: PanGestureHandlerEventPayload;
  startScrollOffset: ScrollOffset;
  scrollOffset: ScrollOffset;
}

interface EventDragOptions extends DragHandlers {
  column: GridColumn;
  blocks: readonly EventBlock[];
}

function snapDrag(
  { columnIndex, pointer, startScrollOffset, scrollOffset }: Drag,
  columnWidth: number,
): DropTarget {
  const distanceX = pointer.translationX + scrollOffset.x - startScrollOffset.x;
  const distanceY = pointer.translationY + scrollOffset.y - startScrollOffset.y;
  return {
    columnIndex: columnIndex + Math.round(distanceX / columnWidth),
    offsetMinutes: Math.round(distanceY / MINUTE_HEIGHT / SLOT_STEP_MINUTES) * SLOT_STEP_MINUTES,
  };
}

/** The dragged block keeps its index, so that the view under the pointer stays mounted. */
function insertDraggedBlock(
  blocks: readonly EventBlock[],
  drag: Drag,
  column: GridColumn,
): DisplayedBlock[] {
  const { columnIndex, offsetMinutes } = snapDrag(drag, column.columnWidth);
  const dragOffset = { minutes: offsetMinutes, columnDelta: columnIndex - column.columnIndex };
  const displayedBlocks: DisplayedBlock[] = blocks.filter(
    ({ appointment }) => appointment.id !== drag.block.appointment.id,
  );
  displayedBlocks.splice(drag.blockIndex, 0, { ...drag.block, dragOffset });
  return displayedBlocks;
}

/** A long press and drag of one of a column's blocks, snapped to columns and slots. */
export function useEventDrag({ column, blocks, gridScroll, onDrop }: EventDragOptions): {
  gesture: PanGesture;
  displayedBlocks: readonly DisplayedBlock[];
} {
  const { services } = useRuntime();
  const setIsRaised = useSetIsRaised();
  const [press, setPress] = useState<Press>();
  const [drag, setDrag] = useState<Drag>();
  const { columnIndex, columnWidth } = column;
  const isDragging = drag !== undefined;
  const target = drag && snapDrag(drag, columnWidth);
  useDragHaptics(target && `${target.columnIndex}:${target.offsetMinutes}`);

  useEffect(() => {
    if (isDragging) return services.suspendTouchScroll?.();
  }, [isDragging, services]);

  function updateDrag(changes: Partial<Drag>): void {
    setDrag((currentDrag) => currentDrag && { ...currentDrag, ...changes });
  }

  const scrollGrid = useEffectEvent(() => {
    if (!drag) return;
    gridScroll.scrollTowardPointer(drag.pointer);
    const scrollOffset = gridScroll.offsetStore.getState();
    if (scrollOffset !== drag.scrollOffset) updateDrag({ scrollOffset });
  });
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollGrid(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  // Hit-tests on pointer down, because the pointer can leave the block during the long press.
  function recordPress(pointer: PanGestureHandlerEventPayload): void {
    const blockIndex = blocks.findIndex(({ frame }) => containsPoint(frame, pointer));
    const block = blocks[blockIndex];
    setPress(block && { block, blockIndex, columnIndex });
  }

  function startDrag(pointer: PanGestureHandlerEventPayload): void {
    const scrollOffset = gridScroll.offsetStore.getState();
    setDrag(press && { ...press, pointer, startScrollOffset: scrollOffset, scrollOffset });
    setIsRaised(true);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(recordPress)
    .onStart(startDrag)
    .onUpdate((pointer) => updateDrag({ pointer }))
    .onEnd((pointer, isCompleted) => {
      setDrag(undefined);
      setIsRaised(false);
      if (drag && isCompleted)
        onDrop(drag.block.appointment, snapDrag({ ...drag, pointer }, columnWidth));
    });

  return { gesture, displayedBlocks: drag ? insertDraggedBlock(blocks, drag, column) : blocks };
}
