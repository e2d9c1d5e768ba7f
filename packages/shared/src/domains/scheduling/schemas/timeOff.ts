import { z } from "zod";

import { clockTimeField, dateField, shortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { TimeInterval } from "../../../time/intervals";
import { addDays, toClockTime, toInstantMs, toLocalDate } from "../../../time/time";
import type { TimeOffRead } from "../../../types/api";

/** The staffUserId input of a closure, which applies to everyone. */
export const WHOLE_LOCATION = "";

const timeOffFields = z.object({
  staffUserId: z.string(),
  isAllDay: z.boolean(),
  startDate: dateField,
  startTime: clockTimeField,
  endDate: dateField,
  endTime: clockTimeField,
  reason: shortTextField,
});

export type TimeOffValues = z.output<typeof timeOffFields>;

export function getTimeOffInterval(values: TimeOffValues, timezone: string): TimeInterval {
  return {
    startMs: toInstantMs(values.startDate, values.isAllDay ? "00:00" : values.startTime, timezone),
    endMs: toInstantMs(values.endDate, values.isAllDay ? "24:00" : values.endTime, timezone),
  };
}

export const timeOffSchema = timeOffFields.refine(
  ({ isAllDay, startDate, startTime, endDate, endTime }) =>
    startDate < endDate || (startDate === endDate && (isAllDay || startTime < endTime)),
  { path: ["endDate"], message: t("timeOff.endBeforeStart") },
);

export function getTimeOffInput(
  timeOff: Pick<TimeOffRead, "staffUserId" | "start" | "end" | "reason">,
  timezone: string,
): TimeOffValues {
  const startTime = toClockTime(timeOff.start, timezone);
  const endTime = toClockTime(timeOff.end, timezone);
  const isAllDay = startTime === "00:00" && endTime === "00:00";
  return {
    staffUserId: timeOff.staffUserId ?? WHOLE_LOCATION,
    isAllDay,
    startDate: toLocalDate(timeOff.start, timezone),
    startTime: isAllDay ? "12:00" : startTime,
    endDate: addDays(toLocalDate(timeOff.end, timezone), isAllDay ? -1 : 0),
    endTime: isAllDay ? "13:00" : endTime,
    reason: timeOff.reason,
  };
}
