import { formatInstant, toClockTime, toInstantMs, toLocalDate } from "./time";

/** Converts a form's date and time. Returns exactInstant if they equal it to the minute. */
export function resolveInstant(
  date: string,
  clockTime: string,
  timezone: string,
  exactInstant: string | undefined,
): string {
  const isUnchanged =
    exactInstant !== undefined &&
    toLocalDate(exactInstant, timezone) === date &&
    toClockTime(exactInstant, timezone) === clockTime;
  return isUnchanged ? exactInstant : formatInstant(toInstantMs(date, clockTime, timezone));
}
