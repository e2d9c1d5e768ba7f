import { subtractIntervals, type TimeInterval } from "../../../time/intervals";
import { listDates, toLocalDate } from "../../../time/time";
import type { WeekdayRange } from "../../../types/api";
import { listRuleIntervals } from "../../identity/rules/hours";

/** The parts of interval outside workingHours. Empty workingHours are unrestricted. */
export function listNonWorkingIntervals(
  workingHours: readonly WeekdayRange[],
  interval: TimeInterval,
  timezone: string,
): TimeInterval[] {
  if (workingHours.length === 0) return [];
  const dates = listDates(
    toLocalDate(interval.startMs, timezone),
    toLocalDate(interval.endMs, timezone),
  );
  return subtractIntervals(
    interval,
    dates.flatMap((date) => listRuleIntervals(workingHours, date, timezone)),
  );
}
