import { sortBy } from "es-toolkit";

import { listStaffNonWorkingIntervals, listTimeOff } from "./schedule";
import { formatTime } from "../../../formatters/dates";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import {
  getDateInterval,
  parseInterval,
  subtractIntervals,
  type TimeInterval,
} from "../../../time/intervals";
import type { LocationRead, TimeOffRead } from "../../../types/api";

export interface UnavailablePeriod extends TimeInterval {
  /** Such as "Dentist", "Day off" or "Starts 10:00". */
  label: string;
  /** Undefined for non-working hours. */
  timeOff?: TimeOffRead;
}

export function getTimeOffLabel({ reason, staffUserId }: TimeOffRead): string {
  return reason || t(staffUserId ? "timeOff.title" : "calendar.closed");
}

function getNonWorkingLabel(interval: TimeInterval, day: TimeInterval, timezone: string): string {
  const isAtDayStart = interval.startMs === day.startMs;
  const isAtDayEnd = interval.endMs === day.endMs;
  if (isAtDayStart && isAtDayEnd) return t("calendar.nonWorking.allDay");
  if (isAtDayStart)
    return t("calendar.nonWorking.until", { time: formatTime(interval.endMs, timezone) });
  if (isAtDayEnd)
    return t("calendar.nonWorking.from", { time: formatTime(interval.startMs, timezone) });
  return t("calendar.nonWorking.between");
}

/**
 * A person's time off, the location's closures and the person's non-working hours, clipped to date
 * and sorted by start. Where time off overlaps non-working hours, only the time off is listed.
 */
export function listUnavailablePeriods(
  cache: RecordCache,
  location: LocationRead,
  staffUserId: string,
  date: string,
): UnavailablePeriod[] {
  const day = getDateInterval(date, location.timezone);
  const target = { locationId: location.id, staffUserId };
  const timeOffPeriods = listTimeOff(cache, target, day).map((timeOff) => {
    const { startMs, endMs } = parseInterval(timeOff);
    return {
      startMs: Math.max(startMs, day.startMs),
      endMs: Math.min(endMs, day.endMs),
      label: getTimeOffLabel(timeOff),
      timeOff,
    };
  });
  const nonWorkingPeriods = listStaffNonWorkingIntervals(cache, target, day).flatMap((interval) => {
    const label = getNonWorkingLabel(interval, day, location.timezone);
    return subtractIntervals(interval, timeOffPeriods).map((remainder) => ({
      ...remainder,
      label,
    }));
  });
  return sortBy([...timeOffPeriods, ...nonWorkingPeriods], ["startMs"]);
}
