import {
  getDateInterval,
  mergeIntervals,
  subtractIntervals,
  type TimeInterval,
} from "../../../time/intervals";
import {
  addDays,
  getWeekday,
  MINUTE_MS,
  parseClockTime,
  toInstantMs,
  toLocalDate,
} from "../../../time/time";
import type { HoursKind, HoursRule, LocationRead, WeekdayRange } from "../../../types/api";

export type LocationHours = Pick<LocationRead, "timezone" | "hoursRules">;

/** The intervals that those of rules with date's weekday cover on that date. */
export function listRuleIntervals(
  rules: readonly WeekdayRange[],
  date: string,
  timezone: string,
): TimeInterval[] {
  const weekday = getWeekday(date);
  return mergeIntervals(
    rules
      .filter((rule) => rule.weekday === weekday)
      .map((rule) => ({
        startMs: toInstantMs(date, rule.from, timezone),
        endMs: toInstantMs(date, rule.to, timezone),
      })),
  );
}

/** A location with no hours at all is unrestricted. */
export function listHoursIntervals(
  { timezone, hoursRules }: LocationHours,
  kind: HoursKind,
  date: string,
): TimeInterval[] {
  if (hoursRules.length === 0) return [getDateInterval(date, timezone)];
  const rules = hoursRules.filter((rule) => rule.kind === kind);
  return listRuleIntervals(rules, date, timezone);
}

/** The whole interval must fit. */
export function isWithinHours(
  location: LocationHours,
  kind: HoursKind,
  interval: TimeInterval,
): boolean {
  const startDate = toLocalDate(interval.startMs, location.timezone);
  const windows = [startDate, addDays(startDate, 1)].flatMap((date) =>
    listHoursIntervals(location, kind, date),
  );
  return subtractIntervals(interval, windows).length === 0;
}

function getRuleInterval(rule: HoursRule): TimeInterval {
  return {
    startMs: parseClockTime(rule.from) * MINUTE_MS,
    endMs: parseClockTime(rule.to) * MINUTE_MS,
  };
}

/** Returns the error code for rule, which is one of rules, or null if it is valid. */
export function findHoursError(
  rules: readonly HoursRule[],
  rule: HoursRule,
): "reversed_hours" | "bookable_outside_opening" | null {
  if (rule.from >= rule.to) return "reversed_hours";
  if (rule.kind === "opening") return null;
  const openingIntervals = rules
    .filter((other) => other.kind === "opening" && other.weekday === rule.weekday)
    .map(getRuleInterval);
  return subtractIntervals(getRuleInterval(rule), openingIntervals).length === 0
    ? null
    : "bookable_outside_opening";
}
