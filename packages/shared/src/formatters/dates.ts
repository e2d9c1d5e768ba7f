import { memoize, once } from "es-toolkit";

import { getDeviceLocale } from "./locale";
import { t } from "../i18n/translate";
import {
  addDays,
  buildClockTime,
  countDaysBetween,
  parseClockTime,
  toClockTime,
  toLocalDate,
  type InstantInput,
} from "../time/time";

const DATE_STYLES = {
  day: { day: "numeric" },
  month: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
  shortMonthYear: { month: "short", year: "numeric" },
  weekdayNarrow: { weekday: "narrow" },
  weekday: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const SAMPLE_MONDAY = "2001-01-01";

/** Names are English, like the rest of the app, in the day and month order of the device. */
const getEnglishLanguageTag = once((): string => {
  const { languageTag } = getDeviceLocale();
  if (languageTag.startsWith("en")) return languageTag;
  const sample = new Date("2001-11-22").toLocaleDateString(languageTag, { timeZone: "UTC" });
  return sample.indexOf("11") < sample.indexOf("22") ? "en-US" : "en-GB";
});

/** Constructing an Intl object is slow on Hermes. */
const getDateFormatter = memoize((style: DateStyle) => {
  const options = { ...DATE_STYLES[style], timeZone: "UTC" };
  return new Intl.DateTimeFormat(getEnglishLanguageTag(), options);
});

export function formatDate(date: string, style: DateStyle): string {
  return getDateFormatter(style).format(Date.parse(date));
}

/** weekday 0 is Monday. */
export function formatWeekday(
  weekday: number,
  style: "weekdayNarrow" | "weekday" | "weekdayLong",
): string {
  return formatDate(addDays(SAMPLE_MONDAY, weekday), style);
}

/** Uses style within the current year, and adds the year otherwise. */
export function formatNearbyDate(
  date: string,
  today: string,
  style: DateStyle = "weekdayDayMonth",
): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : "dayMonthYear");
}

export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t("common.today");
  if (dayCount === 1) return t("common.tomorrow");
  return dayCount === -1 ? t("common.yesterday") : formatNearbyDate(date, today);
}

export function formatClockTime(clockTime: string): string {
  const hour = Math.floor(parseClockTime(clockTime) / 60);
  const minutes = clockTime.slice(3, 5);
  if (getDeviceLocale().uses24HourClock) return `${hour}:${minutes}`;
  return `${hour % 12 || 12}:${minutes}${hour % 24 < 12 ? "am" : "pm"}`;
}

/** "9:00", or "9am" on a 12-hour clock. */
export function formatHour(hour: number): string {
  return formatClockTime(buildClockTime(hour * 60)).replace(/:00(?=[ap]m)/, "");
}

export function formatTime(instant: InstantInput, timezone: string): string {
  return formatClockTime(toClockTime(instant, timezone));
}

/** "10:00–11:15", or "10:00–11:15am" on a 12-hour clock. */
export function formatTimeRange(
  { start, end }: { start: InstantInput; end: InstantInput },
  timezone: string,
): string {
  return `${formatTime(start, timezone)}–${formatTime(end, timezone)}`.replace(
    /([ap]m)(–.+\1)$/,
    "$2",
  );
}

export function formatDateTime(instant: InstantInput, timezone: string): string {
  const date = formatNearbyDate(toLocalDate(instant, timezone), toLocalDate(Date.now(), timezone));
  return `${date}, ${formatTime(instant, timezone)}`;
}
