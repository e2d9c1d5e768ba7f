import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { CalendarEvent } from "./CalendarEvent";
import type { EventBlock, GridColumn } from "./eventBlocks";
import { useEventDrag, type DragHandlers } from "./useEventDrag";

export interface EventHandlers extends DragHandlers {
  onOpenAppointment: (appointmentId: string) => void;
}

interface EventLayerProps extends EventHandlers {
  column: GridColumn;
  blocks: readonly EventBlock[];
}

/** One column's blocks. They share one drag gesture, and a touch between them passes through. */
export function EventLayer({ onOpenAppointment, ...dragOptions }: EventLayerProps): ReactNode {
  const { date, columnWidth } = dragOptions.column;
  const { gesture, displayedBlocks } = useEventDrag(dragOptions);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} pointerEvents="box-none" className="absolute inset-0">
        {displayedBlocks.map((block, index) => (
          <CalendarEvent
            // FlashList requires index keys inside a cell, or it cannot recycle the cell's views.
            key={index}
            {...block}
            date={date}
            columnWidth={columnWidth}
            onOpen={onOpenAppointment}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
