import { findAppointmentStay } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { formatTime, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { parseInterval } from "@faunaday/shared/time/intervals";
import { MINUTE_MS, toInstantMs } from "@faunaday/shared/time/time";
import { compact, noop } from "es-toolkit";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { acceptPress } from "@/components/ui/doubleTap";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { useCacheSelector } from "@/stores/records";
import { shadow } from "@/theme/tokens";

import { CalendarEventBody } from "./CalendarEventBody";
import { listEventMarks } from "./eventMarks";
import { MINUTE_HEIGHT } from "./geometry";
import { LONG_PRESS_MS, type DragOffset, type EventBlock } from "./useEventDrag";

interface CalendarEventProps extends EventBlock {
  date: string;
  columnWidth: number;
  needsReassignment: boolean;
  /** Set while this block is being dragged. */
  dragOffset?: DragOffset;
  onOpen: (appointmentId: string) => void;
}

export function CalendarEvent({
  appointment,
  frame,
  date,
  columnWidth,
  needsReassignment,
  dragOffset,
  onOpen,
}: CalendarEventProps): ReactNode {
  const summary = useAppointmentSummary(appointment);
  const { startMs, endMs } = parseInterval(appointment);
  const offsetMs = (dragOffset?.minutes ?? 0) * MINUTE_MS;
  const timeRange = formatTimeRange(
    { start: startMs + offsetMs, end: endMs + offsetMs },
    summary.timezone,
  );

  const stayKind = useCacheSelector(
    (cache) => findAppointmentStay(cache, appointment, summary.timezone)?.kind,
  );
  const marks = listEventMarks(appointment, summary, { needsReassignment, stayKind });
  const label = compact([
    summary.animal?.name,
    timeRange,
    ...summary.treatments.map((treatment) => treatment.name),
    summary.staffName && t("appointments.withStaff", { staffName: summary.staffName }),
    ...marks.map((mark) => mark.label),
  ]).join(", ");
  const dragStyle = dragOffset && {
    zIndex: 10,
    transform: [
      { translateX: dragOffset.columnDelta * columnWidth },
      { translateY: dragOffset.minutes * MINUTE_HEIGHT },
    ],
  };

  return (
    <>
      {dragStyle && (
        <View
          className="absolute rounded-[10px]"
          style={[frame, dragStyle, { boxShadow: shadow.floating }]}
        />
      )}
      <Pressable
        role="button"
        aria-label={label}
        className="absolute overflow-hidden rounded-[10px] bg-surface active:opacity-80"
        style={[frame, dragStyle]}
        delayLongPress={LONG_PRESS_MS - 50}
        // A handler makes Pressable skip onPress when the long press ends.
        onLongPress={noop}
        onPress={(event) => {
          if (acceptPress(event)) onOpen(appointment.id);
        }}
      >
        <CalendarEventBody
          appointment={appointment}
          summary={summary}
          timeRange={timeRange}
          startTime={formatTime(startMs + offsetMs, summary.timezone)}
          marks={marks}
          frame={frame}
          isDragged={dragOffset !== undefined}
          hiddenMinutes={
            Math.max(0, toInstantMs(date, "00:00", summary.timezone) - startMs) / MINUTE_MS
          }
        />
      </Pressable>
    </>
  );
}
