import { compact, once } from "es-toolkit";

import { getDeviceLocale } from "./locale";
import { t } from "../i18n/translate";
import { countDaysBetween } from "../time/time";

const getNumberFormat = once(
  () =>
    new Intl.NumberFormat(getDeviceLocale().languageTag, {
      maximumFractionDigits: 3,
      useGrouping: false,
      numberingSystem: "latn",
    }),
);

export function formatDecimal(value: number): string {
  return getNumberFormat().format(value);
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return compact([
    hours > 0 && t("units.hours", { hours }),
    (minutes > 0 || hours === 0) && t("units.minutes", { minutes }),
  ]).join(" ");
}

export function formatWeight(weightKg: number): string {
  return weightKg < 1
    ? t("units.grams", { grams: Math.round(weightKg * 1000) })
    : t("units.kilograms", { kilograms: formatDecimal(weightKg) });
}

function countMonthsBetween(startDate: string, endDate: string): number {
  const [start, end] = [new Date(startDate), new Date(endDate)];
  const monthCount =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  return end.getUTCDate() < start.getUTCDate() ? monthCount - 1 : monthCount;
}

export function formatAge(birthDate: string, onDate: string): string {
  const dayCount = Math.max(0, countDaysBetween(birthDate, onDate));
  if (dayCount < 14) return t("units.days", { count: dayCount });
  const monthCount = countMonthsBetween(birthDate, onDate);
  if (monthCount < 4) return t("units.weeks", { count: Math.floor(dayCount / 7) });
  if (monthCount < 12) return t("units.months", { count: monthCount });
  const years = Math.floor(monthCount / 12);
  const months = monthCount % 12;
  return months === 0
    ? t("units.years", { count: years })
    : t("units.yearsAndMonths", { years, months });
}
