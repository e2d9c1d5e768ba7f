import { range, sortBy } from "es-toolkit";

import { DAY_MS, toInstantMs } from "./time";

/** Half-open: an appointment that ends at 11:00 does not overlap one that starts at 11:00. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export function parseInterval({ start, end }: { start: string; end: string }): TimeInterval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** From the start of firstDate to the end of lastDate. */
export function getDateInterval(
  firstDate: string,
  timezone: string,
  lastDate = firstDate,
): TimeInterval {
  return {
    startMs: toInstantMs(firstDate, "00:00", timezone),
    endMs: toInstantMs(lastDate, "24:00", timezone),
  };
}

export function hasOverlap(interval: TimeInterval, otherInterval: TimeInterval): boolean {
  return interval.startMs < otherInterval.endMs && interval.endMs > otherInterval.startMs;
}

/** Sorts the intervals, and joins those that overlap or touch. */
export function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const mergedIntervals: TimeInterval[] = [];
  for (const interval of sortBy(intervals, ["startMs"])) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMs <= previous.endMs)
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    else mergedIntervals.push({ ...interval });
  }
  return mergedIntervals;
}

export function subtractIntervals(
  interval: TimeInterval,
  removedIntervals: readonly TimeInterval[],
): TimeInterval[] {
  const remainders: TimeInterval[] = [];
  let startMs = interval.startMs;
  for (const removed of mergeIntervals(
    removedIntervals.filter((other) => hasOverlap(interval, other)),
  )) {
    remainders.push({ startMs, endMs: removed.startMs });
    startMs = removed.endMs;
  }
  remainders.push({ startMs, endMs: interval.endMs });
  return remainders.filter((remainder) => remainder.startMs < remainder.endMs);
}

/** The UTC days that an interval overlaps: index keys that are valid in every time zone. */
export function listDayNumbers({ startMs, endMs }: TimeInterval): number[] {
  return range(Math.floor(startMs / DAY_MS), Math.floor(endMs / DAY_MS) + 1);
}
