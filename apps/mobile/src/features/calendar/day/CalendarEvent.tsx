import { formatTime, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { LanePosition, MinuteRange } from "@faunaday/shared/rules/dayLayout";
import { parseInterval } from "@faunaday/shared/rules/intervals";
import { MINUTE_MS, toInstantMs } from "@faunaday/shared/rules/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { compact, isEqual, noop } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { shadow } from "@/theme/tokens";

import { CalendarEventBody, listEventMarks } from "./CalendarEventBody";
import { getRangeStyle } from "./DayBackground";
import { MINUTE_HEIGHT } from "./geometry";
import type { DropHandler } from "./useAppointmentDrop";
import { LONG_PRESS_MS, useEventDrag } from "./useEventDrag";
import type { GridScroll } from "./useGridScroll";

const EVENT_MARGIN = 3;

export interface CalendarEventHandlers {
  gridScroll: GridScroll;
  onOpenAppointment: (appointmentId: string) => void;
  /** Receives the dragged appointment's staffUserId, and undefined when the drag ends. */
  onDragChange: (staffUserId: string | undefined) => void;
  onDrop: DropHandler;
}

interface CalendarEventProps extends CalendarEventHandlers {
  appointment: AppointmentRead;
  position: MinuteRange & LanePosition;
  date: string;
  columnWidth: number;
}

export const CalendarEvent = memo(function CalendarEvent({
  appointment,
  position,
  date,
  columnWidth,
  gridScroll,
  onOpenAppointment,
  onDragChange,
  onDrop,
}: CalendarEventProps): ReactNode {
  const summary = useAppointmentSummary(appointment);
  const { gesture, dragOffset } = useEventDrag({
    columnWidth,
    gridScroll,
    onDragChange: (isDragging) => onDragChange(isDragging ? appointment.staffUserId : undefined),
    onDrop: (offset) => onDrop(appointment, offset),
  });
  const { top, height } = getRangeStyle(position);
  const laneWidth = (columnWidth - EVENT_MARGIN) / position.laneCount;
  const { startMs, endMs } = parseInterval(appointment);
  const offsetMs = (dragOffset?.minutes ?? 0) * MINUTE_MS;
  const timeRange = formatTimeRange(
    { start: startMs + offsetMs, end: endMs + offsetMs },
    summary.timezone,
  );

  const label = compact([
    summary.animal?.name,
    timeRange,
    ...summary.treatments.map((treatment) => treatment.name),
    summary.staffName && t("appointments.withStaff", { staffName: summary.staffName }),
    ...listEventMarks(appointment, summary).map((mark) => mark.label),
  ]).join(", ");
  const dragStyle = dragOffset && {
    zIndex: 10,
    boxShadow: shadow.floating,
    transform: [
      { translateX: dragOffset.columnCount * columnWidth },
      { translateY: dragOffset.minutes * MINUTE_HEIGHT },
    ],
  };

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        className="absolute rounded-[10px]"
        style={[
          {
            top: top + 1,
            height: height - 2,
            left: position.laneIndex * laneWidth + EVENT_MARGIN,
            width: laneWidth - EVENT_MARGIN - 1,
          },
          dragStyle,
        ]}
      >
        <Pressable
          role="button"
          aria-label={label}
          className="flex-1 overflow-hidden rounded-[10px] bg-surface active:opacity-80"
          delayLongPress={LONG_PRESS_MS - 50}
          // A handler makes Pressable skip onPress when the long press ends.
          onLongPress={noop}
          onPress={() => onOpenAppointment(appointment.id)}
        >
          <CalendarEventBody
            appointment={appointment}
            summary={summary}
            timeRange={timeRange}
            startTime={formatTime(startMs + offsetMs, summary.timezone)}
            width={laneWidth}
            hiddenMinutes={
              Math.max(0, toInstantMs(date, "00:00", summary.timezone) - startMs) / MINUTE_MS
            }
          />
        </Pressable>
      </View>
    </GestureDetector>
  );
}, isEqual);
