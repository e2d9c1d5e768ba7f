/** The geometry of the day view, in minutes of the location's wall clock. */
import { sortBy } from "es-toolkit";

import { getDateInterval, subtractIntervals, type TimeInterval } from "../../../time/intervals";
import { parseClockTime, toClockTime, toLocalDate } from "../../../time/time";
import { listHoursIntervals, type LocationHours } from "../../identity/rules/hours";

export const MINUTES_PER_DAY = 1440;

export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export interface LanePosition {
  laneIndex: number;
  laneCount: number;
}

export function getMinuteOnDate(instantMs: number, date: string, timezone: string): number {
  const instantDate = toLocalDate(instantMs, timezone);
  if (instantDate === date) return parseClockTime(toClockTime(instantMs, timezone));
  return instantDate < date ? 0 : MINUTES_PER_DAY;
}

export function clipToDate(interval: TimeInterval, date: string, timezone: string): MinuteRange {
  return {
    startMinute: getMinuteOnDate(interval.startMs, date, timezone),
    endMinute: getMinuteOnDate(interval.endMs, date, timezone),
  };
}

/** Assigns overlapping ranges to separate lanes. Transitively overlapping ranges share a lane count. */
export function assignLanes<Range extends MinuteRange>(
  ranges: readonly Range[],
): (Range & LanePosition)[] {
  const positionedRanges: (Range & LanePosition)[] = [];
  let cluster: LanePosition[] = [];
  let laneEndMinutes: number[] = [];

  for (const range of sortBy(ranges, ["startMinute", "endMinute"])) {
    if (laneEndMinutes.every((endMinute) => endMinute <= range.startMinute)) {
      cluster = [];
      laneEndMinutes = [];
    }
    const freeLaneIndex = laneEndMinutes.findIndex((endMinute) => endMinute <= range.startMinute);
    const laneIndex = freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
    laneEndMinutes[laneIndex] = range.endMinute;

    const positionedRange = { ...range, laneIndex, laneCount: 1 };
    positionedRanges.push(positionedRange);
    cluster.push(positionedRange);
    for (const member of cluster) member.laneCount = laneEndMinutes.length;
  }
  return positionedRanges;
}

export function listUnavailableRanges(
  location: LocationHours,
  date: string,
): Record<"closed" | "notBookable", MinuteRange[]> {
  const openingIntervals = listHoursIntervals(location, "opening", date);
  const bookableIntervals = listHoursIntervals(location, "bookable", date);
  const clipInterval = (interval: TimeInterval): MinuteRange =>
    clipToDate(interval, date, location.timezone);
  return {
    closed: subtractIntervals(getDateInterval(date, location.timezone), openingIntervals).map(
      clipInterval,
    ),
    notBookable: openingIntervals
      .flatMap((interval) => subtractIntervals(interval, bookableIntervals))
      .map(clipInterval),
  };
}

const DEFAULT_WORKING_RANGE: MinuteRange = { startMinute: 9 * 60, endMinute: 18 * 60 };

/** The bookable hours of date, widened to include bookedRanges. */
export function getWorkingRange(
  location: LocationHours,
  date: string,
  bookedRanges: readonly MinuteRange[] = [],
): MinuteRange {
  const bookableIntervals =
    location.hoursRules.length > 0 ? listHoursIntervals(location, "bookable", date) : [];
  const bookableRanges = bookableIntervals.map((interval) =>
    clipToDate(interval, date, location.timezone),
  );
  const ranges = [
    ...(bookableRanges.length > 0 ? bookableRanges : [DEFAULT_WORKING_RANGE]),
    ...bookedRanges,
  ];
  return {
    startMinute: Math.min(...ranges.map((range) => range.startMinute)),
    endMinute: Math.max(...ranges.map((range) => range.endMinute)),
  };
}
