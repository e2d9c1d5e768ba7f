/**
 * Every conversion between instants and a location's wall clock. Nothing here reads the device's
 * time zone. Dates are "YYYY-MM-DD" strings and clock times are "HH:mm" strings.
 */
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { memoize } from "es-toolkit";

import { getSupportedTimezoneName } from "./timezoneAliases";

export const MINUTE_MS = millisecondsInMinute;
export const DAY_MS = millisecondsInDay;

/** An ISO string or epoch milliseconds. */
export type InstantInput = string | number;

function lookUpOffsetMs(instantMs: number, timezone: string): number {
  return getTimezoneOffset(formatInTimeZone(instantMs, getSupportedTimezoneName(timezone), "xxx"));
}

const getMidnightOffsetLookup = memoize((timezone: string) =>
  memoize((dayNumber: number) => lookUpOffsetMs(dayNumber * DAY_MS, timezone)),
);

const formatDayNumber = memoize((dayNumber: number) =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10),
);

/** A look-up goes through Intl, which is slow on Hermes, so it repeats only on days of a clock change. */
function getOffsetMs(instantMs: number, timezone: string): number {
  const dayNumber = Math.floor(instantMs / DAY_MS);
  const getMidnightOffsetMs = getMidnightOffsetLookup(timezone);
  const offsetMs = getMidnightOffsetMs(dayNumber);
  return offsetMs === getMidnightOffsetMs(dayNumber + 1)
    ? offsetMs
    : lookUpOffsetMs(instantMs, timezone);
}

/** The epoch time at which UTC shows what the location's clock shows at instant. */
function toWallClockMs(instant: InstantInput, timezone: string): number {
  const instantMs = typeof instant === "string" ? Date.parse(instant) : instant;
  return instantMs + getOffsetMs(instantMs, timezone);
}

/** Formats as the server does, so that equal instants are equal strings. */
export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString().replace(".000Z", "Z");
}

export function getCurrentInstant(): string {
  return formatInstant(Date.now());
}

export function toLocalDate(instant: InstantInput, timezone: string): string {
  return formatDayNumber(Math.floor(toWallClockMs(instant, timezone) / DAY_MS));
}

export function toClockTime(instant: InstantInput, timezone: string): string {
  const wallClock = new Date(toWallClockMs(instant, timezone));
  return buildClockTime(wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes());
}

/** A clock time that is skipped or repeated by a clock change takes the offset from before the change. */
export function toInstantMs(date: string, clockTime: string, timezone: string): number {
  const wallClockMs = Date.parse(date) + parseClockTime(clockTime) * MINUTE_MS;
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timezone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timezone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

/** Converts "09:30" to the minute of the day. "24:00" is 1440. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

export function buildClockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function addDays(date: string, dayCount: number): string {
  return formatDayNumber(Date.parse(date) / DAY_MS + dayCount);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** From firstDate through lastDate. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

export function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

/** 0 is Monday, as in the API. */
export function getWeekday(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listWeekDates(date: string, firstWeekday: number): string[] {
  const weekStart = getWeekStart(date, firstWeekday);
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}
