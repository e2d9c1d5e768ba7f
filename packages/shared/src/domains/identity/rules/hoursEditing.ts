/** The edits that the hours form offers. dayRules always holds the rules of one weekday. */
import { maxBy, sortBy } from "es-toolkit";

import { buildClockTime, parseClockTime } from "../../../time/time";
import type { HoursKind, HoursRule, WeekdayRange } from "../../../types/api";

type ClockRange = Pick<HoursRule, "from" | "to">;

export const HOURS_KINDS = ["opening", "bookable"] as const;

export const DEFAULT_HOURS: ClockRange = { from: "09:00", to: "18:00" };
const LUNCH_BREAK: ClockRange = { from: "13:00", to: "14:00" };
const MIN_SPLITTABLE_MINUTES = 90;
const SHORT_BREAK_MINUTES = 30;
// The API accepts 140 rules: this many for each weekday and kind.
const MAX_RANGE_COUNT = 10;

export function filterByKind(rules: readonly HoursRule[], kind: HoursKind): HoursRule[] {
  return rules.filter((rule) => rule.kind === kind);
}

export function copyToWeekday<Rule extends WeekdayRange>(
  dayRules: readonly Rule[],
  weekday: number,
): Rule[] {
  return dayRules.map((rule) => ({ ...rule, weekday }));
}

/** The default rules of a weekday are copied from the first weekday that has rules. */
export function buildOpenDay(days: readonly HoursRule[][], weekday: number): HoursRule[] {
  const openDayRules = days.find((dayRules) => dayRules.length > 0);
  return openDayRules
    ? copyToWeekday(openDayRules, weekday)
    : HOURS_KINDS.map((kind) => ({ kind, weekday, ...DEFAULT_HOURS }));
}

function countMinutes({ from, to }: ClockRange): number {
  return parseClockTime(to) - parseClockTime(from);
}

/** The default break, else the centre of the longest range. Undefined if every range is too short. */
export function suggestBreak(ranges: readonly ClockRange[]): ClockRange | undefined {
  const longestRange = maxBy(ranges, countMinutes);
  if (!longestRange || ranges.length >= MAX_RANGE_COUNT) return undefined;
  if (ranges.some(({ from, to }) => from < LUNCH_BREAK.from && LUNCH_BREAK.to < to))
    return LUNCH_BREAK;
  if (countMinutes(longestRange) < MIN_SPLITTABLE_MINUTES) return undefined;

  const middleMinute = parseClockTime(longestRange.from) + countMinutes(longestRange) / 2;
  const startMinute = middleMinute - (middleMinute % SHORT_BREAK_MINUTES);
  return {
    from: buildClockTime(startMinute),
    to: buildClockTime(startMinute + SHORT_BREAK_MINUTES),
  };
}

/** Returns the part of rule that lies inside range: one rule, or none. */
function clipRule<Rule extends ClockRange>(rule: Rule, range: ClockRange): Rule[] {
  const from = rule.from > range.from ? rule.from : range.from;
  const to = rule.to < range.to ? rule.to : range.to;
  return from < to ? [{ ...rule, from, to }] : [];
}

export function subtractBreak<Rule extends ClockRange>(rule: Rule, breakRange: ClockRange): Rule[] {
  return [
    ...clipRule(rule, { from: "00:00", to: breakRange.from }),
    ...clipRule(rule, { from: breakRange.to, to: "24:00" }),
  ];
}

/** A break in the opening hours is also subtracted from the bookable hours. */
export function insertBreak(
  dayRules: readonly HoursRule[],
  kind: HoursKind,
  breakRange: ClockRange,
): HoursRule[] {
  return dayRules.flatMap((rule) =>
    kind === "opening" || rule.kind === kind ? subtractBreak(rule, breakRange) : [rule],
  );
}

/** Intersects the bookable hours with the opening hours, which replace an empty intersection. */
export function fitBookableHours(dayRules: readonly HoursRule[]): HoursRule[] {
  const openingRules = filterByKind(dayRules, "opening");
  const trimmedRules = filterByKind(dayRules, "bookable").flatMap((rule) =>
    openingRules.flatMap((openingRule) => clipRule(rule, openingRule)),
  );
  const bookableRules = sortBy(trimmedRules.length > 0 ? trimmedRules : openingRules, ["from"]);
  return [
    ...openingRules,
    ...bookableRules.map((rule) => ({ ...rule, kind: "bookable" as const })),
  ];
}
