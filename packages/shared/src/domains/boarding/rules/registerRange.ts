import { addDays, countDaysBetween, getMonthStart } from "../../../time/time";

const MAX_DAY_COUNT = 366;

export const REGISTER_PRESETS = [
  "lastSevenDays",
  "thisMonth",
  "lastMonth",
  "thisYear",
  "lastYear",
] as const;

export type RegisterPreset = (typeof REGISTER_PRESETS)[number];

/** Both dates are included. */
export interface RegisterRange {
  from: string;
  to: string;
}

function getMonthRange(date: string, monthOffset: number): RegisterRange {
  return {
    from: getMonthStart(date, monthOffset),
    to: addDays(getMonthStart(date, monthOffset + 1), -1),
  };
}

function getYearRange(year: number): RegisterRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function getPresetRanges(today: string): Record<RegisterPreset, RegisterRange> {
  const year = Number(today.slice(0, 4));
  return {
    lastSevenDays: { from: addDays(today, -6), to: today },
    thisMonth: getMonthRange(today, 0),
    lastMonth: getMonthRange(today, -1),
    thisYear: getYearRange(year),
    lastYear: getYearRange(year - 1),
  };
}

/** Returns the error code with which the server would reject the range. */
export function findRegisterRangeError({ from, to }: RegisterRange): string | undefined {
  if (to < from) return "register_range_reversed";
  return countDaysBetween(from, to) + 1 > MAX_DAY_COUNT ? "register_range_too_long" : undefined;
}
