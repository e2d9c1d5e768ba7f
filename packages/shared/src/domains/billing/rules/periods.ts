import { addDays, getMonthStart, getWeekStart } from "../../../time/time";

export const PERIOD_UNITS = ["day", "week", "month"] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are inclusive. */
export interface Period {
  unit: PeriodUnit;
  firstDate: string;
  lastDate: string;
}

export function getPeriod(unit: PeriodUnit, date: string, firstWeekday: number): Period {
  if (unit === "day") return { unit, firstDate: date, lastDate: date };
  if (unit === "month")
    return { unit, firstDate: getMonthStart(date), lastDate: addDays(getMonthStart(date, 1), -1) };
  const firstDate = getWeekStart(date, firstWeekday);
  return { unit, firstDate, lastDate: addDays(firstDate, 6) };
}
