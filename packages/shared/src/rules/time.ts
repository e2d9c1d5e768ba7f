/**
 * Every conversion between instants and a location's wall clock. Nothing here reads the device's
 * time zone. Dates are "YYYY-MM-DD" strings and clock times are "HH:mm" strings.
 */
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";

import { getSupportedTimezoneName } from "./timezoneAliases";

export const MINUTE_MS = millisecondsInMinute;
export const DAY_MS = millisecondsInDay;

/** An ISO string or epoch milliseconds. */
export type InstantInput = string | number;

const midnightOffsets = new Map<string, number>();

function lookUpOffsetMs(instantMs: number, timezone: string): number {
  return getTimezoneOffset(formatInTimeZone(instantMs, getSupportedTimezoneName(timezone), "xxx"));
}

function getMidnightOffsetMs(dayNumber: number, timezone: string): number {
  const key = `${timezone}:${dayNumber}`;
  const offsetMs = midnightOffsets.get(key) ?? lookUpOffsetMs(dayNumber * DAY_MS, timezone);
  midnightOffsets.set(key, offsetMs);
  return offsetMs;
}

/** A look-up goes through Intl, which is slow on Hermes, so it repeats only on days of a clock change. */
function getOffsetMs(instantMs: number, timezone: string): number {
  const dayNumber = Math.floor(instantMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(dayNumber, timezone);
  return offsetMs === getMidnightOffsetMs(dayNumber + 1, timezone)
    ? offsetMs
    : lookUpOffsetMs(instantMs, timezone);
}

function toWallClockString(instant: InstantInput, timezone: string): string {
  const instantMs = new Date(instant).getTime();
  return new Date(instantMs + getOffsetMs(instantMs, timezone)).toISOString();
}

/** Formats as the server does, so that equal instants are equal strings. */
export function formatInstant(instantMs: number): string {
  return new Date(instantMs).toISOString().replace(".000Z", "Z");
}

export function getCurrentInstant(): string {
  return formatInstant(Date.now());
}

export function toLocalDate(instant: InstantInput, timezone: string): string {
  return toWallClockString(instant, timezone).slice(0, 10);
}

export function toClockTime(instant: InstantInput, timezone: string): string {
  return toWallClockString(instant, timezone).slice(11, 16);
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
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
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

export function listWeekDates(date: string, firstWeekday: number): string[] {
  const weekStart = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}
