import { formatTime, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { parseInterval } from "@faunaday/shared/time/intervals";
import { MINUTE_MS, toInstantMs } from "@faunaday/shared/time/time";
import { compact, noop } from "es-toolkit";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { acceptPress } from "@/components/ui/doubleTap";
import { shadow } from "@/theme/tokens";

import { CalendarEventBody } from "./CalendarEventBody";
import { MINUTE_HEIGHT } from "./geometry";
import { LONG_PRESS_MS, type DisplayedBlock } from "./useEventDrag";

interface CalendarEventProps extends DisplayedBlock {
  date: string;
  columnWidth: number;
  onOpen: (appointmentId: string) => void;
}

export function CalendarEvent({
  appointment,
  summary,
  marks,
  frame,
  date,
  columnWidth,
  dragOffset,
  onOpen,
}: CalendarEventProps): ReactNode {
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
        className="absolute overflow-hidden rounded-[10px] bg-surface pl-2.5 pr-0.5 pt-[3px] active:opacity-80"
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
