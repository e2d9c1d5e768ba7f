import { positionAppointments } from "@faunaday/shared/domains/scheduling/selectors/staffColumns";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useActiveLocation } from "@/stores/workspace";

import { CalendarEvent } from "./CalendarEvent";
import { getEventFrame } from "./geometry";
import { useEventDrag, type DragHandlers } from "./useEventDrag";

export interface EventHandlers extends DragHandlers {
  onOpenAppointment: (appointmentId: string) => void;
}

interface EventLayerProps extends EventHandlers {
  appointments: readonly AppointmentRead[];
  /** The ids of the appointments that overlap time off. */
  reassignmentIds: readonly string[];
  date: string;
  columnWidth: number;
}

/** One column's blocks. They share one drag gesture, and a touch between them passes through. */
export function EventLayer({
  appointments,
  reassignmentIds,
  date,
  columnWidth,
  onOpenAppointment,
  ...dragHandlers
}: EventLayerProps): ReactNode {
  const { timezone } = useActiveLocation();
  const blocks = positionAppointments(appointments, date, timezone).map((position) => ({
    appointment: position.appointment,
    frame: getEventFrame(position, columnWidth),
  }));
  const { gesture, drag } = useEventDrag({ blocks, columnWidth, ...dragHandlers });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} pointerEvents="box-none" className="absolute inset-0">
        {(drag?.blocks ?? blocks).map((block) => (
          <CalendarEvent
            key={block.appointment.id}
            {...block}
            date={date}
            needsReassignment={reassignmentIds.includes(block.appointment.id)}
            columnWidth={columnWidth}
            dragOffset={block === drag?.draggedBlock ? drag.offset : undefined}
            onOpen={onOpenAppointment}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
